import { parseServerUrl, type ParseResult } from '../../../domain/links';

export interface PhotoServerConfig {
  /** The origin, without `/api`. */
  url: string;
  apiKey: string;
}

/**
 * Immich always sits at the root of its host, so any path is dropped: `/api`,
 * or the page that was open when the address was copied.
 */
export function parsePhotoServerUrl(text: string): ParseResult<string> {
  const result = parseServerUrl(text);
  return result.ok
    ? { ok: true, value: result.value.split('/', 3).join('/') }
    : result;
}

export function parseApiKey(text: string): ParseResult<string> {
  const apiKey = text.replace(/[\s\u200b]/g, '');
  if (!apiKey) {
    return { ok: false, reason: 'empty' };
  }
  // A header value must be printable ASCII.
  return /^[!-~]+$/.test(apiKey)
    ? { ok: true, value: apiKey }
    : { ok: false, reason: 'malformed' };
}
