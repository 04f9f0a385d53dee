import { useEffect, useState } from 'react';

import { showErrorToast } from '../../../components';
import type { Step } from '../../../domain/types';
import { useSyncClient } from '../../../hooks';

interface CommentDraft {
  /** The text stored when the sheet opened; null until it has been read. */
  initialText: string | null;
  saveText(text: string): void;
}

export function useCommentDraft(
  { tripId, id: stepId }: Step,
  isOpen: boolean,
): CommentDraft {
  const { comments } = useSyncClient();
  const [initialText, setInitialText] = useState<string | null>(null);

  useEffect(() => {
    if (!isOpen) {
      return undefined;
    }
    comments.readDraft(tripId, stepId).then(setInitialText, error => {
      showErrorToast(error);
      setInitialText('');
    });
    return () => setInitialText(null);
  }, [comments, isOpen, stepId, tripId]);

  return {
    initialText,
    saveText: text => {
      comments.saveDraft(tripId, stepId, text).catch(showErrorToast);
    },
  };
}
