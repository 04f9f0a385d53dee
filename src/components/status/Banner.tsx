import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';

import {
  colors,
  radii,
  shadows,
  spacing,
  tones,
  type Tone,
} from '../../theme/tokens';
import { Button } from '../basics/Button';
import { Text } from '../basics/Text';
import { Touchable } from '../basics/Touchable';
import { WrappingRow } from '../layout/WrappingRow';
import type { Action, IconComponent } from '../types';

interface BannerProps {
  title: string;
  message?: string;
  icon: IconComponent;
  tone?: Tone;
  isFloating?: boolean;
  action?: Action;
  onPress?(): void;
}

export function Banner({
  title,
  message,
  icon: Icon,
  tone = 'neutral',
  isFloating = false,
  action,
  onPress,
}: BannerProps) {
  const color = tones[tone].text;
  const style = [
    styles.banner,
    tone !== 'neutral' && { backgroundColor: tones[tone].background },
    isFloating ? styles.floating : styles.outlined,
  ];
  const content = (
    <>
      <Icon size={20} color={color} />
      <WrappingRow
        trailing={
          action && (
            <Button
              {...action}
              variant="text"
              size="small"
              style={styles.action}
            />
          )
        }
      >
        <View aria-live="polite" style={styles.labels}>
          <Text variant="secondary" weight="semiBold" color={color}>
            {title}
          </Text>
          {message !== undefined && (
            <Text variant="caption" color={color}>
              {message}
            </Text>
          )}
        </View>
      </WrappingRow>
      {onPress && <ChevronRight size={18} color={color} />}
    </>
  );

  if (!onPress) {
    return <View style={style}>{content}</View>;
  }
  return (
    <Touchable feedback="scale" onPress={() => onPress()} style={style}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    borderRadius: radii.control,
    backgroundColor: colors.card,
  },
  floating: { boxShadow: shadows.floating },
  outlined: { borderWidth: 1, borderColor: colors.border },
  labels: { paddingVertical: 10 },
  action: { paddingHorizontal: 0 },
});
