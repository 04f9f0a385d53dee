import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Text } from '../../../components';
import type {
  VideoPlayerProps,
  VideoSource,
} from '../../../platform/components';
import { useServices } from '../../../platform/ServicesContext';
import { colors, radii, spacing } from '../../../theme/tokens';

export type PlaybackProps = Omit<
  VideoPlayerProps,
  'source' | 'onError' | 'style'
>;

interface StoryVideoProps extends PlaybackProps {
  /** Null when the video is not on this phone and the phone is offline. */
  source: VideoSource | null;
}

/** Plays above the poster, or says why it cannot. */
export function StoryVideo({ source, ...playback }: StoryVideoProps) {
  const { t } = useTranslation(['story', 'common']);
  const { VideoPlayer } = useServices();
  const [failedSource, setFailedSource] = useState<VideoSource | null>(null);

  if (source && source !== failedSource) {
    return (
      <View style={styles.player}>
        <VideoPlayer
          {...playback}
          source={source}
          onError={() => setFailedSource(source)}
          style={StyleSheet.absoluteFill}
        />
      </View>
    );
  }
  return (
    <View style={styles.notice}>
      <View style={styles.noticeCard}>
        <Text color={colors.onDark} align="center">
          {t(source ? 'videoFailed' : 'videoUnavailable')}
        </Text>
        {source && (
          <Button
            variant="tint"
            size="small"
            label={t('common:actions.retry')}
            onPress={() => setFailedSource(null)}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  player: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  notice: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    paddingTop: '52%',
    pointerEvents: 'box-none',
  },
  noticeCard: {
    maxWidth: 280,
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.photoControl,
  },
});
