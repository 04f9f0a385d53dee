import { shallow } from 'zustand/vanilla/shallow';

import type { Step } from '../../domain/types';
import { CLEARED_FAILURE, type ItemOf, type OutboxItem } from '../outbox/items';
import type { StepFields } from '../types';
import { normalizeInstant } from './tripContent';

const FIELD_NAMES = [
  'position',
  'placeName',
  'takenAt',
  'utcOffsetMinutes',
  'text',
] as const;

/** Keeps only the step fields that differ from `current`, so others' edits survive. */
export function pickChangedFields(
  current: Step,
  input: Partial<StepFields>,
): Partial<StepFields> {
  const values = {
    ...input,
    takenAt: input.takenAt && normalizeInstant(input.takenAt),
  };
  const changedNames = FIELD_NAMES.filter(
    name => values[name] !== undefined && !shallow(values[name], current[name]),
  );
  return Object.fromEntries(changedNames.map(name => [name, values[name]]));
}

/** Folds `changes` into an item that the server has not applied. */
export function mergeStepChanges(
  item: ItemOf<'createStep' | 'updateStep'>,
  changes: Partial<StepFields>,
  previousText: string | undefined,
): OutboxItem {
  const delivery = { ...CLEARED_FAILURE, wasAttempted: false };
  return item.operation === 'createStep'
    ? { ...item, ...delivery, fields: { ...item.fields, ...changes } }
    : {
        ...item,
        ...delivery,
        changes: { ...item.changes, ...changes },
        previousText: item.previousText ?? previousText,
      };
}
