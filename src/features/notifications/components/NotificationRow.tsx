import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Avatar,
  MediaImage,
  Text,
  Touchable,
  useFontScale,
  useIsNarrow,
} from '../../../components';
import { joinLabels } from '../../../i18n/journalLabels';
import { formatTimeAgo } from '../../../i18n/timeLabels';
import type { AppNotification } from '../../../sync';
import { colors, radii, spacing } from '../../../theme/tokens';
import { formatAction } from '../notificationText';

/** Above this font scale, the text needs the avatar's width. */
const MAX_AVATAR_FONT_SCALE = 1.4;

interface NotificationRowProps {
  notification: AppNotification;
  nowMs: number;
  onOpen(notification: AppNotification): void;
}

export function NotificationRow({
  notification,
  nowMs,
  onOpen,
}: NotificationRowProps) {
  const { t } = useTranslation('notifications');
  const isNarrow = useIsNarrow();
  const hasAvatar = useFontScale() <= MAX_AVATAR_FONT_SCALE;
  const { actorName, commentText, coverMediaId, read } = notification;
  const action = formatAction(notification);
  const detail = joinLabels(
    !commentText && notification.tripTitle,
    formatTimeAgo(notification.createdAt, nowMs),
  );
  const detailColor = read ? colors.textMuted : colors.textSecondary;

  return (
    <Touchable
      feedback="highlight"
      accessibilityLabel={joinLabels(
        !read && t('unread'),
        `${actorName} ${action}`,
        commentText,
        detail,
      )}
      onPress={() => onOpen(notification)}
      style={[styles.row, !read && styles.unreadRow]}
    >
      {hasAvatar && <Avatar name={actorName} size={isNarrow ? 32 : 40} />}
      <View style={styles.labels}>
        <Text variant="secondary" numberOfLines={4}>
          <Text variant="secondary" weight="semiBold">
            {actorName}
          </Text>{' '}
          {action}
        </Text>
        {commentText !== null && (
          <Text
            variant="secondary"
            color={colors.textSecondary}
            numberOfLines={1}
          >
            {commentText}
          </Text>
        )}
        <Text variant="caption" color={detailColor}>
          {detail}
        </Text>
      </View>
      {coverMediaId !== null && (
        <MediaImage
          tripId={notification.tripId}
          mediaId={coverMediaId}
          variant="icon"
          style={styles.cover}
        />
      )}
      <View style={[styles.dot, !read && styles.unreadDot]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    paddingVertical: spacing.md,
  },
  unreadRow: { backgroundColor: colors.unreadBackground },
  labels: { flex: 1, gap: 2 },
  cover: { width: 48, height: 48, borderRadius: 10 },
  dot: { width: 8, height: 8, borderRadius: radii.pill },
  unreadDot: { backgroundColor: colors.primary },
});
