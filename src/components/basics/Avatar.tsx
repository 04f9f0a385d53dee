import { StyleSheet, View } from 'react-native';

import { radii, tones } from '../../theme/tokens';
import { Text } from './Text';

const AVATAR_TONES = [
  tones.primary,
  tones.success,
  tones.accent,
  tones.warning,
];

interface AvatarProps {
  name: string;
  size?: number;
}

export function Avatar({ name, size = 40 }: AvatarProps) {
  const [initial = ''] = name.trim().toUpperCase();
  const toneIndex = (initial.codePointAt(0) ?? 0) % AVATAR_TONES.length;
  const tone = AVATAR_TONES[toneIndex] ?? tones.primary;

  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        { width: size, height: size, backgroundColor: tone.background },
      ]}
    >
      <Text
        variant={size > 40 ? 'body' : 'secondary'}
        weight="bold"
        color={tone.text}
        maxFontSizeMultiplier={1.3}
      >
        {initial}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
