import { useCallback, useRef, useState } from 'react';

import { showToast } from '../../../components';
import { i18n } from '../../../i18n';

export function showSaveFailure(): void {
  showToast(i18n.t('steps:saveFailed'), 'danger');
}

interface SaveAction {
  isSaving: boolean;
  /** Ignores a call while another runs, and reports a failure in a toast. */
  runSave(save: () => Promise<void>): void;
}

export function useSaveAction(): SaveAction {
  const [isSaving, setIsSaving] = useState(false);
  const isRunning = useRef(false);

  const runSave = useCallback((save: () => Promise<void>) => {
    if (isRunning.current) {
      return;
    }
    isRunning.current = true;
    setIsSaving(true);
    void save()
      .catch(showSaveFailure)
      .finally(() => {
        isRunning.current = false;
        setIsSaving(false);
      });
  }, []);

  return { isSaving, runSave };
}
