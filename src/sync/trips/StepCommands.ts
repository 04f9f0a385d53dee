import { v4 as createUuid } from 'uuid';

import { getDeviceDate } from '../../domain/days';
import { queueDeletion } from '../outbox/deletion';
import { findItem, isMutable, type OutboxItem } from '../outbox/items';
import type { DraftFlags, StepDraft, StepFields } from '../types';
import { getItemOwner } from './getItemOwner';
import { mergeStepChanges, pickChangedFields } from './stepEdits';
import { StepMediaCommands } from './StepMediaCommands';
import { normalizeInstant } from './tripContent';

export class StepCommands extends StepMediaCommands {
  /** The text that an open editor is based on, which a sync must not replace. */
  private readonly baseTexts = new Map<string, string>();
  private readonly recordedViews = new Set<string>();

  getStepDraft(stepId: string): StepDraft | null {
    return this.outboxSelectors.getStepDraft(stepId);
  }

  async createStep(
    tripId: string,
    input: StepFields & Partial<DraftFlags>,
    { stepId = createUuid() }: { stepId?: string } = {},
  ): Promise<string> {
    const { position, placeName, takenAt, utcOffsetMinutes, text } = input;
    const { isPositionManual = false, isTimeManual = false } = input;
    await this.context.outbox.addItem(getItemOwner(this.context, tripId), {
      operation: 'createStep',
      tripId,
      stepId,
      recordId: stepId,
      fields: {
        position,
        placeName,
        takenAt: normalizeInstant(takenAt),
        utcOffsetMinutes,
        text,
      },
      flags: { isPositionManual, isTimeManual },
    });
    return stepId;
  }

  async updateStep(
    tripId: string,
    stepId: string,
    input: Partial<StepFields & DraftFlags>,
  ): Promise<void> {
    const { outbox, tripCache } = this.context;
    const owner = getItemOwner(this.context, tripId);
    // Read before any await: an editor saves and releases its hold in one go.
    const baseText = this.baseTexts.get(stepId);
    if (baseText !== undefined && input.text !== undefined) {
      this.baseTexts.set(stepId, input.text);
    }
    await tripCache.loadContent(tripId);
    await outbox.applyChange(items => {
      const step = this.tripSelectors.getStep(tripId, stepId);
      if (!step) {
        throw new Error(`Trip ${tripId} has no step ${stepId}`);
      }
      const baseStep = { ...step, text: baseText ?? step.text };
      const changes = pickChangedFields(baseStep, input);
      const previousText =
        changes.text === undefined ? undefined : baseStep.text;
      const lastItem = items.filter(item => item.recordId === stepId).pop();
      const savedItems = new Map<string, OutboxItem>();

      if (Object.keys(changes).length > 0) {
        const canMerge =
          (lastItem?.operation === 'createStep' ||
            lastItem?.operation === 'updateStep') &&
          isMutable(lastItem);
        const item = canMerge
          ? mergeStepChanges(lastItem, changes, previousText)
          : outbox.createItem(owner, {
              operation: 'updateStep',
              tripId,
              stepId,
              recordId: stepId,
              changes,
              previousText,
            });
        savedItems.set(item.id, item);
      }
      const creation = findItem(
        [...savedItems.values(), ...items],
        'createStep',
        stepId,
      );
      if (creation) {
        const {
          isPositionManual = creation.flags.isPositionManual,
          isTimeManual = creation.flags.isTimeManual,
        } = input;
        savedItems.set(creation.id, {
          ...creation,
          flags: { isPositionManual, isTimeManual },
        });
      }
      return { save: [...savedItems.values()] };
    });
  }

  async deleteStep(tripId: string, stepId: string): Promise<void> {
    await queueDeletion(
      this.context.outbox,
      getItemOwner(this.context, tripId),
      {
        operation: 'deleteStep',
        tripId,
        stepId,
        recordId: stepId,
      },
    );
  }

  async moveStep(stepId: string, targetTripId: string): Promise<void> {
    const { outbox, tripCache } = this.context;
    const owner = getItemOwner(this.context, targetTripId);
    await tripCache.loadContent(targetTripId);
    await outbox.applyChange(items => {
      if (!this.getStepDraft(stepId)?.canMove) {
        throw new Error(`Step ${stepId} was already sent and cannot move`);
      }
      const stepItems = items.filter(item => item.stepId === stepId);
      return {
        save: stepItems.map(item => ({
          ...item,
          ...owner,
          tripId: targetTripId,
        })),
      };
    });
  }

  /** While the app is in the foreground, sends nothing of the step until released. */
  holdStep(stepId: string): () => void {
    const { device, tripCache } = this.context;
    const getHeldStepIds = () => device.getState().heldStepIds;
    const step = Object.keys(tripCache.store.getState().contents)
      .map(tripId => this.tripSelectors.getStep(tripId, stepId))
      .find(candidate => candidate !== null);
    if (step && !this.baseTexts.has(stepId)) {
      this.baseTexts.set(stepId, step.text);
    }
    device.setState({ heldStepIds: [...getHeldStepIds(), stepId] });

    let isReleased = false;
    return () => {
      if (isReleased) {
        return;
      }
      isReleased = true;
      const holdIndex = getHeldStepIds().indexOf(stepId);
      const heldStepIds = getHeldStepIds().filter(
        (_, index) => index !== holdIndex,
      );
      if (!heldStepIds.includes(stepId)) {
        this.baseTexts.delete(stepId);
      }
      device.setState({ heldStepIds });
    };
  }

  /** Only a follower's view counts, once per step and day. */
  async recordView(tripId: string, stepId: string): Promise<void> {
    const { accounts, device, outbox } = this.context;
    const day = getDeviceDate();
    const recordId = `${stepId}/${day}`;
    const isFollowing = accounts.getIdentity(tripId)?.isRefused === false;
    if (!isFollowing || this.recordedViews.has(recordId)) {
      return;
    }
    this.recordedViews.add(recordId);
    const view = { deviceId: device.getState().installationId, day };
    await outbox.addItem(getItemOwner(this.context, tripId), {
      operation: 'recordView',
      tripId,
      stepId,
      recordId,
      view,
    });
  }
}
