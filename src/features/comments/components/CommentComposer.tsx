import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { zodResolver } from '@hookform/resolvers/zod';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import * as z from 'zod/mini';

import { createTextRule, IconButton, InlineMessage } from '../../../components';
import { MAX_TEXT_LENGTH } from '../../../domain/limits';
import {
  colors,
  MIN_TOUCH_SIZE,
  spacing,
  typography,
} from '../../../theme/tokens';

export interface CommentComposerProps {
  draft: string;
  onDraftChange(text: string): void;
  /** Resolves to false when the comment was not stored; the text then stays. */
  onSend(text: string): Promise<boolean>;
}

export function CommentComposer({
  draft,
  onDraftChange,
  onSend,
}: CommentComposerProps) {
  const { t } = useTranslation('comments');
  const textRule = createTextRule({
    maxLength: MAX_TEXT_LENGTH.comment,
    requiredMessage: t('required'),
  });
  const { control, handleSubmit, reset, formState } = useForm({
    defaultValues: { text: draft },
    resolver: zodResolver(z.object({ text: textRule })),
  });
  const { field, fieldState } = useController({ control, name: 'text' });

  const sendComment = handleSubmit(async ({ text }) => {
    if (await onSend(text)) {
      reset({ text: '' });
      onDraftChange('');
    }
  });

  return (
    <>
      {fieldState.error?.message && (
        <InlineMessage tone="danger" message={fieldState.error.message} />
      )}
      <View style={styles.row}>
        <BottomSheetTextInput
          multiline
          accessibilityLabel={t('placeholder')}
          placeholder={t('placeholder')}
          placeholderTextColor={colors.textSecondary}
          maxFontSizeMultiplier={1.5}
          value={field.value}
          onChangeText={text => {
            field.onChange(text);
            onDraftChange(text);
          }}
          style={styles.input}
        />
        <IconButton
          variant={field.value.trim() ? 'primary' : 'tint'}
          icon={ArrowUp}
          accessibilityLabel={t('send')}
          isDisabled={formState.isSubmitting}
          onPress={sendComment}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  input: {
    ...typography.body,
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    maxHeight: 110,
    paddingHorizontal: spacing.lg,
    paddingTop: 11,
    paddingBottom: 11,
    borderRadius: MIN_TOUCH_SIZE / 2,
    backgroundColor: colors.page,
    color: colors.text,
  },
});
