import { useCallback, useRef, useState } from 'react';

import { showErrorToast } from '../../../components';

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
      .catch(showErrorToast)
      .finally(() => {
        isRunning.current = false;
        setIsSaving(false);
      });
  }, []);

  return { isSaving, runSave };
}
