import {
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';

import { colors, fonts, typography } from '../../theme/tokens';

const VARIANTS = {
  ...typography,
  title: { ...typography.title, letterSpacing: -0.4 },
  heading: { ...typography.heading, letterSpacing: -0.2 },
  headline: { fontSize: 17, lineHeight: 22, fontFamily: fonts.bold },
};

export const MAX_FONT_SCALE = 2;

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  weight?: keyof typeof fonts;
  color?: string;
  align?: 'left' | 'center' | 'right';
}

export function Text({
  variant = 'body',
  weight,
  color = colors.text,
  align,
  style,
  ...props
}: TextProps) {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        VARIANTS[variant],
        { color, textAlign: align },
        weight && { fontFamily: fonts[weight] },
        style,
      ]}
      {...props}
    />
  );
}
