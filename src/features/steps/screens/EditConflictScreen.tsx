import { useState } from 'react';

import { countCodePoints, MAX_TEXT_LENGTH } from '../../../domain/limits';
import { useEditConflict, useSyncClient } from '../../../hooks';
import type { RootScreenProps } from '../../../navigation/types';
import type { EditConflict } from '../../../sync';
import { useSaveAction } from '../hooks/useSaveAction';
import { EditConflictView, type TextVersion } from './EditConflictScreen.view';

function listVersions({ localText, serverText }: EditConflict): TextVersion[] {
  const versions: TextVersion[] = [
    { source: 'local', text: localText },
    { source: 'server', text: serverText },
  ];
  const joinedText = `${localText}\n\n${serverText}`;
  const canJoin =
    localText !== '' &&
    serverText !== '' &&
    countCodePoints(joinedText) <= MAX_TEXT_LENGTH.stepText;
  return canJoin
    ? [...versions, { source: 'both', text: joinedText }]
    : versions;
}

export function EditConflictScreen({
  navigation,
  route,
}: RootScreenProps<'EditConflict'>) {
  const { tripId, stepId } = route.params;
  const client = useSyncClient();
  const conflict = useEditConflict(tripId, stepId);
  const { isSaving, runSave } = useSaveAction();
  const [source, setSource] = useState<TextVersion['source']>('local');
  const versions = conflict ? listVersions(conflict) : [];

  async function keepSelectedVersion() {
    const selected = versions.find(version => version.source === source);
    if (selected) {
      await client.outbox.resolveConflict(stepId, selected.text);
      navigation.goBack();
    }
  }

  return (
    <EditConflictView
      versions={versions}
      selectedSource={source}
      isBusy={isSaving}
      onBack={navigation.goBack}
      onSelect={setSource}
      onConfirm={() => runSave(keepSelectedVersion)}
    />
  );
}
