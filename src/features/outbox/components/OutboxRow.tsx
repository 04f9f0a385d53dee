import Copy from 'lucide-react-native/icons/copy';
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
  WrappingRow,
  type Action,
} from '../../../components';
import { CardRow } from '../../../components/remote';
import type { OutboxEntry } from '../../../sync';
import { colors, spacing, tones } from '../../../theme/tokens';
import { OPERATION_ICONS, STATUS_TONES } from '../entryAppearance';
import { getEntryDetail, getEntryReason, getEntryTitle } from '../entryText';

const THUMBNAIL_SIZE = 44;

export interface OutboxRowHandlers {
  /** Subscribes to one upload, so that progress re-renders only its bar. */
  UploadProgress: ComponentType<{ mediaId: string }>;
  onRetry(entry: OutboxEntry): void;
  onCopyText(text: string): void;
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
  onCopyText,
  onDiscard,
  onSetLocation,
  onCompare,
}: OutboxRowProps) {
  const { t } = useTranslation(['outbox', 'common']);
  const { status, media, unsentText } = entry;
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
    <CardRow isFirst={isFirst} isLast={isLast}>
      <View style={styles.heading}>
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

        <WrappingRow
          trailing={<Badge label={t(`statuses.${status}`)} tone={tone} />}
        >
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
        </WrappingRow>
        <IconButton
          icon={X}
          variant="muted"
          accessibilityLabel={t('discard.label', { title, detail })}
          onPress={() => onDiscard(entry)}
          style={styles.discard}
        />
      </View>
      {upload && status === 'sending' && (
        <View style={styles.detail}>
          <UploadProgress mediaId={upload.id} />
        </View>
      )}
      {reason !== null && (
        <Text
          variant="secondary"
          color={tones[tone].text}
          style={styles.detail}
        >
          {reason}
        </Text>
      )}
      {action && (
        <Button {...action} variant="tint" size="small" style={styles.detail} />
      )}
      {status === 'failed' && unsentText !== null && (
        <Button
          label={t('actions.copyText')}
          icon={Copy}
          variant="secondary"
          size="small"
          style={styles.detail}
          onPress={() => onCopyText(unsentText)}
        />
      )}
    </CardRow>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingLeft: spacing.lg,
  },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    borderRadius: 12,
  },
  discard: { marginLeft: -spacing.md },
  detail: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
});
