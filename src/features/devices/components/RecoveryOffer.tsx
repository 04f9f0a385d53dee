import { createRecoveryCode } from '../../../api';
import { showErrorToast } from '../../../components';
import { useNetworkState, useSettings, useSyncClient } from '../../../hooks';
import { useProfile } from '../hooks/queries';
import { useCodeSheet } from '../hooks/useCodeSheet';
import { RecoveryCodeSheet } from './RecoveryCodeSheet';
import { RecoveryOfferView } from './RecoveryOffer.view';

/** Offers a recovery code to an author who has none, until it is taken or declined. */
export function RecoveryOffer() {
  const client = useSyncClient();
  const { hasSeenRecoveryOffer } = useSettings();
  const { isConnected } = useNetworkState();
  const profile = useProfile(!hasSeenRecoveryOffer);

  function dismissOffer() {
    client.settings
      .updateSettings({ hasSeenRecoveryOffer: true })
      .catch(showErrorToast);
  }

  const recovery = useCodeSheet(createRecoveryCode, dismissOffer);
  const isOffered =
    !hasSeenRecoveryOffer &&
    isConnected &&
    profile.data?.hasRecoveryCode === false;

  return (
    <>
      {isOffered && (
        <RecoveryOfferView
          isBusy={recovery.isPending}
          onAccept={() => recovery.createCode()}
          onDismiss={dismissOffer}
        />
      )}
      {recovery.sheetProps && <RecoveryCodeSheet {...recovery.sheetProps} />}
    </>
  );
}
