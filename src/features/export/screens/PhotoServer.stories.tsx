import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { useForm, type FieldErrors } from 'react-hook-form';

import { EMPTY_CONFIG } from '../hooks/usePhotoServerForm';
import type { Failure } from '../jobs/failures';
import { formatFailure } from '../labels';
import type { PhotoServerConfig } from '../photoServer/config';
import {
  PhotoServerView,
  type PhotoServerViewProps,
} from './PhotoServerScreen.view';

interface StoryProps extends Omit<PhotoServerViewProps, 'control'> {
  values: PhotoServerConfig;
  errors?: FieldErrors<PhotoServerConfig>;
}

function PhotoServerStory({ values, errors, ...props }: StoryProps) {
  const { control } = useForm({ defaultValues: values, errors });
  return <PhotoServerView {...props} control={control} />;
}

function createFieldError(failure: Failure) {
  return { type: 'custom', message: formatFailure(failure) };
}

const values = { url: 'https://photos.example.org', apiKey: 'k'.repeat(24) };
const version = { major: 4, minor: 0, patch: 1 };

export default {
  title: 'Export/Photo server',
  component: PhotoServerStory,
  args: {
    values,
    status: 'notConfigured',
    connectionInfo: null,
    errorMessage: null,
    isTesting: false,
    isOffline: false,
    onSubmit() {},
    onReload() {},
    onRemove() {},
    onBack() {},
  },
} satisfies Meta<typeof PhotoServerStory>;

type Story = StoryObj<typeof PhotoServerStory>;

export const Empty: Story = { args: { values: EMPTY_CONFIG } };
export const Loading: Story = { args: { status: 'loading' } };
export const Testing: Story = { args: { isTesting: true } };
export const Connected: Story = {
  args: {
    status: 'connected',
    connectionInfo: { version, canUpdateAssets: true },
  },
};
export const WithoutOptionalPermission: Story = {
  args: {
    status: 'connected',
    connectionInfo: { version, canUpdateAssets: false },
  },
};
export const WrongAddress: Story = {
  args: { errors: { url: createFieldError({ code: 'notPhotoServer' }) } },
};
export const WrongKey: Story = {
  args: { errors: { apiKey: createFieldError({ code: 'wrongKey' }) } },
};
export const ServerError: Story = {
  args: { errorMessage: formatFailure({ code: 'photoServerError' }) },
};
export const NeedsAttention: Story = { args: { status: 'needsAttention' } };
export const KeychainUnreadable: Story = {
  args: { status: 'unreadable', values: EMPTY_CONFIG },
};
export const Offline: Story = {
  args: { status: 'connected', isOffline: true },
};
export const LongContent: Story = {
  args: {
    values: {
      url: 'https://our-family-photo-library.home.example.org:2283',
      apiKey: 'k'.repeat(43),
    },
    errors: {
      apiKey: createFieldError({
        code: 'missingPermission',
        permissions: ['asset.upload', 'album.create', 'albumAsset.create'],
      }),
    },
  },
};
