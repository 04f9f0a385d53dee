import { useCallback, useState } from 'react';

import type { SuggestionGroup } from '../../../domain/suggestions';
import type { RootScreenProps } from '../../../navigation/types';
import type { LibraryAsset } from '../../../platform/files';
import { useLibraryAccess, useSaveAction, useStepCreation } from '../../steps';
import { useDismissedAssets } from '../hooks/useDismissedAssets';
import { useSuggestions } from '../hooks/useSuggestions';
import { SuggestionsView } from './SuggestionsScreen.view';

function setMembership(
  ids: ReadonlySet<string>,
  assets: LibraryAsset[],
  isMember: boolean,
): Set<string> {
  const nextIds = new Set(ids);
  for (const { id } of assets) {
    if (isMember) {
      nextIds.add(id);
    } else {
      nextIds.delete(id);
    }
  }
  return nextIds;
}

export function SuggestionsScreen({
  navigation,
  route,
}: RootScreenProps<'Suggestions'>) {
  const { tripId } = route.params;
  const access = useLibraryAccess();
  const { dismissedIds, dismissAssets, restoreAssets } =
    useDismissedAssets(tripId);
  const { suggestions, reload } = useSuggestions({
    tripId,
    access,
    dismissedIds,
  });
  const { addAssetGroups } = useStepCreation(tripId);
  const { isSaving, runSave } = useSaveAction();
  const [selectedIds, setSelectedIds] = useState(() => new Set<string>());

  const toggleAsset = useCallback((asset: LibraryAsset) => {
    setSelectedIds(ids => setMembership(ids, [asset], !ids.has(asset.id)));
  }, []);

  function selectGroup(group: SuggestionGroup, isSelected: boolean) {
    setSelectedIds(ids => setMembership(ids, group.assets, isSelected));
  }

  function dismissGroup(group: SuggestionGroup) {
    selectGroup(group, false);
    dismissAssets(group.assets.map(({ id }) => id));
  }

  return (
    <SuggestionsView
      suggestions={suggestions}
      permission={access.status}
      selectedIds={selectedIds}
      isBusy={isSaving}
      onBack={navigation.goBack}
      onReload={reload}
      onRequestAccess={access.request}
      onOpenSettings={access.openSettings}
      onExtendSelection={access.extendSelection}
      onToggleAsset={toggleAsset}
      onSelectGroup={selectGroup}
      onDismissGroup={dismissGroup}
      onRestoreDismissed={restoreAssets}
      onAdd={groups => runSave(() => addAssetGroups(groups))}
    />
  );
}
