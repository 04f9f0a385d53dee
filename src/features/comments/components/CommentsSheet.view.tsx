import {
  BottomSheetFlatList,
  type BottomSheetFlatListMethods,
} from '@gorhom/bottom-sheet';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  EmptyState,
  FontScaleLimit,
  InlineMessage,
  Sheet,
  useIsNarrow,
} from '../../../components';
import { canDeleteComment, type Viewer } from '../../../domain/permissions';
import type { Comment } from '../../../domain/types';
import { colors, spacing } from '../../../theme/tokens';
import { CommentComposer, type CommentComposerProps } from './CommentComposer';
import { CommentRow } from './CommentRow';

const SNAP_POINTS = { regular: ['62%'], narrow: ['85%'] };

export interface CommentsViewProps extends CommentComposerProps {
  isOpen: boolean;
  subtitle: string;
  comments: Comment[];
  viewer: Viewer;
  nowMs: number;
  /** `ended` and `outdated` block writing; `offline` only delays it. */
  restriction: 'offline' | 'ended' | 'outdated' | null;
  onDelete(comment: Comment): void;
  onRetry(): void;
  onClose(): void;
}

export function CommentsView(props: CommentsViewProps) {
  const { comments, viewer, restriction } = props;
  const { t } = useTranslation('comments');
  const insets = useSafeAreaInsets();
  const isNarrow = useIsNarrow();
  const contentHeight = useRef(0);
  const listRef = useRef<BottomSheetFlatListMethods>(null);
  // The newest comment stays in view until the user scrolls away from it.
  const keepsEndInView = useRef(true);
  const canWrite = restriction === null || restriction === 'offline';

  function restoreEndPosition() {
    if (keepsEndInView.current) {
      listRef.current?.scrollToOffset({
        offset: contentHeight.current,
        animated: false,
      });
    }
  }

  return (
    <Sheet
      isOpen={props.isOpen}
      title={t('title')}
      subtitle={props.subtitle}
      snapPoints={SNAP_POINTS[isNarrow ? 'narrow' : 'regular']}
      onClose={props.onClose}
    >
      {comments.length === 0 ? (
        <EmptyState
          isCompact
          illustration="comments"
          title={t('emptyTitle')}
          message={canWrite ? t('emptyMessage') : undefined}
        />
      ) : (
        <BottomSheetFlatList
          ref={listRef}
          data={comments}
          keyExtractor={(comment: Comment) => comment.id}
          renderItem={({ item }: { item: Comment }) => (
            <CommentRow
              comment={item}
              nowMs={props.nowMs}
              onDelete={
                canWrite && canDeleteComment(viewer, item)
                  ? props.onDelete
                  : undefined
              }
              onRetry={props.onRetry}
            />
          )}
          onScrollBeginDrag={() => {
            keepsEndInView.current = false;
          }}
          onContentSizeChange={(_width: number, height: number) => {
            contentHeight.current = height;
            restoreEndPosition();
          }}
          onLayout={restoreEndPosition}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.list}
        />
      )}
      <View
        style={[
          styles.footer,
          { paddingBottom: Math.max(insets.bottom, spacing.md) },
        ]}
      >
        {restriction && (
          <FontScaleLimit>
            <InlineMessage tone="neutral" message={t(restriction)} />
          </FontScaleLimit>
        )}
        {canWrite && (
          <CommentComposer
            draft={props.draft}
            onDraftChange={props.onDraftChange}
            onSend={text => {
              keepsEndInView.current = true;
              return props.onSend(text);
            }}
          />
        )}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { paddingVertical: 6 },
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
});
