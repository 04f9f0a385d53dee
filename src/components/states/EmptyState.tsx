import { ScrollView, StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../theme/tokens';
import { Button } from '../basics/Button';
import { Text } from '../basics/Text';
import { useIsShort } from '../layout/useIsShort';
import type { Action } from '../types';
import { Illustration, type IllustrationName } from './Illustration';

export interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  message?: string;
  action?: Action & { isBusy?: boolean };
  /** Shown only with `action`. */
  secondaryAction?: Action;
  /** Smaller, for a sheet or a part of a screen. */
  isCompact?: boolean;
}

export function EmptyState({
  illustration,
  title,
  message,
  action,
  secondaryAction,
  isCompact = false,
}: EmptyStateProps) {
  const hasSmallPicture = useIsShort() || isCompact;

  return (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerStyle={[styles.content, !isCompact && styles.fullContent]}
    >
      <Illustration name={illustration} scale={hasSmallPicture ? 0.6 : 1} />
      <View style={[styles.labels, !hasSmallPicture && styles.spaced]}>
        <Text
          variant={isCompact ? 'headline' : 'heading'}
          align="center"
          accessibilityRole="header"
        >
          {title}
        </Text>
        {message !== undefined && (
          <Text
            variant={isCompact ? 'secondary' : 'body'}
            color={colors.textSecondary}
            align="center"
          >
            {message}
          </Text>
        )}
      </View>
      {action && (
        <View style={styles.actions}>
          <Button
            {...action}
            size={isCompact ? 'small' : 'large'}
            style={styles.action}
          />
          {secondaryAction && (
            <Button {...secondaryAction} variant="text" size="small" />
          )}
        </View>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xl,
  },
  // The end of scrolled content clears the home indicator.
  fullContent: { paddingBottom: 40 },
  labels: { width: '100%', maxWidth: 320, gap: spacing.sm },
  spaced: { marginTop: spacing.lg, marginBottom: spacing.xs },
  actions: { alignItems: 'center', gap: spacing.sm },
  action: { minWidth: 148 },
});
