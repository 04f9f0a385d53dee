import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../../components';
import { getDeviceDate } from '../../../domain/days';
import {
  createAddedAssetMatcher,
  getTripTimeRange,
  groupAssetsByDate,
} from '../../../domain/libraryAssets';
import { MAX_MEDIA_PER_STEP } from '../../../domain/limits';
import { createOffsetReferences } from '../../../domain/timeZones';
import type { Step } from '../../../domain/types';
import { useSyncClient, useTrip } from '../../../hooks';
import type { RootScreenProps } from '../../../navigation/types';
import { useServices } from '../../../platform/ServicesContext';
import {
  validateAssets,
  validateFiles,
  type ValidatedMedia,
} from '../actions/validateMedia';
import { updatePlacement } from '../actions/updatePlacement';
import { reportRejections } from '../editorStore';
import { useAssetSelection } from '../hooks/useAssetSelection';
import { useLibraryAccess } from '../hooks/useLibraryAccess';
import { useLibraryPages } from '../hooks/useLibraryPages';
import { useSaveAction } from '../hooks/useSaveAction';
import { useStepCreation } from '../hooks/useStepCreation';
import {
  LibraryPickerView,
  type LibraryFilter,
} from './LibraryPickerScreen.view';

const NO_STEPS: Step[] = [];

export function LibraryPickerScreen({
  navigation,
  route,
}: RootScreenProps<'LibraryPicker'>) {
  const { tripId, stepId } = route.params;
  const { t } = useTranslation('steps');
  const client = useSyncClient();
  const { photoLibrary, fileSystem } = useServices();
  const tripState = useTrip(tripId);
  const trip = tripState.status === 'ready' ? tripState.trip : null;
  const steps = tripState.status === 'ready' ? tripState.steps : NO_STEPS;
  const mediaCount = steps.find(({ id }) => id === stepId)?.media.length ?? 0;
  const capacity = MAX_MEDIA_PER_STEP - mediaCount;

  const access = useLibraryAccess();
  const [filter, setFilter] = useState<LibraryFilter>('allPhotos');
  const pages = useLibraryPages({
    range:
      filter === 'tripDates' && trip
        ? getTripTimeRange(trip, getDeviceDate())
        : null,
    isEnabled: access.isGranted,
    accessKey: access.key,
  });
  const { selection, toggleAsset } = useAssetSelection(capacity);
  const [isSplitOffered, setIsSplitOffered] = useState(false);
  const { isSaving, runSave } = useSaveAction();
  const { openNewStep, addAssetGroups } = useStepCreation(tripId);

  const isAssetAdded = useMemo(
    () => createAddedAssetMatcher(steps, client.getInstallationId()),
    [client, steps],
  );
  const references = useMemo(() => createOffsetReferences(steps), [steps]);
  const days = groupAssetsByDate(selection, references);

  async function addPick(pick: ValidatedMedia) {
    if (!stepId) {
      return openNewStep(pick);
    }
    await client.steps.addMedia(tripId, stepId, pick.items);
    await updatePlacement(client, { tripId, stepId });
    reportRejections(pick.rejections, stepId);
    navigation.goBack();
  }

  async function addFromSystemPicker() {
    const files = await photoLibrary.openSystemPicker(capacity).catch(() => {
      showToast(t('picker.systemPickerFailed'), 'danger');
      return [];
    });
    if (files.length > 0) {
      await addPick(await validateFiles(fileSystem, files, capacity));
    }
  }

  function addSelection(isSplit: boolean) {
    runSave(() =>
      isSplit
        ? addAssetGroups(days.map(([, assets]) => assets))
        : addPick(validateAssets(selection, capacity)),
    );
  }

  return (
    <LibraryPickerView
      isNewStep={!stepId}
      permission={access.status}
      status={pages.status}
      rows={pages.rows}
      hasPageError={pages.hasPageError}
      filter={filter}
      selection={selection}
      isBusy={isSaving}
      dayCount={days.length}
      isSplitOffered={isSplitOffered}
      isAssetAdded={isAssetAdded}
      onBack={navigation.goBack}
      onChangeFilter={setFilter}
      onToggleAsset={toggleAsset}
      onEndReached={pages.loadNextPage}
      onReload={pages.reload}
      onRequestAccess={access.request}
      onOpenSettings={access.openSettings}
      onExtendSelection={access.extendSelection}
      onOpenSystemPicker={() => runSave(addFromSystemPicker)}
      onTextOnly={() =>
        runSave(() => openNewStep({ items: [], rejections: [] }))
      }
      onConfirm={() =>
        !stepId && days.length > 1
          ? setIsSplitOffered(true)
          : addSelection(false)
      }
      onChooseSplit={addSelection}
      onCloseSplit={() => setIsSplitOffered(false)}
    />
  );
}
