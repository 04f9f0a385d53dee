import type { AxiosInstance } from 'axios';

import * as requests from '../../api';
import {
  filterItems,
  type ItemOf,
  type Operation,
  type OutboxItem,
} from './items';

type SmallWrite = ItemOf<Exclude<Operation, 'uploadMedia'>>;

async function ignoreNotFound(request: Promise<void>): Promise<void> {
  try {
    await request;
  } catch (error) {
    if (requests.toApiError(error).code !== 'not_found') {
      throw error;
    }
  }
}

function sendNewStep(
  api: AxiosInstance,
  item: ItemOf<'createStep'>,
  items: readonly OutboxItem[],
): Promise<unknown> {
  const { position, ...fields } = item.fields;
  if (!position) {
    throw new Error(`Step ${item.stepId} has no position`);
  }
  const uploads = filterItems(items, 'uploadMedia').filter(
    upload => upload.stepId === item.stepId,
  );
  return requests.createStep(api, item.stepId, {
    ...fields,
    ...position,
    tripId: item.tripId,
    expectedMediaCount: uploads.length,
  });
}

/** Sends any write but an upload. Each request is safe to repeat. */
export function sendWrite(
  api: AxiosInstance,
  item: SmallWrite,
  items: readonly OutboxItem[],
): Promise<unknown> {
  const { recordId } = item;
  switch (item.operation) {
    case 'saveTrip':
      return item.isNew
        ? requests.createTrip(api, recordId, item.fields)
        : requests.updateTrip(api, recordId, item.fields);
    case 'deleteTrip':
      return ignoreNotFound(requests.deleteTrip(api, recordId));
    case 'createStep':
      return sendNewStep(api, item, items);
    case 'updateStep': {
      const { position, ...changes } = item.changes;
      return requests.updateStep(api, recordId, {
        ...changes,
        ...position,
        previousText: item.previousText,
      });
    }
    case 'deleteStep':
      return ignoreNotFound(requests.deleteStep(api, recordId));
    case 'updateMedia':
      return ignoreNotFound(
        requests.updateMediaOrder(api, recordId, item.order),
      );
    case 'deleteMedia':
      return ignoreNotFound(requests.deleteMedia(api, recordId));
    case 'comment':
      return requests.createComment(api, recordId, {
        stepId: item.stepId,
        text: item.text,
      });
    case 'deleteComment':
      return ignoreNotFound(requests.deleteComment(api, recordId));
    case 'recordView':
      return requests.recordView(api, item.stepId, item.view);
    case 'markNotificationsRead':
      return requests.markNotificationsRead(api, item.notificationIds);
  }
}
