import { isPrivateHost, parseHttpUrl, type HttpUrl } from './urls';

export type ParseResult<Value> =
  | { ok: true; value: Value }
  /** `insecure` means http to a host that is neither local nor private. */
  | { ok: false; reason: 'empty' | 'malformed' | 'insecure' };

export interface ShareLink {
  serverUrl: string;
  shareToken: string;
  stepId: string | null;
}

export type AppLink =
  | { type: 'follow'; link: string }
  | { type: 'connect'; serverUrl: string; code: string };

const DEFAULT_PORTS = { http: 80, https: 443 };
const INVISIBLE_CHARACTERS = /[\u200b-\u200f\u202a-\u202e\u2060\ufeff]/g;
const URL_CANDIDATE_PATTERN = /(?:https?:\/\/)?[\w.:[\]-]+\/[\w\-.~%/]*/gi;
const SHARE_PATH_PATTERN = /^(.*)\/t\/([\w-]+)(?:\/steps\/([\w-]+))?\.*$/;
const APP_LINK_PATTERN = /roampost:\/\/(follow|connect)\/?\?(\S*)/i;
const CODE_PATTERN = /^(?:[\dA-HJKMNP-TV-Z]{8}|[\dA-HJKMNP-TV-Z]{20})$/;

/** Also maps the full-width characters of CJK keyboards to ASCII. */
function normalizeInput(text: string): string {
  return text.normalize('NFKC').replace(INVISIBLE_CHARACTERS, '').trim();
}

function formatServerUrl(url: HttpUrl): ParseResult<string> {
  const isPrivate = isPrivateHost(url.host);
  const defaultScheme =
    isPrivate && url.port !== DEFAULT_PORTS.https ? 'http' : 'https';
  const scheme = url.scheme ?? defaultScheme;
  if (scheme === 'http' && !isPrivate) {
    return { ok: false, reason: 'insecure' };
  }
  const hasCustomPort = url.port !== null && url.port !== DEFAULT_PORTS[scheme];
  const portSuffix = hasCustomPort ? `:${url.port}` : '';
  return { ok: true, value: `${scheme}://${url.host}${portSuffix}${url.path}` };
}

export function parseServerUrl(text: string): ParseResult<string> {
  // Phone keyboards insert a space after a full stop.
  const input = normalizeInput(text).replace(/\s*([.:/])\s*/g, '$1');
  if (!input) {
    return { ok: false, reason: 'empty' };
  }
  const url = parseHttpUrl(input) ?? parseHttpUrl(`[${input}]`);
  return url ? formatServerUrl(url) : { ok: false, reason: 'malformed' };
}

function getQueryParameter(query: string, name: string): string {
  const pair = query.split('&').find(part => part.startsWith(`${name}=`));
  try {
    return decodeURIComponent(pair?.slice(name.length + 1) ?? '');
  } catch {
    return '';
  }
}

/** Finds the first share link in `text`, which may be a whole chat message. */
export function parseShareLink(text: string): ParseResult<ShareLink> {
  const input = normalizeInput(text);
  if (!input) {
    return { ok: false, reason: 'empty' };
  }
  const appLinkQuery = APP_LINK_PATTERN.exec(input)?.[2];
  const message = appLinkQuery ? getQueryParameter(appLinkQuery, 'url') : input;
  const words = message.replace(/https?:\/\//gi, ' $&');
  for (const candidate of words.match(URL_CANDIDATE_PATTERN) ?? []) {
    const url = parseHttpUrl(candidate);
    const match = url && SHARE_PATH_PATTERN.exec(url.path);
    if (match) {
      const [, path = '', shareToken = '', stepId = null] = match;
      const server = formatServerUrl({ ...url, path });
      return server.ok
        ? { ok: true, value: { serverUrl: server.value, shareToken, stepId } }
        : server;
    }
  }
  return { ok: false, reason: 'malformed' };
}

/** Reads an invite, device or recovery code as Crockford base32. */
export function parseCode(text: string): ParseResult<string> {
  const code = normalizeInput(text)
    .toUpperCase()
    .replace(/[\s\u2010-\u2015-]/g, '')
    .replace(/[IL]/g, '1')
    .replace(/O/g, '0');
  if (!code) {
    return { ok: false, reason: 'empty' };
  }
  return CODE_PATTERN.test(code)
    ? { ok: true, value: code }
    : { ok: false, reason: 'malformed' };
}

export function formatCode(code: string): string {
  return code.replace(/(\w{4})(?=\w)/g, '$1-');
}

export function buildShareUrl(serverUrl: string, shareToken: string): string {
  return `${serverUrl}/t/${shareToken}`;
}

export function buildFollowAppLink(shareUrl: string): string {
  return `roampost://follow?url=${encodeURIComponent(shareUrl)}`;
}

export function buildConnectAppLink(serverUrl: string, code: string): string {
  const server = encodeURIComponent(serverUrl);
  return `roampost://connect?server=${server}&code=${encodeURIComponent(code)}`;
}

/** Returns the values unvalidated, so that the form can name what is wrong. */
export function parseAppLink(text: string): AppLink | null {
  const [, action, query = ''] = APP_LINK_PATTERN.exec(text) ?? [];
  if (action?.toLowerCase() === 'connect') {
    const serverUrl = getQueryParameter(query, 'server');
    const code = getQueryParameter(query, 'code');
    return serverUrl ? { type: 'connect', serverUrl, code } : null;
  }
  const link = action ? getQueryParameter(query, 'url') : text.trim();
  const result = parseShareLink(link);
  return result.ok || result.reason === 'insecure'
    ? { type: 'follow', link }
    : null;
}
