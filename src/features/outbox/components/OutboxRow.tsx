import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';
import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Badge,
  Button,
  IconButton,
  IconTile,
  MediaImage,
  Text,
  type Action,
} from '../../../components';
import type { OutboxEntry } from '../../../sync';
import { colors, radii, spacing, tones } from '../../../theme/tokens';
import { OPERATION_ICONS, STATUS_TONES } from '../entryAppearance';
import { getEntryDetail, getEntryReason, getEntryTitle } from '../entryText';

const THUMBNAIL_SIZE = 44;

export interface OutboxRowHandlers {
  /** Subscribes to one upload, so that progress re-renders only its bar. */
  UploadProgress: ComponentType<{ mediaId: string }>;
  onRetry(entry: OutboxEntry): void;
  onDiscard(entry: OutboxEntry): void;
  onSetLocation(entry: OutboxEntry): void;
  onCompare(entry: OutboxEntry): void;
}

interface OutboxRowProps extends OutboxRowHandlers {
  entry: OutboxEntry;
  isFirst: boolean;
  isLast: boolean;
}

export function OutboxRow({
  entry,
  isFirst,
  isLast,
  UploadProgress,
  onRetry,
  onDiscard,
  onSetLocation,
  onCompare,
}: OutboxRowProps) {
  const { t } = useTranslation(['outbox', 'common']);
  const { status, media } = entry;
  const title = getEntryTitle(entry);
  const detail = getEntryDetail(entry);
  const reason = getEntryReason(entry);
  const tone = STATUS_TONES[status];
  const upload = entry.operation === 'uploadMedia' ? media : null;

  function getAction(): Action | null {
    switch (status) {
      case 'failed':
      case 'retrying':
        return {
          label: t('common:actions.retry'),
          icon: RotateCw,
          onPress: () => onRetry(entry),
        };
      case 'needsLocation':
        return {
          label: t('actions.setLocation'),
          onPress: () => onSetLocation(entry),
        };
      case 'conflict':
        return { label: t('actions.compare'), onPress: () => onCompare(entry) };
      default:
        return null;
    }
  }
  const action = getAction();

  return (
    <View style={[styles.row, isFirst && styles.first, isLast && styles.last]}>
      {upload ? (
        <MediaImage
          tripId={entry.tripId}
          mediaId={upload.id}
          variant="icon"
          style={styles.thumbnail}
        />
      ) : (
        <IconTile icon={OPERATION_ICONS[entry.operation]} />
      )}
      <View style={styles.content}>
        <View style={styles.heading}>
          <View style={styles.titles}>
            <Text weight="semiBold">{title}</Text>
            {detail !== '' && (
              <Text
                variant="secondary"
                color={colors.textMuted}
                numberOfLines={1}
              >
                {detail}
              </Text>
            )}
          </View>
          <Badge label={t(`statuses.${status}`)} tone={tone} />
        </View>
        {upload && status === 'sending' && (
          <View style={styles.spaced}>
            <UploadProgress mediaId={upload.id} />
          </View>
        )}
        {reason !== null && (
          <Text
            variant="secondary"
            color={tones[tone].text}
            style={styles.spaced}
          >
            {reason}
          </Text>
        )}
        {action && (
          <Button
            {...action}
            variant="tint"
            size="small"
            style={styles.spaced}
          />
        )}
      </View>
      <IconButton
        icon={X}
        variant="muted"
        accessibilityLabel={t('discard.label', { title, detail })}
        onPress={() => onDiscard(entry)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    paddingVertical: spacing.md,
    paddingLeft: spacing.lg,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  first: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  last: {
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    borderRadius: 12,
  },
  content: { flex: 1, justifyContent: 'center', marginLeft: spacing.md },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
  },
  // The badge wraps below when the titles would get less than this width.
  titles: { flexGrow: 1, flexBasis: 96, minWidth: 0 },
  spaced: { marginTop: spacing.sm },
});
