import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  ErrorState,
  Header,
  IconButton,
  OfflineState,
  Screen,
  Skeleton,
  SkeletonGroup,
  TripMissingState,
} from '../../../components';
import { getErrorMessage } from '../../../i18n';
import { colors, MIN_TOUCH_SIZE, radii, spacing } from '../../../theme/tokens';
import { useStepCardSize } from './StepCarousel';

const CHIP_COUNT = 4;

interface TripPlaceholderProps {
  status: 'loading' | 'missing' | 'offline' | 'error';
  errorCode?: string;
  onBack(): void;
  onRetry(): void;
}

function TripSkeleton({ onBack }: Pick<TripPlaceholderProps, 'onBack'>) {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const { cardWidth, photoHeight } = useStepCardSize();

  return (
    <View
      style={[
        styles.map,
        { paddingTop: top, paddingBottom: Math.max(bottom, spacing.md) },
      ]}
    >
      <View style={styles.header}>
        <IconButton
          variant="floating"
          icon={ChevronLeft}
          accessibilityLabel={t('actions.back')}
          onPress={onBack}
        />
        <Skeleton
          height={MIN_TOUCH_SIZE}
          radius={radii.pill}
          style={styles.title}
        />
      </View>
      <View>
        <View style={styles.chips}>
          {Array.from({ length: CHIP_COUNT }, (_chip, index) => (
            <Skeleton
              key={index}
              width={62}
              height={32}
              radius={radii.pill}
              style={styles.chip}
            />
          ))}
        </View>
        <View style={[styles.card, { width: cardWidth }]}>
          <SkeletonGroup>
            <Skeleton height={photoHeight} radius={0} />
            <View style={styles.lines}>
              <Skeleton width="45%" />
              <Skeleton width="60%" height={10} />
              <Skeleton width="90%" height={12} />
            </View>
          </SkeletonGroup>
        </View>
      </View>
    </View>
  );
}

/** The trip screen while there is no trip to show. */
export function TripPlaceholder({
  status,
  errorCode = 'unknown',
  onBack,
  onRetry,
}: TripPlaceholderProps) {
  const { t } = useTranslation('trips');

  if (status === 'loading') {
    return (
      <Screen>
        <TripSkeleton onBack={onBack} />
      </Screen>
    );
  }
  return (
    <Screen>
      <Header onBack={onBack} />
      {status === 'missing' && <TripMissingState onBack={onBack} />}
      {status === 'offline' && (
        <OfflineState message={t('view.notCached')} onRetry={onRetry} />
      )}
      {status === 'error' && (
        <ErrorState message={getErrorMessage(errorCode)} onRetry={onRetry} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  map: {
    flex: 1,
    justifyContent: 'space-between',
    backgroundColor: colors.mapBackground,
  },
  header: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.sm,
  },
  title: { flex: 1, backgroundColor: colors.card },
  chips: {
    flexDirection: 'row',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingBottom: 10,
  },
  chip: { backgroundColor: colors.card },
  card: {
    alignSelf: 'center',
    borderRadius: radii.photoCard,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  lines: { gap: 10, padding: 14 },
});
