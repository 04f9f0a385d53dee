import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showErrorToast, useConfirm } from '../../../components';
import { useTileSource } from '../../../components/map';
import type { Step, ZonedTime } from '../../../domain/types';
import {
  useAuthoredTrips,
  useEditConflict,
  useNetworkState,
  useStepDraft,
  useSyncClient,
} from '../../../hooks';
import type { RootScreenProps } from '../../../navigation/types';
import { setManualTime, updatePlacement } from '../actions/updatePlacement';
import { StepFallback } from '../components/StepFallback';
import { StepTimePicker } from '../components/StepTimePicker';
import { dismissStepRejections } from '../editorStore';
import { useEditableStep } from '../hooks/useEditableStep';
import { useEditorSession } from '../hooks/useEditorSession';
import { usePlacementSource } from '../hooks/usePlacementSource';
import { useSaveAction } from '../hooks/useSaveAction';
import { useStepMedia } from '../hooks/useStepMedia';
import { useStepText } from '../hooks/useStepText';
import { StepEditorView } from './StepEditorScreen.view';

type StepEditorProps = RootScreenProps<'StepEditor'>;

function StepEditor({
  navigation,
  route,
  step,
}: StepEditorProps & { step: Step }) {
  const { origin } = route.params;
  const { tripId, id: stepId } = step;
  const key = { tripId, stepId };
  const { t } = useTranslation(['steps', 'common']);
  const client = useSyncClient();
  const confirm = useConfirm();
  const { runSave } = useSaveAction();
  const text = useStepText(step);
  const { media, moveMedia, removeMedia, retryMedia } = useStepMedia(step);
  const { positionSource, needsTime } = usePlacementSource(stepId);
  const hasText = Object.values(text.values).some(value => value.trim());
  const rejections = useEditorSession(key, hasText);
  const canMove = useStepDraft(stepId)?.canMove && origin === 'share';
  const trips = useAuthoredTrips().map(({ trip }) => trip);
  const hasConflict = useEditConflict(tripId, stepId) !== null;
  const tiles = useTileSource(tripId);
  const { isConnected } = useNetworkState();
  const [isPickingTime, setIsPickingTime] = useState(false);

  usePreventRemove(text.hasUnsavedText, async ({ data }) => {
    const isConfirmed = await confirm({
      title: t('editor.leave.title'),
      message: t('editor.leave.message'),
      confirmLabel: t('editor.leave.confirm'),
      cancelLabel: t('editor.leave.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await text.discardUnsavedText().catch(showErrorToast);
      navigation.dispatch(data.action);
    }
  });

  function saveTime(time: ZonedTime) {
    setIsPickingTime(false);
    setManualTime(client, key, time).catch(showErrorToast);
  }

  async function moveStep(targetTripId: string) {
    await client.trips.openTrip(targetTripId);
    await client.steps.moveStep(stepId, targetTripId);
    navigation.setParams({ tripId: targetTripId });
    await updatePlacement(client, { tripId: targetTripId, stepId });
  }

  async function deleteStep() {
    const isConfirmed = await confirm({
      title: t('editor.delete.title'),
      message: t('editor.delete.message'),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await text.discardUnsavedText();
      navigation.popTo('Trip', { tripId });
      await client.steps.deleteStep(tripId, stepId);
    }
  }

  return (
    <>
      <StepEditorView
        {...{ step, media, rejections, positionSource, needsTime }}
        {...{ hasConflict, tiles }}
        isNew={origin !== undefined}
        values={text.values}
        errors={text.errors}
        isSaving={text.isSaving}
        hasSaveFailed={text.hasSaveFailed}
        trips={canMove ? trips : null}
        isOffline={!isConnected}
        onBack={navigation.goBack}
        onDone={() =>
          origin ? navigation.popTo('Trip', key) : navigation.goBack()
        }
        onChangeField={text.changeField}
        onRetrySave={text.retrySave}
        onAddMedia={() => navigation.push('LibraryPicker', key)}
        onMoveMedia={moveMedia}
        onRemoveMedia={removeMedia}
        onRetryMedia={retryMedia}
        onDismissRejections={() => dismissStepRejections(stepId)}
        onEditLocation={() => navigation.navigate('LocationPicker', key)}
        onEditTime={() => setIsPickingTime(true)}
        onChangeTrip={targetTripId => runSave(() => moveStep(targetTripId))}
        onReviewConflict={() => navigation.replace('EditConflict', key)}
        onDelete={() => runSave(deleteStep)}
      />
      {isPickingTime && (
        <StepTimePicker
          step={step}
          onConfirm={saveTime}
          onCancel={() => setIsPickingTime(false)}
        />
      )}
    </>
  );
}

export function StepEditorScreen(props: StepEditorProps) {
  const { tripId, stepId, origin } = props.route.params;
  const { t } = useTranslation('steps');
  // The draft names the new trip as soon as the step has moved.
  const draft = useStepDraft(stepId);
  const state = useEditableStep(draft?.tripId ?? tripId, stepId);

  if (state.status === 'ready') {
    return <StepEditor key={stepId} {...props} step={state.step} />;
  }
  return (
    <StepFallback
      status={state.status}
      title={t(origin ? 'editor.newTitle' : 'editor.editTitle')}
      onBack={props.navigation.goBack}
    />
  );
}
