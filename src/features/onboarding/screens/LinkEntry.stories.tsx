import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import type { ComponentProps } from 'react';
import { useForm, type FieldErrors } from 'react-hook-form';

import {
  createTripFixture,
  getPictureUri,
  LONGEST_TEXT,
} from '../../../../dev/fixtures';
import { common } from '../../../i18n/en/common';
import type { FollowFields, FollowValues } from '../formRules';
import { LinkEntryView } from './LinkEntryScreen.view';

type Props = Omit<ComponentProps<typeof LinkEntryView>, 'control'> & {
  values: FollowFields;
  errors?: FieldErrors<FollowFields>;
};

function LinkEntryForm({ values, errors, ...props }: Props) {
  const { control } = useForm<FollowFields, unknown, FollowValues>({
    defaultValues: values,
    errors,
    shouldFocusError: false,
  });
  return <LinkEntryView {...props} control={control} />;
}

const link = 'https://trips.example.org/t/7fK2mQx9LwD4sVb8RnT1cA';
const preview = { trip: createTripFixture(), coverUri: getPictureUri('cover') };

export default {
  title: 'Onboarding/Link entry',
  component: LinkEntryForm,
  args: {
    values: { link, name: 'Mia' },
    isLoadingPreview: false,
    isKnown: false,
    isSubmitting: false,
    onLinkChange() {},
    onLinkBlur() {},
    onFocusName() {},
    onPaste() {},
    onScan() {},
    onSubmit() {},
    onBack() {},
  },
} satisfies Meta<typeof LinkEntryForm>;

type Story = StoryObj<typeof LinkEntryForm>;

export const Empty: Story = { args: { values: { link: '', name: '' } } };
export const LoadingPreview: Story = { args: { isLoadingPreview: true } };
export const Preview: Story = { args: { preview } };
export const Following: Story = { args: { preview, isSubmitting: true } };
export const AlreadyFollowed: Story = { args: { preview, isKnown: true } };
export const Revoked: Story = {
  args: {
    errors: { link: { type: 'server', message: common.errors.link_revoked } },
  },
};
export const Offline: Story = {
  args: {
    errors: { link: { type: 'server', message: common.errors.network } },
  },
};
export const LongContentWithoutCover: Story = {
  args: {
    values: { link, name: LONGEST_TEXT.displayName },
    preview: {
      coverUri: null,
      trip: createTripFixture({
        title: LONGEST_TEXT.tripTitle,
        stepCount: 3000,
      }),
    },
  },
};
