import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { StyleSheet, View } from 'react-native';

import { tones, typography } from '../../theme/tokens';
import { useFontScale } from '../basics/FontScaleLimit';
import { Text } from '../basics/Text';

export const MESSAGE_ICONS = {
  success: CircleCheck,
  danger: CircleAlert,
  neutral: Info,
};

export type MessageTone = keyof typeof MESSAGE_ICONS;

interface InlineMessageProps {
  message: string;
  tone: MessageTone;
}

export function InlineMessage({ message, tone }: InlineMessageProps) {
  const Icon = MESSAGE_ICONS[tone];
  const iconSize = typography.caption.lineHeight * useFontScale();

  return (
    <View style={styles.row}>
      <Icon size={iconSize} color={tones[tone].text} />
      <Text
        variant="caption"
        color={tones[tone].text}
        accessibilityRole={tone === 'danger' ? 'alert' : undefined}
        aria-live="polite"
        style={styles.text}
      >
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 5 },
  text: { flexShrink: 1 },
});
