import * as z from 'zod/mini';

import type { ParseResult } from '../../domain/links';

type ParseFailure = Extract<ParseResult<unknown>, { ok: false }>['reason'];

/** A text field whose submitted value is the result of `parse`. */
export function createParsedRule<Value>(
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
