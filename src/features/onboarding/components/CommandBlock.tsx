import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { IconButton, Text } from '../../../components';
import { colors, spacing } from '../../../theme/tokens';

interface CommandBlockProps {
  command: string;
  onCopy(command: string): void;
}

export function CommandBlock({ command, onCopy }: CommandBlockProps) {
  const { t } = useTranslation('onboarding');

  return (
    <View style={styles.block}>
      <Text selectable variant="secondary" style={styles.command}>
        {command}
      </Text>
      <IconButton
        icon={Copy}
        variant="muted"
        accessibilityLabel={t('guide.copyCommand', { command })}
        onPress={() => onCopy(command)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  block: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: 12,
    backgroundColor: colors.page,
  },
  command: {
    flex: 1,
    minWidth: 0,
    paddingVertical: spacing.md,
    fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }),
    fontSize: 13,
  },
});
