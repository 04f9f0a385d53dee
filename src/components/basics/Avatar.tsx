import { StyleSheet, View } from 'react-native';

import { getAvatar } from '../../theme/avatar';
import { radii, tones } from '../../theme/tokens';
import { Text } from './Text';

interface AvatarProps {
  name: string;
  size?: number;
}

export function Avatar({ name, size = 40 }: AvatarProps) {
  const { initial, tone } = getAvatar(name);

  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        { width: size, height: size, backgroundColor: tones[tone].background },
      ]}
    >
      <Text
        variant={size > 40 ? 'body' : 'secondary'}
        weight="bold"
        color={tones[tone].text}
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
