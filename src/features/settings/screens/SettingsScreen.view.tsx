import Bell from 'lucide-react-native/icons/bell';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Database from 'lucide-react-native/icons/database';
import Images from 'lucide-react-native/icons/images';
import LogOut from 'lucide-react-native/icons/log-out';
import Wifi from 'lucide-react-native/icons/wifi';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import {
  LargeTitle,
  ListRow,
  ListSection,
  Screen,
  ScreenScroll,
  SwitchRow,
} from '../../../components';
import { formatByteSize } from '../../../i18n';
import {
  AccountSection,
  type AccountSectionProps,
} from '../components/AccountSection';
import {
  FollowingSection,
  type FollowingSectionProps,
} from '../components/FollowingSection';
import { styles } from './SettingsScreen.styles';

interface SettingsViewProps extends AccountSectionProps, FollowingSectionProps {
  areNotificationsEnabled: boolean;
  areNotificationsBlocked: boolean;
  areVideosOnWifiOnly: boolean;
  cacheByteSize: number;
  cacheByteLimit: number;
  photoServerStatus?: string;
  unsentCount: number;
  hasRestoreReport: boolean;
  onNotificationsChange(isEnabled: boolean): void;
  onVideosOnWifiOnlyChange(isEnabled: boolean): void;
  onOpenOutbox(): void;
  onOpenCache(): void;
  onOpenPhotoServer(): void;
  onSignOut(): void;
}

export function SettingsView(props: SettingsViewProps) {
  const { t } = useTranslation('settings');
  const isAuthor = props.account.type !== 'none';
  const iosNote = props.followedTrips.some(({ offersEmail }) => offersEmail)
    ? t('phone.iosNoteWithEmail')
    : t('phone.iosNote');

  return (
    <Screen>
      <LargeTitle title={t('title')} />
      <ScreenScroll hasBottomInset={false} contentStyle={styles.content}>
        <AccountSection {...props} />
        <ListSection
          title={t('phone.title')}
          footer={Platform.OS === 'ios' ? iosNote : undefined}
        >
          <SwitchRow
            icon={Bell}
            title={t('phone.notifications')}
            subtitle={
              props.areNotificationsBlocked
                ? t('phone.notificationsBlocked')
                : undefined
            }
            value={props.areNotificationsEnabled}
            onValueChange={props.onNotificationsChange}
          />
          {isAuthor && (
            <SwitchRow
              icon={Wifi}
              title={t('phone.videosOnWifiOnly')}
              value={props.areVideosOnWifiOnly}
              onValueChange={props.onVideosOnWifiOnlyChange}
            />
          )}
          {(props.unsentCount > 0 || props.hasRestoreReport) && (
            <ListRow
              icon={CloudUpload}
              title={t('phone.outbox')}
              value={
                props.hasRestoreReport
                  ? t('phone.restoreReport')
                  : t('phone.unsentCount', { count: props.unsentCount })
              }
              onPress={props.onOpenOutbox}
            />
          )}
          <ListRow
            icon={Database}
            title={t('phone.offlineCache')}
            value={t('phone.cacheUsage', {
              used: formatByteSize(props.cacheByteSize),
              limit: formatByteSize(props.cacheByteLimit),
            })}
            onPress={props.onOpenCache}
          />
          <ListRow
            icon={Images}
            title={t('phone.photoServer')}
            value={props.photoServerStatus}
            onPress={props.onOpenPhotoServer}
          />
        </ListSection>
        <FollowingSection {...props} />
        {isAuthor && (
          <ListSection>
            <ListRow
              isDestructive
              icon={LogOut}
              title={t('signOut.action')}
              onPress={props.onSignOut}
            />
          </ListSection>
        )}
      </ScreenScroll>
    </Screen>
  );
}
