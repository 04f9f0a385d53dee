import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useSession, useSyncClient } from '../../../hooks';
import { useServices } from '../../../platform/ServicesContext';
import { inspectCopiedMedia } from '../actions/inspectCopiedMedia';
import {
  dismissUnattachedRefusals,
  reportRefusals,
  useEditorStore,
} from '../editorStore';
import { showSaveFailure } from '../hooks/useSaveAction';
import { useSharedMediaImport } from '../hooks/useSharedMediaImport';
import { reportStoredRefusals } from '../storedRefusals';
import { RefusalSheet } from './RefusalSheet';
import { WaitingShareSheet, type ShareObstacle } from './WaitingShareSheet';

/**
 * Mounted once beside the navigator. Reads the files that the outbox copies,
 * imports shared media, and shows refusals that arrive after the editor closed.
 */
export function MediaImportHost() {
  const client = useSyncClient();
  const { fileSystem, storage } = useServices();
  const navigation = useNavigation();
  const session = useSession();
  const refusals = useEditorStore(state => state.unattachedRefusals);
  const sharedMedia = useSharedMediaImport();

  useEffect(() => {
    client.steps.setMediaInspector(copied =>
      inspectCopiedMedia(client, fileSystem, copied, refusal =>
        reportRefusals([refusal], copied.stepId),
      ),
    );
  }, [client, fileSystem]);

  useEffect(() => {
    reportStoredRefusals(storage).catch(showSaveFailure);
  }, [storage]);

  const authorObstacle = session?.role === 'owner' ? 'noTrip' : 'noInvite';
  const obstacle: ShareObstacle = session ? authorObstacle : 'noServer';

  function resolveObstacle() {
    sharedMedia.postponeWaitingFiles();
    if (obstacle === 'noTrip') {
      navigation.navigate('TripEditor');
    } else {
      navigation.navigate('ServerConnect', { serverUrl: session?.serverUrl });
    }
  }

  return (
    <>
      {refusals.length > 0 && (
        <RefusalSheet refusals={refusals} onClose={dismissUnattachedRefusals} />
      )}
      {sharedMedia.waitingFileCount > 0 && (
        <WaitingShareSheet
          fileCount={sharedMedia.waitingFileCount}
          obstacle={obstacle}
          onResolve={resolveObstacle}
          onDiscard={sharedMedia.discardWaitingFiles}
          onClose={sharedMedia.postponeWaitingFiles}
        />
      )}
    </>
  );
}
