import { useId } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { colors } from '../../theme/tokens';

interface ScrimProps {
  edge: 'top' | 'bottom';
  height?: DimensionValue;
  opacity?: number;
  color?: string;
}

/** Fades one edge of a picture into `color` so that text on it stays readable. */
export function Scrim({
  edge,
  height = '55%',
  opacity = 0.7,
  color = colors.photoBackground,
}: ScrimProps) {
  const gradientId = useId();
  const [y1, y2] = edge === 'top' ? [0, 1] : [1, 0];

  return (
    <View style={[styles.scrim, styles[edge], { height }]}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1={0} x2={0} y1={y1} y2={y2}>
            <Stop offset={0} stopColor={color} stopOpacity={opacity} />
            <Stop
              offset={0.45}
              stopColor={color}
              stopOpacity={opacity * 0.65}
            />
            <Stop offset={0.8} stopColor={color} stopOpacity={opacity * 0.15} />
            <Stop offset={1} stopColor={color} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
  top: { top: 0 },
  bottom: { bottom: 0 },
});
