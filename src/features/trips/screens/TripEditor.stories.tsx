import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { useEffect } from 'react';

import { LONGEST_TEXT } from '../../../../dev/fixtures';
import { type TripFormValues, useTripForm } from '../hooks/useTripForm';
import {
  TripEditorView,
  type TripEditorViewProps,
} from './TripEditorScreen.view';

interface FormProps extends Omit<TripEditorViewProps, 'control'> {
  values: TripFormValues;
  showsErrors: boolean;
}

function TripEditorForm({ values, showsErrors, ...props }: FormProps) {
  const { control, trigger } = useTripForm(values);
  useEffect(() => {
    if (showsErrors) {
      void trigger();
    }
  }, [showsErrors, trigger]);
  return <TripEditorView {...props} control={control} />;
}

const VALUES = {
  title: 'Alps to Sicily',
  description: 'Three weeks southbound, by train, ferry and on foot.',
  startDate: '2026-06-01',
  endDate: '2026-06-20',
};

const meta = {
  title: 'Trips/Trip editor',
  component: TripEditorForm,
  args: {
    values: VALUES,
    showsErrors: false,
    isNew: false,
    isSaving: false,
    isServerOutdated: false,
    onSave: () => {},
    onDelete: () => {},
    onClose: () => {},
  },
} satisfies Meta<typeof TripEditorForm>;

export default meta;
type Story = StoryObj<typeof meta>;

export const Existing: Story = {};
export const New: Story = {
  args: {
    isNew: true,
    values: { ...VALUES, title: '', description: '', endDate: null },
  },
};
export const Invalid: Story = {
  args: {
    showsErrors: true,
    values: { ...VALUES, title: '', endDate: '2026-05-01' },
  },
};
export const Saving: Story = { args: { isSaving: true } };
export const ServerOutdated: Story = { args: { isServerOutdated: true } };
export const LongContent: Story = {
  args: {
    values: {
      ...VALUES,
      title: LONGEST_TEXT.tripTitle,
      description: LONGEST_TEXT.tripDescription,
    },
  },
};
