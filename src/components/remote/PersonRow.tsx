import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors, MIN_TOUCH_SIZE, spacing } from '../../theme/tokens';
import { Avatar } from '../basics/Avatar';
import { IconButton } from '../basics/IconButton';
import { Text } from '../basics/Text';

interface PersonRowProps {
  name: string;
  detail: string;
  isBusy?: boolean;
  /** Without it, the row has no menu button. */
  onOpenMenu?(): void;
}

export function PersonRow({
  name,
  detail,
  isBusy = false,
  onOpenMenu,
}: PersonRowProps) {
  const { t } = useTranslation();

  return (
    <View style={styles.row}>
      <Avatar name={name} size={38} />
      <View style={styles.labels}>
        <Text variant="secondary" weight="semiBold">
          {name}
        </Text>
        <Text variant="caption" color={colors.textMuted}>
          {detail}
        </Text>
      </View>
      {isBusy && (
        <ActivityIndicator color={colors.textMuted} style={styles.spinner} />
      )}
      {!isBusy && onOpenMenu && (
        <IconButton
          icon={Ellipsis}
          accessibilityLabel={t('actions.moreFor', { name })}
          onPress={onOpenMenu}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingVertical: spacing.sm,
  },
  spinner: { width: MIN_TOUCH_SIZE },
  labels: { flex: 1, marginLeft: spacing.md, marginRight: spacing.xs },
});
