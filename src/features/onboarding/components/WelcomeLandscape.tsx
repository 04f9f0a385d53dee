import { StyleSheet, View } from 'react-native';
import Svg, {
  Circle,
  Defs,
  LinearGradient,
  Path,
  Rect,
  Stop,
} from 'react-native-svg';

import { colors, illustrationColors as palette } from '../../../theme/tokens';

export const LANDSCAPE_SIZE = { width: 390, height: 340 };

/** Fills its parent, anchored at the bottom so that the headline stays on dark hills. */
export function WelcomeLandscape() {
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${LANDSCAPE_SIZE.width} ${LANDSCAPE_SIZE.height}`}
        preserveAspectRatio="xMidYMax slice"
      >
        <Defs>
          <LinearGradient id="welcomeSky" x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0.24} stopColor={palette.skyTop} />
            <Stop offset={0.64} stopColor={palette.skyMiddle} />
            <Stop offset={0.94} stopColor={palette.horizon} />
          </LinearGradient>
        </Defs>
        <Rect width={390} height={200} fill="url(#welcomeSky)" />
        <Circle cx={112} cy={126} r={44} fill={palette.sun} opacity={0.25} />
        <Circle cx={112} cy={126} r={27} fill={palette.sun} />
        <Path
          d="M0 168l42-34 32 20 37-14 47 30 53-66 50 45 31-15 30 12 28-18 40 32v180H0z"
          fill={palette.ridgeFar}
        />
        <Path d="M211 104l25 23-14-4-9 9-9-10-10 3z" fill={palette.snow} />
        <Path
          d="M0 184l58-22 70 32 66-30 52 22 62-58 45 45 37-13v180H0z"
          fill={palette.ridgeMiddle}
        />
        <Path d="M308 128l18 18-11-3-7 8-8-9-11 4z" fill={palette.snow} />
        <Path
          d="M0 192c60-16 120 2 190 8s130-24 200-8v148H0z"
          fill={palette.ridgeNear}
        />
        <Path
          d="M0 240c80-18 150-8 220-2s120 4 170-8v110H0z"
          fill={palette.ground}
        />
        <Path
          d="M336 296c16-14 12-32-2-44s-20-22-10-38 6-28-6-48"
          fill="none"
          stroke={colors.onDark}
          strokeWidth={3.2}
          strokeLinecap="round"
          strokeDasharray="0.1 9"
        />
        <Circle cx={336} cy={296} r={5} fill={colors.onDark} />
        <Path
          d="M308 78a15 15 0 0 0-15 15c0 10 15 24 15 24s15-14 15-24a15 15 0 0 0-15-15z"
          fill={colors.onDark}
        />
        <Circle cx={308} cy={93} r={5.5} fill={colors.primary} />
      </Svg>
    </View>
  );
}
