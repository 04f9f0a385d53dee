import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Avatar,
  Badge,
  Button,
  SyncBadge,
  Text,
  Touchable,
} from '../../../components';
import type { Comment } from '../../../domain/types';
import { formatRelativeTime } from '../../../i18n/journalLabels';
import { colors, MIN_TOUCH_SIZE, spacing } from '../../../theme/tokens';

interface CommentRowProps {
  comment: Comment;
  nowMs: number;
  onDelete?(comment: Comment): void;
  onRetry(): void;
}

export function CommentRow({
  comment,
  nowMs,
  onDelete,
  onRetry,
}: CommentRowProps) {
  const { t } = useTranslation(['comments', 'common']);
  const { authorName, syncState } = comment;

  return (
    <View style={styles.row}>
      <Avatar name={authorName} size={36} />
      <View style={styles.content}>
        <View style={[styles.byline, onDelete && styles.bylineWithButton]}>
          <Text variant="secondary" weight="bold" style={styles.name}>
            {authorName}
          </Text>
          {comment.authorKind === 'user' && (
            <Badge tone="primary" label={t('authorBadge')} />
          )}
          <Text variant="caption" color={colors.textMuted}>
            {formatRelativeTime(comment.createdAt, nowMs)}
          </Text>
        </View>
        <Text selectable style={styles.text}>
          {comment.text}
        </Text>
        {(syncState === 'local' || syncState === 'failed') && (
          <View style={styles.status}>
            <SyncBadge state={syncState} />
            {syncState === 'failed' && (
              <Button
                variant="text"
                size="small"
                label={t('common:actions.retry')}
                onPress={onRetry}
              />
            )}
          </View>
        )}
      </View>
      {onDelete && (
        <Touchable
          accessibilityLabel={t('delete', { name: authorName })}
          onPress={() => onDelete(comment)}
          style={styles.deleteButton}
        >
          <Trash size={16} color={colors.textMuted} />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  content: { flex: 1, gap: 2 },
  byline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
  },
  bylineWithButton: { paddingRight: spacing.xxl },
  name: { flexShrink: 1 },
  text: { fontSize: 15 },
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: 2,
  },
  deleteButton: {
    position: 'absolute',
    top: 0,
    right: spacing.xs,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
