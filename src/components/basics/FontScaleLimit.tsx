import { createContext, useContext, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

const MAX_FONT_SCALES = { content: 2, fixed: 1.4 };

const MaxFontScaleContext = createContext(MAX_FONT_SCALES.content);

/** Lowers the maximum font scale in bars and overlays, which cannot scroll. */
export function FontScaleLimit({ children }: { children: ReactNode }) {
  return (
    <MaxFontScaleContext value={MAX_FONT_SCALES.fixed}>
      {children}
    </MaxFontScaleContext>
  );
}

export function useMaxFontScale(): number {
  return useContext(MaxFontScaleContext);
}

/** Returns the factor by which body text is scaled at this point in the tree. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, useMaxFontScale());
}
