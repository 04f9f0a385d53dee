import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showErrorToast, showToast } from '../../../components';
import {
  useCacheByteSize,
  useFollowedTrips,
  useOutboxEntries,
  useRestoreReports,
  useServerInfos,
  useSettings,
  useSyncClient,
} from '../../../hooks';
import { usePhotoServerStatusLabel } from '../../export';
import { useForgetTrip } from '../../trips';
import { RenameSheet } from '../components/RenameSheet';
import { useAccount } from '../hooks/useAccount';
import { useNotificationSetting } from '../hooks/useNotificationSetting';
import { useSignOut } from '../hooks/useSignOut';
import { SettingsView } from './SettingsScreen.view';

export function SettingsScreen() {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const client = useSyncClient();
  const forgetTrip = useForgetTrip();
  const account = useAccount();
  const settings = useSettings();
  const notifications = useNotificationSetting();
  const cacheByteSize = useCacheByteSize();
  const unsentCount = useOutboxEntries().length;
  const hasRestoreReport = useRestoreReports().length > 0;
  const servers = useServerInfos();
  const photoServerStatus = usePhotoServerStatusLabel();
  const signOut = useSignOut();
  const [isRenaming, setIsRenaming] = useState(false);
  const followedTrips = useFollowedTrips().map(
    ({ trip, isEnded, serverUrl }) => ({
      trip,
      isEnded,
      offersEmail: !isEnded && servers[serverUrl]?.emailEnabled === true,
    }),
  );

  async function saveName(name: string) {
    await client.session.rename(name);
    setIsRenaming(false);
    showToast(t('rename.saved'), 'success');
  }

  return (
    <>
      <SettingsView
        account={account}
        followedTrips={followedTrips}
        areNotificationsEnabled={notifications.isEnabled}
        areNotificationsBlocked={notifications.isBlocked}
        areVideosOnWifiOnly={settings.videosOnWifiOnly}
        cacheByteSize={cacheByteSize}
        cacheByteLimit={settings.cacheByteLimit}
        photoServerStatus={photoServerStatus}
        unsentCount={unsentCount}
        hasRestoreReport={hasRestoreReport}
        onNotificationsChange={notifications.setEnabled}
        onVideosOnWifiOnlyChange={videosOnWifiOnly =>
          client.settings
            .updateSettings({ videosOnWifiOnly })
            .catch(showErrorToast)
        }
        onConnect={() => navigation.navigate('ServerConnect')}
        onShowGuide={() => navigation.navigate('HostingGuide')}
        onRename={() => setIsRenaming(true)}
        onOpenDevices={() => navigation.navigate('Devices')}
        onOpenServer={() => navigation.navigate('ServerStatus')}
        onOpenOutbox={() => navigation.navigate('Outbox')}
        onOpenCache={() => navigation.navigate('OfflineCache')}
        onOpenPhotoServer={() => navigation.navigate('PhotoServer')}
        onOpenEmailUpdates={tripId =>
          navigation.navigate('EmailUpdates', { tripId })
        }
        onForget={forgetTrip}
        onSignOut={signOut}
      />
      {account.type === 'signedIn' && (
        <RenameSheet
          isOpen={isRenaming}
          currentName={account.session.name}
          onSave={saveName}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </>
  );
}
