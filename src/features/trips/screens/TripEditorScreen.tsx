import { usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { awaitWithErrorToast, useConfirm } from '../../../components';
import { getDeviceDate } from '../../../domain/days';
import { useServerInfo, useSyncClient, useTripEntry } from '../../../hooks';
import type { RootScreenProps } from '../../../navigation/types';
import { createId } from '../../../sync';
import { useTripForm } from '../hooks/useTripForm';
import { TripEditorView } from './TripEditorScreen.view';

export function TripEditorScreen({
  navigation,
  route,
}: RootScreenProps<'TripEditor'>) {
  const { t } = useTranslation(['trips', 'common']);
  const client = useSyncClient();
  const confirm = useConfirm();
  const isNew = route.params?.tripId === undefined;
  const [tripId] = useState(() => route.params?.tripId ?? createId());
  const trip = useTripEntry(tripId)?.trip;
  const isServerOutdated = useServerInfo()?.isOutdated ?? false;
  const form = useTripForm({
    title: trip?.title ?? '',
    description: trip?.description ?? '',
    startDate: trip?.startDate ?? getDeviceDate(),
    endDate: trip?.endDate ?? null,
  });
  const isFinished = useRef(false);

  usePreventRemove(form.formState.isDirty, async ({ data }) => {
    const mayLeave =
      isFinished.current ||
      (await confirm({
        title: t('editor.discardTitle'),
        message: t('editor.discardMessage'),
        confirmLabel: t('common:actions.discard'),
        cancelLabel: t('editor.keepEditing'),
        isDestructive: true,
      }));
    if (mayLeave) {
      navigation.dispatch(data.action);
    }
  });

  const saveTrip = form.handleSubmit(async values => {
    const description = values.description || null;
    isFinished.current = await awaitWithErrorToast(
      client.trips.saveTrip({ ...values, id: tripId, description }),
    );
    if (!isFinished.current) {
      return;
    }
    if (isNew) {
      navigation.replace('Trip', { tripId });
    } else {
      navigation.goBack();
    }
  });

  async function deleteTrip() {
    const isConfirmed = await confirm({
      title: t('editor.deleteTitle', { title: form.getValues('title') }),
      message: t('editor.deleteMessage'),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (
      isConfirmed &&
      (await awaitWithErrorToast(client.trips.deleteTrip(tripId)))
    ) {
      isFinished.current = true;
      navigation.popToTop();
    }
  }

  return (
    <TripEditorView
      control={form.control}
      isNew={isNew}
      isSaving={form.formState.isSubmitting}
      isServerOutdated={isServerOutdated}
      onSave={saveTrip}
      onDelete={deleteTrip}
      onClose={navigation.goBack}
    />
  );
}
