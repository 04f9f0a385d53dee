import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { showErrorToast } from '../../../components';
import { useSession, useSyncClient } from '../../../hooks';
import { useServices } from '../../../platform/ServicesContext';
import { inspectCopiedMedia } from '../actions/inspectCopiedMedia';
import {
  dismissUnattachedRejections,
  reportRejections,
  useEditorStore,
} from '../editorStore';
import { useSharedMediaImport } from '../hooks/useSharedMediaImport';
import { reportStoredRejections } from '../storedRejections';
import { RejectionSheet } from './RejectionSheet';
import { WaitingShareSheet, type ImportBlocker } from './WaitingShareSheet';

/**
 * Mounted once beside the navigator. Reads the files that the outbox copies,
 * imports shared media, and shows rejections that arrive after the editor closed.
 */
export function MediaImportHost() {
  const client = useSyncClient();
  const { fileSystem, storage } = useServices();
  const navigation = useNavigation();
  const session = useSession();
  const rejections = useEditorStore(state => state.unattachedRejections);
  const sharedMedia = useSharedMediaImport();

  useEffect(() => {
    client.steps.setMediaInspector(copied =>
      inspectCopiedMedia(client, fileSystem, copied, rejection =>
        reportRejections([rejection], copied.stepId),
      ),
    );
  }, [client, fileSystem]);

  useEffect(() => {
    reportStoredRejections(storage).catch(showErrorToast);
  }, [storage]);

  const authorBlocker = session?.role === 'owner' ? 'noTrip' : 'noInvite';
  const blocker: ImportBlocker = session ? authorBlocker : 'noServer';

  function resolveBlocker() {
    sharedMedia.postponeWaitingFiles();
    if (blocker === 'noTrip') {
      navigation.navigate('TripEditor');
    } else {
      navigation.navigate('ServerConnect', { serverUrl: session?.serverUrl });
    }
  }

  return (
    <>
      {rejections.length > 0 && (
        <RejectionSheet
          rejections={rejections}
          onClose={dismissUnattachedRejections}
        />
      )}
      {sharedMedia.waitingFileCount > 0 && (
        <WaitingShareSheet
          fileCount={sharedMedia.waitingFileCount}
          blocker={blocker}
          onResolve={resolveBlocker}
          onDiscard={sharedMedia.discardWaitingFiles}
          onClose={sharedMedia.postponeWaitingFiles}
        />
      )}
    </>
  );
}
