import { StyleSheet, View } from 'react-native';

import { tones, type Tone } from '../../theme/tokens';
import type { IconComponent } from '../types';

interface IconTileProps {
  icon: IconComponent;
  tone?: Tone;
}

export function IconTile({ icon: Icon, tone = 'primary' }: IconTileProps) {
  return (
    <View style={[styles.tile, { backgroundColor: tones[tone].background }]}>
      <Icon size={22} color={tones[tone].text} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 12,
  },
});
