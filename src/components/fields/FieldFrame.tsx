import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing, tones } from '../../theme/tokens';
import { Text } from '../basics/Text';
import { InlineMessage } from '../status/InlineMessage';

export interface FieldMessages {
  error?: string;
  success?: string;
  hint?: string;
}

interface FieldFrameProps extends FieldMessages {
  label: string;
  isFocused?: boolean;
  counter?: string;
  children: ReactNode;
}

function FieldMessage({ error, success, hint }: FieldMessages) {
  if (error) {
    return <InlineMessage tone="danger" message={error} />;
  }
  if (success) {
    return <InlineMessage tone="success" message={success} />;
  }
  return (
    <Text variant="caption" color={colors.textMuted}>
      {hint}
    </Text>
  );
}

/** The outline, floating label and message line that every field shares. */
export function FieldFrame({
  label,
  isFocused = false,
  counter,
  children,
  ...messages
}: FieldFrameProps) {
  const focusColor = isFocused ? colors.primary : undefined;
  const accentColor = messages.error ? tones.danger.text : focusColor;
  const hasMessageLine = [counter, ...Object.values(messages)].some(Boolean);

  return (
    <View>
      <Text
        aria-hidden
        variant="caption"
        weight="medium"
        color={accentColor ?? colors.textMuted}
        style={styles.label}
      >
        {label}
      </Text>
      <View
        style={[
          styles.box,
          { borderColor: accentColor ?? colors.borderStrong },
        ]}
      >
        {children}
      </View>
      {hasMessageLine && (
        <View style={styles.messageLine}>
          <View style={styles.message}>
            <FieldMessage {...messages} />
          </View>
          <Text variant="caption" color={colors.textMuted}>
            {counter}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    zIndex: 1,
    alignSelf: 'flex-start',
    marginLeft: spacing.md,
    marginBottom: -spacing.sm,
    paddingHorizontal: spacing.xs,
    backgroundColor: colors.card,
  },
  box: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: radii.control,
    backgroundColor: colors.card,
  },
  messageLine: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingTop: 6,
    paddingHorizontal: spacing.xs,
  },
  message: { flex: 1 },
});
