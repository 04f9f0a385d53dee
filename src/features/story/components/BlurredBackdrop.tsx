import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';

import { MediaImage, MediaUriContext } from '../../../components';
import type { Media } from '../../../domain/types';
import { colors } from '../../../theme/tokens';

const BLUR_RADIUS = 24;

interface BlurredBackdropProps {
  tripId: string;
  media: Media;
}

/** A blurred copy of the medium's icon, which loads long before its preview. */
export function BlurredBackdrop({ tripId, media }: BlurredBackdropProps) {
  const useMediaUri = useContext(MediaUriContext);
  // The picture in front shows the placeholder of an uncached medium.
  const isReady = useMediaUri(tripId, media.id, 'icon').status === 'ready';

  return (
    <>
      <MediaImage
        tripId={tripId}
        mediaId={isReady ? media.id : null}
        variant="icon"
        dominantColor={media.dominantColor ?? colors.photoBackground}
        blurRadius={BLUR_RADIUS}
        style={styles.picture}
      />
      <View style={styles.dimmer} />
    </>
  );
}

const styles = StyleSheet.create({
  // The scale pushes the blur's faded edges off the screen.
  picture: { ...StyleSheet.absoluteFill, transform: [{ scale: 1.2 }] },
  dimmer: {
    ...StyleSheet.absoluteFill,
    backgroundColor: colors.photoBackground,
    opacity: 0.3,
  },
});
