import type { AxiosInstance } from 'axios';

import { requestNoContent, requestObject } from './client';
import type {
  CommentRecord,
  CommentRequest,
  StepPatch,
  StepRecord,
  StepRequest,
  ViewRequest,
} from './types';

export function createStep(
  api: AxiosInstance,
  stepId: string,
  request: StepRequest,
): Promise<StepRecord> {
  return requestObject<StepRecord>(api, 'id', {
    method: 'PUT',
    url: `/steps/${stepId}`,
    data: request,
  });
}

export function updateStep(
  api: AxiosInstance,
  stepId: string,
  patch: StepPatch,
): Promise<StepRecord> {
  return requestObject<StepRecord>(api, 'id', {
    method: 'PATCH',
    url: `/steps/${stepId}`,
    data: patch,
  });
}

export function deleteStep(api: AxiosInstance, stepId: string): Promise<void> {
  return requestNoContent(api, { method: 'DELETE', url: `/steps/${stepId}` });
}

export function recordView(
  api: AxiosInstance,
  stepId: string,
  request: ViewRequest,
): Promise<void> {
  return requestNoContent(api, {
    method: 'POST',
    url: `/steps/${stepId}/views`,
    data: request,
  });
}

export function createComment(
  api: AxiosInstance,
  commentId: string,
  request: CommentRequest,
): Promise<CommentRecord> {
  return requestObject<CommentRecord>(api, 'id', {
    method: 'PUT',
    url: `/comments/${commentId}`,
    data: request,
  });
}

export function deleteComment(
  api: AxiosInstance,
  commentId: string,
): Promise<void> {
  return requestNoContent(api, {
    method: 'DELETE',
    url: `/comments/${commentId}`,
  });
}
