import { shallow } from 'zustand/vanilla/shallow';

import type { Step } from '../../domain/types';
import {
  CLEARED_FAILURE,
  findItem,
  isMutable,
  type ItemOf,
  type ItemOwner,
  type OutboxItem,
} from '../outbox/items';
import type { Outbox } from '../outbox/Outbox';
import type { DraftFlags, StepFields } from '../types';
import { normalizeInstant } from './tripContent';

export type StepInput = Partial<StepFields & DraftFlags>;

const FIELD_NAMES = [
  'position',
  'placeName',
  'takenAt',
  'utcOffsetMinutes',
  'text',
] as const;

/** Keeps only the step fields that differ from `current`, so others' edits survive. */
function pickChangedFields(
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
function mergeStepChanges(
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

function buildFieldUpdate(
  outbox: Outbox,
  owner: ItemOwner,
  baseStep: Step,
  input: StepInput,
): OutboxItem[] {
  const { id: stepId, tripId } = baseStep;
  const changes = pickChangedFields(baseStep, input);
  if (Object.keys(changes).length === 0) {
    return [];
  }
  const previousText = changes.text === undefined ? undefined : baseStep.text;
  const lastItem = outbox
    .getItems()
    .filter(
      item => item.recordId === stepId && item.accountId === owner.accountId,
    )
    .pop();
  const canMerge =
    (lastItem?.operation === 'createStep' ||
      lastItem?.operation === 'updateStep') &&
    isMutable(lastItem);
  return canMerge
    ? [mergeStepChanges(lastItem, changes, previousText)]
    : [
        outbox.createItem(owner, {
          operation: 'updateStep',
          tripId,
          stepId,
          recordId: stepId,
          changes,
          previousText,
        }),
      ];
}

/** Returns the items to save for an edit that the author made to `baseStep`. */
export function buildStepUpdate(
  outbox: Outbox,
  owner: ItemOwner,
  baseStep: Step,
  input: StepInput,
): OutboxItem[] {
  const items = buildFieldUpdate(outbox, owner, baseStep, input);
  const creation = findItem(
    [...items, ...outbox.getItems()],
    'createStep',
    baseStep.id,
  );
  if (!creation) {
    return items;
  }
  // The flags are never sent, so they may change after an attempt.
  const {
    isPositionManual = creation.flags.isPositionManual,
    isTimeManual = creation.flags.isTimeManual,
  } = input;
  return [
    ...items.filter(item => item !== creation),
    { ...creation, flags: { isPositionManual, isTimeManual } },
  ];
}
