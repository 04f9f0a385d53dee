import { useWindowDimensions } from 'react-native';

import { useFontScale } from '../../../components';
import { createExcerpt, type Excerpt } from '../../../domain/storyPages';

const REFERENCE_SCREEN_AREA = 390 * 844;

/** `referenceLength` applies to a 390 x 844 pt screen at the default text size. */
export function useExcerpt(text: string, referenceLength: number): Excerpt {
  const { width, height } = useWindowDimensions();
  const fontScale = useFontScale();
  const scale = (width * height) / REFERENCE_SCREEN_AREA / fontScale ** 2;
  return createExcerpt(text, Math.round(referenceLength * scale));
}
