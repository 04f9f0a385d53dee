import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  EmptyState,
  Header,
  Screen,
  Skeleton,
  SkeletonGroup,
} from '../../../components';
import { radii, spacing } from '../../../theme/tokens';
import { TileGridSkeleton } from './TileGrid';

interface StepFallbackProps {
  status: 'loading' | 'unavailable';
  title: string;
  onBack(): void;
}

/** Fills a screen whose step is still loading, or is gone. */
export function StepFallback({ status, title, onBack }: StepFallbackProps) {
  const { t } = useTranslation('steps');

  return (
    <Screen background="card">
      <Header title={title} onBack={onBack} />
      {status === 'loading' ? (
        <SkeletonGroup style={styles.skeleton}>
          <TileGridSkeleton tileCount={3} />
          <Skeleton height={56} radius={radii.control} />
          <Skeleton height={104} radius={radii.control} />
          <Skeleton height={226} radius={radii.card} />
        </SkeletonGroup>
      ) : (
        <EmptyState
          illustration="route"
          title={t('unavailable.title')}
          message={t('unavailable.message')}
          action={{ label: t('unavailable.action'), onPress: onBack }}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: { padding: spacing.lg, gap: spacing.lg },
});
