import { useEffect, useMemo, useState } from 'react';

import { createTextRule, showErrorToast } from '../../../components';
import { MAX_TEXT_LENGTH } from '../../../domain/limits';
import type { Step } from '../../../domain/types';
import { useSyncClient } from '../../../hooks';
import { useServices } from '../../../platform/ServicesContext';
import { getSessionDataKey } from '../../../store';
import type { StepFields } from '../../../sync';
import { useDelayedReset } from './useDelayedReset';

export interface StepTextValues {
  placeName: string;
  text: string;
}

export type StepTextField = keyof StepTextValues;
type Edits = Partial<StepTextValues>;

const FIELDS: StepTextField[] = ['placeName', 'text'];
/** Longer than the gap between keystrokes, so that the status does not flicker. */
const SAVING_STATUS_DELAY_MS = 800;

export interface StepText {
  values: StepTextValues;
  errors: Edits;
  isSaving: boolean;
  hasSaveFailed: boolean;
  /** Whether the step lacks something that was typed. */
  hasUnsavedText: boolean;
  changeField(field: StepTextField, value: string): void;
  retrySave(): void;
  discardUnsavedText(): Promise<void>;
}

/** Text over its limit cannot enter the step, so it is stored under this key. */
const getOverflowKey = (stepId: string): string =>
  getSessionDataKey(`stepTextOverflow/${stepId}`);

/** Saves on every keystroke. A field that was not edited follows the step. */
export function useStepText(step: Step): StepText {
  const client = useSyncClient();
  const { storage } = useServices();
  const [edits, setEdits] = useState<Edits>({});
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const [pendingSaveCount, setPendingSaveCount] = useState(0);
  const isSaving = useDelayedReset(
    pendingSaveCount > 0,
    SAVING_STATUS_DELAY_MS,
  );
  const overflowKey = getOverflowKey(step.id);
  const rules = useMemo(
    () => ({
      placeName: createTextRule({ maxLength: MAX_TEXT_LENGTH.placeName }),
      text: createTextRule({ maxLength: MAX_TEXT_LENGTH.stepText }),
    }),
    [],
  );

  useEffect(() => {
    storage
      .getItem(overflowKey)
      .then(json => {
        if (json !== null) {
          setEdits(current => ({ ...(JSON.parse(json) as Edits), ...current }));
        }
      })
      .catch(showErrorToast);
  }, [overflowKey, storage]);

  function validateEdits(candidate: Edits) {
    const changes: Partial<StepFields> = {};
    const errors: Edits = {};
    const overflow: Edits = {};
    for (const field of FIELDS.filter(name => name in candidate)) {
      const { data, error } = rules[field].safeParse(candidate[field]);
      if (error) {
        errors[field] = error.issues[0]?.message;
        overflow[field] = candidate[field];
      } else if (field === 'text') {
        changes.text = data;
      } else {
        changes.placeName = data || null;
      }
    }
    return { changes, errors, overflow };
  }

  const { errors } = validateEdits(edits);
  const hasErrors = Object.keys(errors).length > 0;

  async function saveEdits(nextEdits: Edits) {
    const { changes, overflow } = validateEdits(nextEdits);
    const writes = [client.steps.updateStep(step.tripId, step.id, changes)];
    if (Object.keys(overflow).length > 0) {
      writes.push(storage.setItem(overflowKey, JSON.stringify(overflow)));
    } else if (hasErrors) {
      writes.push(storage.removeItem(overflowKey));
    }
    setPendingSaveCount(count => count + 1);
    const results = await Promise.allSettled(writes);
    setPendingSaveCount(count => count - 1);
    setHasSaveFailed(results.some(({ status }) => status === 'rejected'));
  }

  return {
    values: { placeName: step.placeName ?? '', text: step.text, ...edits },
    errors,
    isSaving,
    hasSaveFailed,
    hasUnsavedText: hasErrors || hasSaveFailed,
    changeField: (field, value) => {
      const nextEdits = { ...edits, [field]: value };
      setEdits(nextEdits);
      void saveEdits(nextEdits);
    },
    retrySave: () => {
      void saveEdits(edits);
    },
    discardUnsavedText: () => {
      setEdits({});
      setHasSaveFailed(false);
      return storage.removeItem(overflowKey);
    },
  };
}
