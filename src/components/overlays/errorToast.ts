import { toApiError } from '../../api';
import { getErrorMessage } from '../../i18n';
import { showToast } from './toast';

/** Shows any rejection in the user's words, as in `promise.catch(showErrorToast)`. */
export function showErrorToast(error: unknown): void {
  showToast(getErrorMessage(toApiError(error).code), 'danger');
}
