import { createComment, deleteComment, recordView } from '../../src/api';
import { getDeviceDate } from '../../src/domain/days';
import { RequestIds } from '../../src/sync/accounts/RequestIds';
import { toComment } from '../../src/sync/trips/tripContent';
import { createFollowerApi, linkApi } from './api';
import { applyTripChanges } from './tripStore';
import { useVisitorStore } from './visitorStore';

const commentIds = new RequestIds();
const recordedViewKeys = new Set<string>();

/** A repeat after a lost reply has the same id, so it adds no second comment. */
export async function addComment(stepId: string, text: string): Promise<void> {
  const record = await commentIds.sendWithRequestId(
    `${stepId}:${text}`,
    commentId =>
      createComment(createFollowerApi(), commentId, { stepId, text }),
  );
  applyTripChanges({ comments: [toComment(record)] });
}

export async function removeComment(commentId: string): Promise<void> {
  await deleteComment(createFollowerApi(), commentId);
  applyTripChanges({ deletedCommentIds: [commentId] });
}

/** A failed request is repeated when the step is next opened. */
export function recordStepView(stepId: string): void {
  const day = getDeviceDate();
  const viewKey = `${stepId}:${day}`;
  if (!recordedViewKeys.has(viewKey)) {
    recordedViewKeys.add(viewKey);
    const { deviceId } = useVisitorStore.getState();
    recordView(linkApi, stepId, { deviceId, day }).catch(() =>
      recordedViewKeys.delete(viewKey),
    );
  }
}
