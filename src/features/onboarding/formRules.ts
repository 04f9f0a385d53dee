import * as z from 'zod/mini';

import { createTextRule, displayNameRule } from '../../components';
import { MAX_TEXT_LENGTH } from '../../domain/limits';
import {
  parseCode,
  parseServerUrl,
  parseShareLink,
  type ParseResult,
} from '../../domain/links';
import { i18n } from '../../i18n';

type ParseFailure = Extract<ParseResult<unknown>, { ok: false }>['reason'];

const t = i18n.getFixedT(null, 'onboarding');

/** A text field whose submitted value is the result of `parse`. */
function createParsedRule<Value>(
  parse: (text: string) => ParseResult<Value>,
  getMessage: (reason: ParseFailure) => string,
) {
  return z.pipe(
    z.string(),
    z.transform((text: string, context) => {
      const result = parse(text);
      if (result.ok) {
        return result.value;
      }
      const message = getMessage(result.reason);
      context.issues.push({ code: 'custom', input: text, message });
      return z.NEVER;
    }),
  );
}

export const connectSchema = z.object({
  serverUrl: createParsedRule(parseServerUrl, reason =>
    t(`connect.serverUrlErrors.${reason}`),
  ),
  code: createParsedRule(parseCode, reason =>
    t(`connect.codeErrors.${reason === 'empty' ? 'empty' : 'malformed'}`),
  ),
  name: createTextRule({ maxLength: MAX_TEXT_LENGTH.displayName }),
});

export type ConnectFields = z.input<typeof connectSchema>;
export type ConnectValues = z.output<typeof connectSchema>;

export const followSchema = z.object({
  link: createParsedRule(parseShareLink, reason => t(`link.errors.${reason}`)),
  name: displayNameRule,
});

export type FollowFields = z.input<typeof followSchema>;
export type FollowValues = z.output<typeof followSchema>;
