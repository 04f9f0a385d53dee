import { StyleSheet } from 'react-native';

import type { ImageVariant } from '../../domain/types';
import { Landscape } from './Landscape';
import { MediaImage } from './MediaImage';

interface CoverImageProps {
  tripId: string;
  mediaId?: string | null;
  variant: ImageVariant;
  dominantColor?: string | null;
}

/** Fills its parent with a medium, or with a drawn landscape without `mediaId`. */
export function CoverImage({ mediaId, ...props }: CoverImageProps) {
  return mediaId ? (
    <MediaImage {...props} mediaId={mediaId} style={StyleSheet.absoluteFill} />
  ) : (
    <Landscape />
  );
}
