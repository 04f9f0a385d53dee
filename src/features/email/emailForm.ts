import * as z from 'zod/mini';

import type { ApiError } from '../../api';
import { getErrorMessage, i18n } from '../../i18n';

const MAX_EMAIL_LENGTH = 254;
// The server makes the exact check. This one admits international domains.
const EMAIL_PATTERN = /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/;

/** Takes the address out of "Mia <mia@example.com>" and "mailto:" links. */
function normalizeEmail(text: string): string {
  const input = text.normalize('NFKC');
  return (/<(.+)>/.exec(input)?.[1] ?? input).trim().replace(/^mailto:/i, '');
}

export const emailFormSchema = z.object({
  email: z.string().check(
    z.overwrite(normalizeEmail),
    z.refine(
      email => email.length <= MAX_EMAIL_LENGTH && EMAIL_PATTERN.test(email),
      i18n.t('email:addressInvalid'),
    ),
  ),
});

export function describeEmailError({ code }: ApiError): string {
  switch (code) {
    case 'validation_error':
      return i18n.t('email:addressInvalid');
    case 'rate_limited':
      return i18n.t('email:rateLimited');
    case 'permission_denied':
      return i18n.t('email:unavailable');
    default:
      return getErrorMessage(code);
  }
}
