import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';

import type { Device } from '../../../api';
import { Badge, Button, ListRow } from '../../../components';
import { formatCalendarDate, formatTimeAgo } from '../../../i18n/timeLabels';

interface DeviceRowProps {
  device: Device;
  nowMs: number;
  isRevoking: boolean;
  isDisabled: boolean;
  onRevoke(device: Device): void;
}

export function DeviceRow({
  device,
  nowMs,
  isRevoking,
  isDisabled,
  onRevoke,
}: DeviceRowProps) {
  const { t } = useTranslation('devices');
  const { name, createdAt, lastSeenAt } = device;

  if (device.isCurrent) {
    return (
      <ListRow
        icon={Smartphone}
        title={name}
        subtitle={t('list.added', {
          date: formatCalendarDate(createdAt, nowMs),
        })}
        trailing={<Badge tone="primary" label={t('list.current')} />}
      />
    );
  }
  return (
    <ListRow
      icon={Smartphone}
      title={name}
      subtitle={t('list.seen', { time: formatTimeAgo(lastSeenAt, nowMs) })}
      trailing={
        <Button
          variant="dangerText"
          size="small"
          label={t('list.signOut')}
          accessibilityLabel={t('list.signOutDevice', { name })}
          isBusy={isRevoking}
          isDisabled={isDisabled}
          onPress={() => onRevoke(device)}
        />
      }
    />
  );
}
