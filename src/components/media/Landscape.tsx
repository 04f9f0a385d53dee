import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, {
  Circle,
  Defs,
  LinearGradient,
  Path,
  Rect,
  Stop,
} from 'react-native-svg';

import { illustrationColors as palette } from '../../theme/tokens';

/** Fills its parent in place of a photo. `isNight` is dark enough for text anywhere. */
export function Landscape({ isNight = false }: { isNight?: boolean }) {
  const gradientId = useId();
  const [zenith, horizon] = isNight
    ? [palette.ground, palette.ridgeNear]
    : [palette.skyTop, palette.horizon];

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id={gradientId} x1={0} x2={0} y1={0} y2={1}>
            <Stop offset={0} stopColor={zenith} />
            <Stop offset={0.75} stopColor={horizon} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
      <View style={isNight ? styles.lowerPart : StyleSheet.absoluteFill}>
        <Svg
          width="100%"
          height="100%"
          viewBox="0 0 360 200"
          preserveAspectRatio="xMidYMax slice"
        >
          {!isNight && <Circle cx={268} cy={88} r={20} fill={palette.sun} />}
          <Path
            d="M0 118 46 88l34 20 58-52 52 50 30-16 44 30 50-38 46 30v88H0z"
            fill={palette.ridgeFar}
            opacity={isNight ? 0.3 : 1}
          />
          <Path
            d="m0 140 70-28 62 30 76-34 68 36 84-22v78H0z"
            fill={palette.ridgeMiddle}
            opacity={isNight ? 0.6 : 1}
          />
          <Path
            d="M0 160c70-22 120 10 190 0s110-18 170-4v44H0z"
            fill={isNight ? palette.ground : palette.ridgeNear}
          />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  lowerPart: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: '38%',
  },
});
