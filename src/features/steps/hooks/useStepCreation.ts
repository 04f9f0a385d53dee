import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../../components';
import { MAX_MEDIA_PER_STEP } from '../../../domain/limits';
import { useSyncClient } from '../../../hooks';
import type { LibraryAsset } from '../../../platform/files';
import { createStepForEditing, createSteps } from '../actions/createStep';
import { validateAssets, type ValidatedMedia } from '../actions/validateMedia';

interface StepCreation {
  /** Stores a step and replaces the current screen with its editor. */
  openNewStep(pick: ValidatedMedia): Promise<void>;
  /** One group opens the editor; several become steps and return to the trip. */
  addAssetGroups(groups: LibraryAsset[][]): Promise<void>;
}

export function useStepCreation(tripId: string): StepCreation {
  const { t } = useTranslation('steps');
  const navigation = useNavigation();
  const client = useSyncClient();

  async function openNewStep(pick: ValidatedMedia) {
    const stepId = await createStepForEditing(client, tripId, pick);
    if (stepId) {
      const params = { tripId, stepId, origin: 'library' };
      navigation.dispatch(StackActions.replace('StepEditor', params));
    }
  }

  async function addAssetGroups(groups: LibraryAsset[][]) {
    const picks = groups.map(group =>
      validateAssets(group, MAX_MEDIA_PER_STEP),
    );
    if (picks.length === 1 && picks[0]) {
      return openNewStep(picks[0]);
    }
    const stepIds = await createSteps(client, tripId, picks);
    if (stepIds.length > 0) {
      showToast(t('stepsAdded', { count: stepIds.length }), 'success');
      const params = { tripId, stepId: stepIds[0] };
      navigation.dispatch(StackActions.popTo('Trip', params));
    }
  }

  return { openNewStep, addAssetGroups };
}
