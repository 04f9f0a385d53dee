import { toApiError, type ApiErrorCode } from '../../../api';

export type Failure =
  /** A request to the trip's own server failed. */
  | { code: 'tripServer'; apiCode: ApiErrorCode }
  | { code: 'phoneFull'; shortfallBytes: number }
  | { code: 'libraryRefused'; count: number }
  | { code: 'missingPermission'; permissions: string[] }
  | {
      code:
        | 'notConfigured'
        | 'keychain'
        | 'unreachable'
        | 'notPhotoServer'
        | 'redirected'
        | 'wrongKey'
        | 'quotaExceeded'
        | 'photoServerError'
        | 'rejected'
        | 'unsupportedType'
        | 'tooLarge'
        | 'interrupted';
    };

export class ExportError extends Error {
  constructor(readonly failure: Failure) {
    super(`Export failed: ${JSON.stringify(failure)}`);
    this.name = 'ExportError';
  }
}

export function toFailure(error: unknown): Failure {
  return error instanceof ExportError
    ? error.failure
    : { code: 'tripServer', apiCode: toApiError(error).code };
}

export function isDeletedMedia(failure: Failure): boolean {
  return failure.code === 'tripServer' && failure.apiCode === 'not_found';
}

/** Whether the user has to change the photo server's address or key. */
export function isSettingsFailure({ code }: Failure): boolean {
  return [
    'notConfigured',
    'notPhotoServer',
    'redirected',
    'wrongKey',
    'missingPermission',
  ].includes(code);
}

export function isConnectionFailure(failure: Failure): boolean {
  return failure.code === 'tripServer'
    ? ['network', 'timeout'].includes(failure.apiCode)
    : failure.code === 'unreachable';
}
