import {
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';

import { colors, fonts, typography } from '../../theme/tokens';
import { useMaxFontScale } from './FontScaleLimit';

const VARIANTS = {
  ...typography,
  title: { ...typography.title, letterSpacing: -0.4 },
  heading: { ...typography.heading, letterSpacing: -0.2 },
  headline: { fontSize: 17, lineHeight: 22, fontFamily: fonts.bold },
};

/** Large type grows less than body text, as in the system's own text styles. */
const MAX_VARIANT_SCALES: Partial<Record<keyof typeof VARIANTS, number>> = {
  title: 1.5,
  heading: 1.7,
};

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
  const maxFontScale = Math.min(
    useMaxFontScale(),
    MAX_VARIANT_SCALES[variant] ?? Infinity,
  );

  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScale}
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
