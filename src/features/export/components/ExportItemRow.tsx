import Check from 'lucide-react-native/icons/check';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Badge,
  MediaImage,
  Text,
  Touchable,
  WrappingRow,
} from '../../../components';
import type { Media } from '../../../domain/types';
import { colors, MIN_TOUCH_SIZE, spacing } from '../../../theme/tokens';
import { formatFailure } from '../labels';
import type { MediaResult } from '../photoServer/PhotoServerExport';

const SENT_BADGES = {
  done: { tone: 'success', icon: Check },
  withoutDetails: { tone: 'success', icon: Check },
  alreadyThere: { tone: 'neutral' },
  inTrash: { tone: 'warning' },
} as const;

export interface ExportItem {
  media: Media;
  title: string;
  /** Null while the medium has yet to be sent. */
  result: MediaResult | null;
}

interface ExportItemRowProps {
  tripId: string;
  item: ExportItem;
  /** Null unless this medium is being sent. */
  fraction: number | null;
  onRetry(mediaId: string): void;
}

export function ExportItemRow({
  tripId,
  item: { media, title, result },
  fraction,
  onRetry,
}: ExportItemRowProps) {
  const { t } = useTranslation(['export', 'common']);

  function getNote(): string | null {
    if (result?.status === 'failed') {
      return formatFailure(result.failure);
    }
    return result?.status === 'inTrash' || result?.status === 'withoutDetails'
      ? t(`item.notes.${result.status}`)
      : null;
  }

  function renderStatus() {
    if (result?.status === 'failed') {
      return (
        <Touchable
          accessibilityLabel={t('item.retryLabel', { title })}
          onPress={() => onRetry(media.id)}
          style={styles.retry}
        >
          <Badge
            label={t('common:actions.retry')}
            tone="danger"
            icon={RotateCw}
          />
        </Touchable>
      );
    }
    if (result) {
      const { status } = result;
      return <Badge label={t(`item.${status}`)} {...SENT_BADGES[status]} />;
    }
    if (fraction !== null) {
      const percent = Math.round(fraction * 100);
      return <Badge label={t('item.percent', { percent })} tone="primary" />;
    }
    return (
      <Text variant="caption" color={colors.textMuted}>
        {t('item.waiting')}
      </Text>
    );
  }

  const note = getNote();
  return (
    <View style={styles.row}>
      <MediaImage
        tripId={tripId}
        mediaId={media.id}
        variant="icon"
        dominantColor={media.dominantColor}
        style={styles.picture}
      />
      <WrappingRow trailing={renderStatus()}>
        <Text variant="secondary" weight="semiBold" numberOfLines={2}>
          {title}
        </Text>
        {note !== null && (
          <Text variant="caption" color={colors.textMuted}>
            {note}
          </Text>
        )}
      </WrappingRow>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 9,
  },
  picture: { width: 44, height: 44, borderRadius: 10 },
  retry: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
