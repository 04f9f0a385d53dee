import { v4 as createUuid } from 'uuid';

import type { SyncContext } from '../context';
import { queueDeletion } from '../outbox/deletion';
import { getItemOwner } from './getItemOwner';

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
