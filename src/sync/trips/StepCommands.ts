import { v4 as createUuid } from 'uuid';

import { getDeviceDate } from '../../domain/days';
import { SerialQueue } from '../../store';
import { queueDeletion } from '../outbox/deletion';
import type { Write } from '../outbox/items';
import type { DraftFlags, NewMedia, StepDraft, StepFields } from '../types';
import { getItemOwner } from './getItemOwner';
import { buildStepUpdate, type StepInput } from './stepEdits';
import { StepMediaCommands } from './StepMediaCommands';
import { normalizeInstant } from './tripContent';

export class StepCommands extends StepMediaCommands {
  /** The text that an open editor is based on, which a sync must not replace. */
  private readonly bases = new Map<string, { text: string }>();
  private readonly updates = new SerialQueue();
  private readonly recordedViews = new Set<string>();

  getStepDraft(stepId: string): StepDraft | null {
    return this.outboxSelectors.getStepDraft(stepId);
  }

  /** Stores the step and `media` in one batch. */
  async createStep(
    tripId: string,
    input: StepFields & Partial<DraftFlags>,
    {
      stepId = createUuid(),
      media = [],
    }: { stepId?: string; media?: NewMedia[] } = {},
  ): Promise<string> {
    const { position, placeName, takenAt, utcOffsetMinutes, text } = input;
    const { isPositionManual = false, isTimeManual = false } = input;
    const { outbox } = this.context;
    const owner = getItemOwner(this.context, tripId);
    const stepWrite: Write = {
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
    };
    const uploads = this.createUploadWrites(tripId, stepId, media);
    await outbox.applyChange(() => ({
      save: [stepWrite, ...uploads].map(write =>
        outbox.createItem(owner, write),
      ),
    }));
    return stepId;
  }

  updateStep(tripId: string, stepId: string, input: StepInput): Promise<void> {
    // Read before any await: an editor saves and releases its hold in one go.
    const base = this.bases.get(stepId);
    return this.updates.enqueue(async () => {
      const { outbox, tripCache } = this.context;
      const owner = getItemOwner(this.context, tripId);
      await tripCache.loadContent(tripId);
      await outbox.applyChange(() => {
        const step = this.getExistingStep(tripId, stepId);
        return {
          save: buildStepUpdate(outbox, owner, { ...step, ...base }, input),
        };
      });
      if (base && input.text !== undefined) {
        base.text = input.text;
      }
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
    if (step && !this.bases.has(stepId)) {
      this.bases.set(stepId, { text: step.text });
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
        this.bases.delete(stepId);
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
