import type { SyncPage } from '../../src/api/types';
import { buildShareUrl } from '../../src/domain/links';
import type { MediaVariant } from '../../src/domain/types';

/** Embedded in the first HTML by server/reader/views.py. */
interface PageData {
  /** The path of PUBLIC_URL: empty, or with a leading slash. */
  basePath: string;
  shareToken: string;
  tileUrl: string;
  tileAttribution: string;
  emailEnabled: boolean;
  firstPage: SyncPage;
}

export const pageData: PageData = JSON.parse(
  document.getElementById('page-data')!.textContent,
);

export const tripId = pageData.firstPage.trip.id;
export const serverUrl = window.location.origin + pageData.basePath;
export const shareUrl = buildShareUrl(serverUrl, pageData.shareToken);

export function buildMediaUrl(mediaId: string, variant: MediaVariant): string {
  return `${shareUrl}/media/${mediaId}/${variant}`;
}
