import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';

import type { SyncState } from '../../domain/types';
import { Touchable } from '../basics/Touchable';
import { Badge } from './Badge';

const APPEARANCES = {
  local: { icon: Smartphone, tone: 'neutral' },
  uploading: { icon: CloudUpload, tone: 'primary' },
  synced: { icon: CloudCheck, tone: 'success' },
  failed: { icon: CircleAlert, tone: 'danger' },
  needsLocation: { icon: MapPinOff, tone: 'warning' },
} as const;

/** Extends the 24 pt badge to the minimum touch size. */
const HIT_SLOP = 10;

interface SyncBadgeProps {
  state: SyncState | 'needsLocation';
  progress?: { current: number; total: number };
  isOnPhoto?: boolean;
  onPress?(): void;
}

export function SyncBadge({
  state,
  progress,
  isOnPhoto = false,
  onPress,
}: SyncBadgeProps) {
  const { t } = useTranslation();
  const label =
    state === 'uploading' && progress
      ? t('sync.uploadingProgress', progress)
      : t(`sync.${state}`);
  const photoSurface = state === 'synced' ? 'onPhoto' : 'white';
  const badge = (
    <Badge
      {...APPEARANCES[state]}
      label={label}
      surface={isOnPhoto ? photoSurface : 'tint'}
    />
  );

  if (!onPress) {
    return badge;
  }
  return (
    <Touchable
      accessibilityHint={t('sync.openOutbox')}
      hitSlop={HIT_SLOP}
      onPress={() => onPress()}
    >
      {badge}
    </Touchable>
  );
}
