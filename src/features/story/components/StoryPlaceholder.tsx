import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  EmptyState,
  Header,
  IconButton,
  Screen,
  Skeleton,
  SkeletonGroup,
  TripMissingState,
} from '../../../components';
import { colors, MIN_TOUCH_SIZE, radii, spacing } from '../../../theme/tokens';

interface StoryPlaceholderProps {
  status:
    'loading' | 'stepDeleted' | 'tripMissing' | 'linkRevoked' | 'unreachable';
  onRetry(): void;
  onOpenTrip(): void;
  onClose(): void;
}

function StorySkeleton({ onClose }: Pick<StoryPlaceholderProps, 'onClose'>) {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();

  return (
    <View style={[styles.skeleton, { marginTop: top, marginBottom: bottom }]}>
      <IconButton
        variant="onPhoto"
        icon={X}
        accessibilityLabel={t('actions.close')}
        onPress={onClose}
        style={[styles.closeButton, styles.block]}
      />
      <SkeletonGroup style={styles.lines}>
        <Skeleton width="45%" height={28} style={styles.block} />
        <Skeleton width="95%" style={styles.block} />
        <Skeleton width="70%" style={styles.block} />
        <Skeleton
          height={MIN_TOUCH_SIZE}
          radius={radii.pill}
          style={styles.block}
        />
      </SkeletonGroup>
    </View>
  );
}

/** The story screen while its step cannot be shown. */
export function StoryPlaceholder({
  status,
  onRetry,
  onOpenTrip,
  onClose,
}: StoryPlaceholderProps) {
  const { t } = useTranslation(['story', 'trips', 'common']);

  if (status === 'loading') {
    return (
      <Screen background="photo">
        <StorySkeleton onClose={onClose} />
      </Screen>
    );
  }
  return (
    <Screen>
      <Header backIcon="close" onBack={onClose} />
      {status === 'stepDeleted' && (
        <EmptyState
          illustration="photos"
          title={t('missing.title')}
          message={t('missing.message')}
          action={{ label: t('missing.action'), onPress: onOpenTrip }}
        />
      )}
      {status === 'tripMissing' && <TripMissingState onBack={onClose} />}
      {status === 'linkRevoked' && (
        <EmptyState
          illustration="link"
          title={t('trips:banner.ended.title')}
          message={t('trips:banner.ended.message')}
          action={{ label: t('missing.action'), onPress: onOpenTrip }}
        />
      )}
      {status === 'unreachable' && (
        <EmptyState
          illustration="offline"
          title={t('unreachable.title')}
          message={t('unreachable.message')}
          action={{ label: t('common:actions.retry'), onPress: onRetry }}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: { flex: 1, justifyContent: 'space-between', padding: spacing.lg },
  closeButton: { alignSelf: 'flex-end' },
  lines: { gap: spacing.md, paddingBottom: spacing.md },
  block: { backgroundColor: colors.onDarkControl },
});
