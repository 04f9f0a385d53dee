import { i18n } from '../../i18n';
import { showToast } from '../overlays/toast';

/** Resolves to false, after telling the user, when `write` could not be stored. */
export async function reportSaveError(
  write: Promise<unknown>,
): Promise<boolean> {
  try {
    await write;
    return true;
  } catch {
    showToast(i18n.t('trips:saveFailed'), 'danger');
    return false;
  }
}
