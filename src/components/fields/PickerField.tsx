import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { colors, spacing } from '../../theme/tokens';
import { IconButton } from '../basics/IconButton';
import { Text } from '../basics/Text';
import { Touchable } from '../basics/Touchable';
import type { IconComponent } from '../types';
import { FieldFrame } from './FieldFrame';

interface PickerFieldProps {
  label: string;
  value: string | null;
  placeholder?: string;
  icon?: IconComponent;
  error?: string;
  hint?: string;
  onPress(): void;
  onClear?(): void;
}

export function PickerField({
  label,
  value,
  placeholder = '',
  icon: Icon,
  error,
  hint,
  onPress,
  onClear,
}: PickerFieldProps) {
  const { t } = useTranslation();
  const text = value ?? placeholder;

  return (
    <FieldFrame label={label} error={error} hint={hint}>
      <Touchable
        accessibilityLabel={label}
        aria-valuetext={text}
        onPress={() => onPress()}
        style={styles.button}
      >
        {Icon && <Icon size={20} color={colors.textSecondary} />}
        <Text
          color={value === null ? colors.textMuted : colors.text}
          style={styles.value}
        >
          {text}
        </Text>
      </Touchable>
      {onClear && value !== null && (
        <IconButton
          icon={X}
          variant="muted"
          accessibilityLabel={t('actions.clearField', { label })}
          onPress={onClear}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
  },
  value: { flex: 1 },
});
