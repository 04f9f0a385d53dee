export interface HttpUrl {
  /** Null when the text names no scheme. */
  scheme: 'http' | 'https' | null;
  /** Lowercase; an IPv6 address keeps its brackets. */
  host: string;
  port: number | null;
  /** Empty, or starts with a slash and does not end in one. */
  path: string;
}

// React Native's URL class accepts malformed input and misreports hosts.
const URL_PATTERN =
  /^(?:(https?):\/\/)?(\[[\da-f:.]+\]|[\w.-]+)(?::(\d{1,5}))?(\/[\w\-.~%/]*)?(?:[?#]\S*)?$/i;
const HOST_LABEL_PATTERN = /^\w(?:[\w-]*\w)?$/;
const IPV4_PATTERN = /^(?:(?:25[0-5]|2[0-4]\d|1\d\d|[1-9]?\d)(?:\.|$)){4}$/;
const NUMERIC_HOST_PATTERN = /(?:^|\.)(?:\d+|0x[\da-f]*)$/;
const MAX_PORT = 65535;

// iOS allows HTTP only to the hosts that ios/Roampost/Info.plist also lists.
const PRIVATE_HOST_PATTERNS = [
  /^[\w-]+$/,
  /\.(?:local|localhost|lan|home|internal|home\.arpa)$/,
  /^\[(?:::1\]|f[cd][\da-f]{2}:|fe[89ab][\da-f]:)/,
];
// Loopback, RFC 1918, link-local, and the RFC 6598 range that mesh VPNs use.
const PRIVATE_IPV4_PATTERN =
  /^(?:127|10|192\.168|172\.(?:1[6-9]|2\d|3[01])|169\.254|100\.(?:6[4-9]|[7-9]\d|1[01]\d|12[0-7]))\./;

function isValidHost(host: string): boolean {
  if (host.startsWith('[')) {
    return host.split(':').length > 2;
  }
  // HTTP clients read any host that ends in a number as an IPv4 address.
  return NUMERIC_HOST_PATTERN.test(host)
    ? IPV4_PATTERN.test(host)
    : host.split('.').every(label => HOST_LABEL_PATTERN.test(label));
}

export function isPrivateHost(host: string): boolean {
  return IPV4_PATTERN.test(host)
    ? PRIVATE_IPV4_PATTERN.test(host)
    : PRIVATE_HOST_PATTERNS.some(pattern => pattern.test(host));
}

/** Drops the query and fragment. Returns null for a URL with credentials. */
export function parseHttpUrl(text: string): HttpUrl | null {
  const match = URL_PATTERN.exec(text);
  if (!match) {
    return null;
  }
  const [, scheme, rawHost = '', rawPort, rawPath = ''] = match;
  const host = rawHost.toLowerCase().replace(/\.$/, '');
  const port = rawPort === undefined ? null : Number(rawPort);
  if (!isValidHost(host) || port === 0 || (port ?? 0) > MAX_PORT) {
    return null;
  }
  const explicitScheme = scheme?.toLowerCase() === 'http' ? 'http' : 'https';
  const segments = rawPath.split('/').filter(Boolean);
  return {
    scheme: scheme ? explicitScheme : null,
    host,
    port,
    path: segments.map(segment => `/${segment}`).join(''),
  };
}
