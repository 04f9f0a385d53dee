import { useTranslation } from 'react-i18next';

import {
  ProgressBar,
  showErrorToast,
  useConfirm,
  useCopyText,
} from '../../../components';
import {
  useOutboxEntries,
  useRestoreReports,
  useServerInfo,
  useSyncClient,
  useUploadProgress,
} from '../../../hooks';
import type { RootScreenProps } from '../../../navigation/types';
import type { OutboxEntry } from '../../../sync';
import { getDiscardWarning } from '../entryText';
import { OutboxView } from './OutboxScreen.view';

function UploadProgress({ mediaId }: { mediaId: string }) {
  const { t } = useTranslation('outbox');
  const fraction = useUploadProgress(mediaId);
  return (
    <ProgressBar fraction={fraction} accessibilityLabel={t('uploadProgress')} />
  );
}

export function OutboxScreen({ navigation, route }: RootScreenProps<'Outbox'>) {
  const { t } = useTranslation(['outbox', 'common']);
  const tripId = route.params?.tripId;
  const client = useSyncClient();
  const confirm = useConfirm();
  const copyText = useCopyText();
  const entries = useOutboxEntries(tripId);
  const restoreReports = useRestoreReports();
  const serverInfo = useServerInfo(tripId);

  async function discardEntry(entry: OutboxEntry) {
    const isConfirmed = await confirm({
      title: t('discard.title'),
      message: getDiscardWarning(entry),
      confirmLabel: t('common:actions.discard'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await client.outbox.discardItem(entry.id).catch(showErrorToast);
    }
  }

  function openStep(
    routeName: 'LocationPicker' | 'EditConflict',
    entry: OutboxEntry,
  ) {
    if (entry.stepId !== null) {
      navigation.navigate(routeName, {
        tripId: entry.tripId,
        stepId: entry.stepId,
      });
    }
  }

  return (
    <OutboxView
      entries={entries}
      restoreReports={restoreReports}
      UploadProgress={UploadProgress}
      onRetry={entry => client.outbox.retryItem(entry.id).catch(showErrorToast)}
      onRetryAll={() =>
        client.outbox.retryAll({ tripId }).catch(showErrorToast)
      }
      onCopyText={copyText}
      onDiscard={discardEntry}
      onSetLocation={entry => openStep('LocationPicker', entry)}
      onCompare={entry => openStep('EditConflict', entry)}
      onDismissReport={report =>
        client.trips.dismissRestoreReport(report.tripId).catch(showErrorToast)
      }
      onSignIn={() => navigation.navigate('ServerConnect')}
      onShowUpdateGuide={() =>
        serverInfo &&
        navigation.navigate('UpdateServer', { version: serverInfo.version })
      }
      onBack={navigation.goBack}
    />
  );
}
