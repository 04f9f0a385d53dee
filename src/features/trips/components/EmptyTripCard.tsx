import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '../../../components';
import { colors, radii, shadows, spacing } from '../../../theme/tokens';

interface EmptyTripCardProps {
  isAuthor: boolean;
  onAddStep?(): void;
}

export function EmptyTripCard({ isAuthor, onAddStep }: EmptyTripCardProps) {
  const { t } = useTranslation('trips');
  const text = isAuthor ? 'authorEmpty' : 'followerEmpty';

  return (
    <View style={styles.card}>
      <EmptyState
        isCompact
        illustration={isAuthor ? 'photos' : 'route'}
        title={t(`view.${text}.title`)}
        message={t(`view.${text}.message`)}
        action={
          onAddStep && {
            label: t('view.addStep'),
            icon: Plus,
            onPress: onAddStep,
          }
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexShrink: 1,
    marginTop: spacing.sm,
    marginHorizontal: spacing.md,
    borderRadius: radii.photoCard,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
});
