import { useEffect, useEffectEvent } from 'react';

import { showErrorToast } from '../../../components';
import { useSyncClient } from '../../../hooks';
import { deleteEmptyDraft } from '../actions/deleteEmptyDraft';
import type { StepKey } from '../actions/loadStep';
import { beginEditing, endEditing, useEditorStore } from '../editorStore';
import type { Rejection } from '../rejections';

const NO_REJECTIONS: Rejection[] = [];

/**
 * Holds the step while mounted and returns its refused items. On unmount an
 * empty draft is deleted; `hasText` covers a keystroke that is still being saved.
 */
export function useEditorSession(key: StepKey, hasText: boolean): Rejection[] {
  const { stepId } = key;
  const client = useSyncClient();

  const deleteIfEmpty = useEffectEvent(() => {
    if (!hasText) {
      deleteEmptyDraft(client, key).catch(showErrorToast);
    }
  });

  useEffect(() => {
    beginEditing(client, stepId);
    return () => {
      deleteIfEmpty();
      endEditing(stepId);
    };
  }, [client, stepId]);

  return useEditorStore(
    state => state.sessions[stepId]?.rejections ?? NO_REJECTIONS,
  );
}
