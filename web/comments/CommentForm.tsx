import { zodResolver } from '@hookform/resolvers/zod';
import { ArrowUp } from 'lucide-react';
import { type KeyboardEvent, useEffect, useId } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod/mini';

import {
  createTextRule,
  displayNameRule,
} from '../../src/components/fields/textRule';
import { MAX_TEXT_LENGTH } from '../../src/domain/limits';
import { IconButton } from '../components/Button';
import { describeError, ErrorText } from '../components/ErrorText';
import { TextField } from '../components/TextField';
import { startFollowing } from '../data/following';
import { addComment } from '../data/stepCommands';
import { selectFollower, useVisitorStore } from '../data/visitorStore';
import { t } from '../strings';

const textRule = createTextRule({
  maxLength: MAX_TEXT_LENGTH.comment,
  requiredMessage: t('comments:required'),
});
const followerSchema = z.object({ name: z.string(), text: textRule });
const linkReaderSchema = z.object({ name: displayNameRule, text: textRule });

/** Closing the sheet keeps what was typed. */
const draftsByStepId = new Map<string, string>();

export function CommentForm({ stepId }: { stepId: string }) {
  const follower = useVisitorStore(selectFollower);
  const errorId = useId();
  const { register, handleSubmit, getValues, reset, setError, formState } =
    useForm({
      resolver: zodResolver(follower ? followerSchema : linkReaderSchema),
      defaultValues: { name: '', text: draftsByStepId.get(stepId) ?? '' },
    });
  const { errors, isSubmitting } = formState;

  useEffect(
    () => () => {
      draftsByStepId.set(stepId, getValues('text'));
    },
    [stepId, getValues],
  );

  const submitComment = handleSubmit(async ({ name, text }) => {
    try {
      if (!follower) {
        await startFollowing(name);
      }
      await addComment(stepId, text);
      draftsByStepId.delete(stepId);
      reset({ name, text: '' });
    } catch (error) {
      setError('root', { message: describeError(error) });
    }
  });

  function handleKeyDown(event: KeyboardEvent): void {
    const isShortcut =
      event.key === 'Enter' && (event.metaKey || event.ctrlKey);
    if (isShortcut && !isSubmitting) {
      void submitComment();
    }
  }

  return (
    <form className="comment-form" onSubmit={submitComment} noValidate>
      {!follower && (
        <TextField
          label={t('reader:follow.name')}
          hint={t('reader:comments.namePrompt')}
          error={errors.name?.message}
          autoComplete="given-name"
          {...register('name')}
        />
      )}
      <div className="comment-form__row">
        <textarea
          rows={1}
          dir="auto"
          placeholder={t('comments:placeholder')}
          aria-label={t('comments:placeholder')}
          aria-invalid={Boolean(errors.text)}
          aria-describedby={errors.text && errorId}
          readOnly={isSubmitting}
          onKeyDown={handleKeyDown}
          {...register('text')}
        />
        <IconButton
          type="submit"
          icon={ArrowUp}
          variant="primary"
          label={t('comments:send')}
          disabled={isSubmitting}
        />
      </div>
      <ErrorText
        id={errorId}
        message={errors.text?.message ?? errors.root?.message}
      />
    </form>
  );
}
