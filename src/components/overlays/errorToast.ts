import { ApiError } from '../../api';
import { getErrorMessage, i18n } from '../../i18n';
import { showToast } from './toast';

/**
 * Shows a rejection, as in `promise.catch(showErrorToast)`. Requests reject
 * with an `ApiError`, so any other error comes from the phone's storage.
 */
export function showErrorToast(error: unknown): void {
  showToast(
    error instanceof ApiError
      ? getErrorMessage(error.code)
      : i18n.t('saveFailed'),
    'danger',
  );
}

/** Resolves to whether `task` succeeded, and shows its error if it did not. */
export async function awaitWithErrorToast(
  task: Promise<unknown>,
): Promise<boolean> {
  try {
    await task;
    return true;
  } catch (error) {
    showErrorToast(error);
    return false;
  }
}
