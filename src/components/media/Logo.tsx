import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { colors } from '../../theme/tokens';

interface LogoProps {
  size?: number;
  isInverted?: boolean;
}

export function Logo({ size = 48, isInverted = false }: LogoProps) {
  const background = isInverted ? colors.onDark : colors.primary;
  const foreground = isInverted ? colors.primary : colors.onDark;

  return (
    <Svg width={size} height={size} viewBox="0 0 48 48">
      <Rect width={48} height={48} rx={13} fill={background} />
      <Path
        d="M13 36h11a4.5 4.5 0 0 0 7-5"
        fill="none"
        stroke={foreground}
        strokeWidth={2.8}
        strokeLinecap="round"
        strokeDasharray="0.1 5.4"
      />
      <Circle cx={12} cy={36} r={3} fill={foreground} />
      <Path
        d="M30 9a8.5 8.5 0 0 0-8.5 8.5c0 5.5 8.5 12 8.5 12s8.5-6.5 8.5-12A8.5 8.5 0 0 0 30 9z"
        fill={foreground}
      />
      <Circle cx={30} cy={17.5} r={3.2} fill={background} />
    </Svg>
  );
}
