import type { Meta, StoryObj } from '@storybook/react-native-web-vite';

import { LONGEST_TEXT, SAMPLE_STEPS } from '../../../../dev/fixtures';
import type { ExportItem } from '../components/ExportItemRow';
import type { LibraryAlbumModel } from '../components/LibraryAlbumRow';
import type { OfflineAlbumModel } from '../components/OfflineAlbumCard';
import type { PhotoServerModel } from '../components/PhotoServerCard';
import { listReadyMedia } from '../jobs/tripMedia';
import type { MediaResult } from '../photoServer/PhotoServerExport';
import { ExportView } from './ExportScreen.view';

const done: MediaResult = { status: 'done', assetId: 'asset' };

const sampleMedia = listReadyMedia(SAMPLE_STEPS)
  .filter(({ media }) => media.order % 3 === 0)
  .slice(0, 10);

function createItems(results: MediaResult[]): ExportItem[] {
  return sampleMedia.map(({ media, step }, index) => ({
    media,
    title: step.placeName ?? '',
    result: results[index] ?? null,
  }));
}

const library: LibraryAlbumModel = {
  albumName: 'Alps to Sicily',
  storedCount: 10,
  unsavedCount: 10,
  isBlocked: false,
  job: { status: 'idle' },
  onSave() {},
  onStop() {},
};
const album: OfflineAlbumModel = {
  photoCount: 10,
  videoCount: 0,
  storedCount: 0,
  storedBytes: 0,
  missingBytes: 38e6,
  job: { status: 'idle' },
  library,
  onDownload() {},
  onStop() {},
  onRemove() {},
};
const completeAlbum = {
  ...album,
  storedCount: 10,
  storedBytes: 38e6,
  missingBytes: 0,
};
const photoServer: PhotoServerModel = {
  isConfigured: true,
  albumName: 'Alps to Sicily',
  items: createItems([]),
  job: { status: 'idle' },
  onSend() {},
  onStop() {},
  onRetryItem() {},
  onOpenSettings() {},
};
const progress = {
  doneCount: 4,
  totalCount: 10,
  fraction: 0.45,
  remainingMs: 130_000,
};

export default {
  title: 'Export/Export',
  component: ExportView,
  args: {
    tripId: 'trip-1',
    album,
    photoServer,
    unfinishedCount: 0,
    problem: null,
    onRetry() {},
    onBack() {},
  },
} satisfies Meta<typeof ExportView>;

type Story = StoryObj<typeof ExportView>;

function createAlbumStory(changes: Partial<OfflineAlbumModel>): Story {
  return { args: { album: { ...album, ...changes } } };
}

function createLibraryStory(changes: Partial<LibraryAlbumModel>): Story {
  return createAlbumStory({
    ...completeAlbum,
    library: { ...library, ...changes },
  });
}

function createExportStory(changes: Partial<PhotoServerModel>): Story {
  return { args: { photoServer: { ...photoServer, ...changes } } };
}

export const Ready: Story = {};
export const Loading: Story = { args: { album: null, photoServer: null } };
export const Empty = createExportStory({ items: [] });
export const TripUnavailable: Story = {
  args: { album: null, photoServer: null, problem: 'timeout' },
};
export const ServerUnreachable: Story = {
  args: { album: { ...album, missingBytes: null }, problem: 'network' },
};
export const Offline: Story = {
  args: { album: completeAlbum, problem: 'offline' },
};
export const StillUploading: Story = { args: { unfinishedCount: 3 } };

export const AlbumSizeLoading = createAlbumStory({ missingBytes: null });
export const AlbumDownloading = createAlbumStory({
  job: { status: 'running', progress },
});
export const AlbumStopped = createAlbumStory({
  storedCount: 4,
  storedBytes: 15e6,
  missingBytes: 23e6,
  job: { status: 'stopped' },
});
export const AlbumComplete = createAlbumStory(completeAlbum);
export const AlbumOutdated = createAlbumStory({
  ...completeAlbum,
  videoCount: 2,
  missingBytes: 96e6,
});
export const PhoneFull = createAlbumStory({
  missingBytes: 4.2e9,
  job: {
    status: 'failed',
    failure: { code: 'phoneFull', shortfallBytes: 1.3e9 },
  },
});

export const LibrarySaving = createLibraryStory({
  job: { status: 'running', progress: { ...progress, remainingMs: null } },
});
export const LibrarySaved = createLibraryStory({ unsavedCount: 0 });
export const LibraryDenied = createLibraryStory({ isBlocked: true });
export const LibraryRefused = createLibraryStory({
  unsavedCount: 1,
  job: { status: 'failed', failure: { code: 'libraryRefused', count: 1 } },
});

export const NotSetUp = createExportStory({ isConfigured: false });
export const Preparing = createExportStory({
  job: { status: 'running', progress: null },
});
export const Sending = createExportStory({
  items: createItems([
    done,
    { status: 'alreadyThere', assetId: 'asset' },
    { status: 'failed', failure: { code: 'interrupted' } },
  ]),
  job: {
    status: 'running',
    progress: {
      mediaId: photoServer.items[3]!.media.id,
      mediaFraction: 0.64,
      remainingMs: 60_000,
    },
  },
});
export const Stopped = createExportStory({
  items: createItems([done, done, done, done]),
  job: { status: 'stopped' },
});
export const Sent = createExportStory({
  items: createItems(Array(10).fill(done)),
});
export const KeyRevoked = createExportStory({
  items: createItems([done, done]),
  job: { status: 'failed', failure: { code: 'wrongKey' } },
});
export const LongContent: Story = {
  args: {
    album: {
      ...album,
      photoCount: 14_820,
      videoCount: 180,
      missingBytes: 71e9,
    },
    photoServer: {
      ...photoServer,
      albumName: LONGEST_TEXT.tripTitle,
      items: createItems([
        { status: 'inTrash', assetId: 'asset' },
        { status: 'withoutDetails', assetId: 'asset' },
        { status: 'failed', failure: { code: 'tooLarge' } },
      ]).map(item => ({
        ...item,
        title: LONGEST_TEXT.placeName,
      })),
    },
  },
};
