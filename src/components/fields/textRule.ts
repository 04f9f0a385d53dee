import * as z from 'zod/mini';

import { countCodePoints, MAX_TEXT_LENGTH } from '../../domain/limits';
import { i18n } from '../../i18n';

interface TextRuleOptions {
  /** In Unicode code points, as the server counts them. */
  maxLength: number;
  /** Makes the text required; blank text counts as empty. */
  requiredMessage?: string;
}

export function createTextRule({
  maxLength,
  requiredMessage,
}: TextRuleOptions) {
  return z.string().check(
    z.trim(),
    z.minLength(requiredMessage === undefined ? 0 : 1, requiredMessage),
    z.refine(
      text => countCodePoints(text) <= maxLength,
      i18n.t('field.tooLong', { maxLength }),
    ),
  );
}

export const displayNameRule = createTextRule({
  maxLength: MAX_TEXT_LENGTH.displayName,
  requiredMessage: i18n.t('field.nameRequired'),
});
