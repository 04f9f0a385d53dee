import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Keyboard, StyleSheet, View } from 'react-native';

import { Badge, MediaImage, Touchable } from '../../../components';
import type { Media } from '../../../domain/types';
import { colors, radii, spacing } from '../../../theme/tokens';
import { DurationBadge } from './DurationBadge';
import { DRAG_DELAY_MS } from './ReorderableGrid';
import { tileStyles } from './tile.styles';

export interface EditorMedia extends Media {
  /** The original is being copied from the library, or downloaded from iCloud. */
  isImporting: boolean;
  failureCode: string | null;
  canRetry: boolean;
}

interface MediaTileProps {
  tripId: string;
  media: EditorMedia;
  label: string;
  isCover: boolean;
  onPress(): void;
}

export function MediaTile(props: MediaTileProps) {
  const { tripId, media, label, isCover, onPress } = props;
  const { t } = useTranslation('steps');
  const hasFailed = media.failureCode !== null;

  return (
    <Touchable
      feedback="scale"
      accessibilityLabel={hasFailed ? t('media.failedLabel', { label }) : label}
      accessibilityHint={t('media.hint')}
      aria-busy={media.isImporting}
      onPress={() => onPress()}
      // A long press starts a drag, so it must not end as a press.
      delayLongPress={DRAG_DELAY_MS}
      onLongPress={Keyboard.dismiss}
      style={tileStyles.tile}
    >
      <MediaImage
        tripId={tripId}
        mediaId={media.id}
        variant="thumbnail"
        dominantColor={media.dominantColor}
        style={StyleSheet.absoluteFill}
      />
      {media.isImporting && (
        <View aria-hidden style={[tileStyles.topCorner, styles.spinner]}>
          <ActivityIndicator color={colors.onDark} />
        </View>
      )}
      <View style={tileStyles.badges}>
        {hasFailed && (
          <Badge tone="danger" icon={CircleAlert} label={t('media.failed')} />
        )}
        {media.kind === 'video' && (
          <DurationBadge durationSec={media.durationSec} />
        )}
        {isCover && <Badge surface="onPhoto" label={t('media.cover')} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  spinner: {
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.photoControl,
  },
});
