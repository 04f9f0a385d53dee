import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../theme/tokens';
import { Text } from '../basics/Text';
import { Scrim } from './Scrim';

interface CoverCaptionProps {
  title: string;
  /** The lines below the title. */
  children?: ReactNode;
}

/**
 * White text at the bottom of a picture. Its scrim grows with the text, so the
 * parent must hide its overflow.
 */
export function CoverCaption({ title, children }: CoverCaptionProps) {
  return (
    <View style={styles.caption}>
      <Scrim edge="bottom" height="200%" opacity={0.8} />
      <Text variant="heading" color={colors.onDark} numberOfLines={2}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { gap: 2, padding: spacing.lg, paddingTop: 0 },
});
