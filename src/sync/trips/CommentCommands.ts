import { v4 as createUuid } from 'uuid';

import { getTripDataKey } from '../../store';
import type { SyncContext } from '../context';
import { queueDeletion } from '../outbox/deletion';
import { getItemOwner } from './getItemOwner';

function getDraftKey(tripId: string, stepId: string): string {
  return getTripDataKey(tripId, `commentDraft/${stepId}`);
}

export class CommentCommands {
  constructor(private readonly context: SyncContext) {}

  async addComment(
    tripId: string,
    stepId: string,
    text: string,
  ): Promise<string> {
    const recordId = createUuid();
    await this.context.outbox.addItem(getItemOwner(this.context, tripId), {
      operation: 'comment',
      tripId,
      stepId,
      recordId,
      text,
    });
    return recordId;
  }

  /** Resolves to the text typed for step `stepId` and not sent yet, or ''. */
  async readDraft(tripId: string, stepId: string): Promise<string> {
    const key = getDraftKey(tripId, stepId);
    return (await this.context.services.storage.getItem(key)) ?? '';
  }

  saveDraft(tripId: string, stepId: string, text: string): Promise<void> {
    const { storage } = this.context.services;
    const key = getDraftKey(tripId, stepId);
    return text === '' ? storage.removeItem(key) : storage.setItem(key, text);
  }

  async deleteComment(tripId: string, commentId: string): Promise<void> {
    await queueDeletion(
      this.context.outbox,
      getItemOwner(this.context, tripId),
      {
        operation: 'deleteComment',
        tripId,
        recordId: commentId,
        stepId: null,
      },
    );
  }
}
