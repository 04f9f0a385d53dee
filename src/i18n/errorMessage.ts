import { getErrorKey } from './errorKey';
import { i18n } from './instance';

/** `code` is an API error code, a media failure code or a transport failure. */
export function getErrorMessage(code: string): string {
  return i18n.t(getErrorKey(code));
}
