import * as z from 'zod/mini';

import {
  createParsedRule,
  createTextRule,
  displayNameRule,
} from '../../components';
import { MAX_TEXT_LENGTH } from '../../domain/limits';
import { parseCode, parseServerUrl, parseShareLink } from '../../domain/links';
import { i18n } from '../../i18n';

const t = i18n.getFixedT(null, 'onboarding');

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
