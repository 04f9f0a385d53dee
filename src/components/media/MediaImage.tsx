import ImageOff from 'lucide-react-native/icons/image-off';
import { useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Image,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import type { ImageVariant } from '../../domain/types';
import { colors, durationsMs, spacing } from '../../theme/tokens';
import { Text } from '../basics/Text';
import { MediaUriContext } from './MediaUriContext';

interface PictureProps {
  tripId: string;
  mediaId: string;
  variant: ImageVariant;
  resizeMode?: 'cover' | 'contain';
  blurRadius?: number;
  hasPlaceholderLabel?: boolean;
}

interface MediaImageProps extends Omit<PictureProps, 'mediaId'> {
  /** Null shows only the background colour. */
  mediaId: string | null;
  dominantColor?: string | null;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

function Placeholder({ hasLabel }: { hasLabel: boolean }) {
  const { t } = useTranslation();

  return (
    <View style={[styles.placeholder, hasLabel && styles.labelled]}>
      <ImageOff size={hasLabel ? 36 : 20} color={colors.onDarkSecondary} />
      {hasLabel && (
        <Text variant="secondary" color={colors.onDark} align="center">
          {t('offline.mediaUnavailable')}
        </Text>
      )}
    </View>
  );
}

function Picture({
  tripId,
  mediaId,
  variant,
  resizeMode = 'cover',
  blurRadius,
  hasPlaceholderLabel = false,
}: PictureProps) {
  const useMediaUri = useContext(MediaUriContext);
  const source = useMediaUri(tripId, mediaId, variant);
  const [failedUri, setFailedUri] = useState<string | null>(null);

  if (source.status === 'loading') {
    return null;
  }
  if (source.status === 'unavailable' || source.uri === failedUri) {
    return <Placeholder hasLabel={hasPlaceholderLabel} />;
  }
  return (
    <Image
      accessibilityIgnoresInvertColors
      source={{ uri: source.uri }}
      resizeMode={resizeMode}
      // Android would otherwise decode a local original at full resolution.
      resizeMethod="resize"
      blurRadius={blurRadius}
      fadeDuration={durationsMs.fast}
      onError={() => setFailedUri(source.uri)}
      style={StyleSheet.absoluteFill}
    />
  );
}

export function MediaImage({
  mediaId,
  dominantColor,
  accessibilityLabel,
  style,
  ...pictureProps
}: MediaImageProps) {
  const isLabelled = accessibilityLabel !== undefined;
  const backgroundColor = dominantColor ?? colors.border;

  return (
    <View
      accessible={isLabelled}
      accessibilityRole={isLabelled ? 'image' : undefined}
      accessibilityLabel={accessibilityLabel}
      style={[styles.frame, { backgroundColor }, style]}
    >
      {/* The key keeps a recycled list cell from showing its previous picture. */}
      {mediaId !== null && (
        <Picture key={mediaId} mediaId={mediaId} {...pictureProps} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  placeholder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    backgroundColor: colors.photoControl,
  },
  // Keeps the label above a story's caption.
  labelled: { paddingBottom: '40%' },
});
