import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { RefreshControl, View } from 'react-native';

import type { Device } from '../../../api';
import {
  Badge,
  Button,
  Card,
  Header,
  IconTile,
  ListSection,
  ListSkeleton,
  Screen,
  ScreenScroll,
  Text,
} from '../../../components';
import {
  RequestBanner,
  RequestFallback,
  type Refresh,
  type RequestProblem,
} from '../../../components/remote';
import { colors } from '../../../theme/tokens';
import { DeviceRow } from '../components/DeviceRow';
import { styles } from './DevicesScreen.styles';

interface DevicesViewProps extends Refresh {
  /** Both are undefined until they have loaded. */
  devices?: Device[];
  hasRecoveryCode?: boolean;
  problem: RequestProblem | null;
  nowMs: number;
  revokingDeviceId?: string;
  isAddingDevice: boolean;
  isCreatingRecoveryCode: boolean;
  onRevoke(device: Device): void;
  onAddDevice(): void;
  onCreateRecoveryCode(): void;
  onBack(): void;
}

function RecoveryCard(props: DevicesViewProps) {
  const { t } = useTranslation('devices');
  const { hasRecoveryCode } = props;

  return (
    <Card style={styles.recoveryCard}>
      <View style={styles.recoveryTitle}>
        <IconTile icon={LifeBuoy} />
        <View style={styles.recoveryLabels}>
          <Text weight="semiBold">{t('recovery.title')}</Text>
          <Badge
            tone={hasRecoveryCode ? 'success' : 'warning'}
            label={t(hasRecoveryCode ? 'recovery.exists' : 'recovery.missing')}
          />
        </View>
      </View>
      <Text variant="secondary" color={colors.textMuted}>
        {t('recovery.explanation')}
      </Text>
      <Button
        variant="tint"
        size="small"
        label={t(hasRecoveryCode ? 'recovery.replace' : 'recovery.create')}
        isBusy={props.isCreatingRecoveryCode}
        isDisabled={props.problem === 'offline'}
        onPress={props.onCreateRecoveryCode}
      />
    </Card>
  );
}

function DeviceList(props: DevicesViewProps & { devices: Device[] }) {
  const { t } = useTranslation('devices');
  const { problem, onRefresh } = props;
  const currentFirst = [...props.devices].sort(
    (first, second) => Number(second.isCurrent) - Number(first.isCurrent),
  );

  return (
    <ScreenScroll
      refreshControl={
        <RefreshControl refreshing={props.isRefreshing} onRefresh={onRefresh} />
      }
    >
      {problem && (
        <RequestBanner
          problem={problem}
          offlineMessage={t('offlineWithDevices')}
          onRetry={onRefresh}
        />
      )}
      <ListSection title={t('list.title')} footer={t('list.footer')}>
        {currentFirst.map(device => (
          <DeviceRow
            key={device.id}
            device={device}
            nowMs={props.nowMs}
            isRevoking={device.id === props.revokingDeviceId}
            isDisabled={problem === 'offline'}
            onRevoke={props.onRevoke}
          />
        ))}
      </ListSection>
      <Button
        icon={Plus}
        label={t('add.action')}
        isBusy={props.isAddingDevice}
        isDisabled={problem === 'offline'}
        onPress={props.onAddDevice}
      />
      <RecoveryCard {...props} />
    </ScreenScroll>
  );
}

export function DevicesView(props: DevicesViewProps) {
  const { t } = useTranslation('devices');
  const { devices, problem } = props;

  function renderContent() {
    if (devices && props.hasRecoveryCode !== undefined) {
      return <DeviceList {...props} devices={devices} />;
    }
    if (problem) {
      return (
        <RequestFallback
          problem={problem}
          offlineMessage={t('offline')}
          onRetry={props.onRefresh}
        />
      );
    }
    return (
      <ScreenScroll>
        <ListSkeleton rowCount={2} />
        <ListSkeleton rowCount={1} />
      </ScreenScroll>
    );
  }

  return (
    <Screen>
      <Header title={t('title')} onBack={props.onBack} />
      {renderContent()}
    </Screen>
  );
}
