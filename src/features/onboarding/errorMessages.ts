import { toApiError } from '../../api';
import { getErrorMessage, i18n } from '../../i18n';

const t = i18n.getFixedT(null, 'onboarding');

interface ConnectFailure {
  field: 'serverUrl' | 'code';
  message: string;
}

/** Names the field of Server Connect that `error` concerns, and its message. */
export function describeConnectError(error: unknown): ConnectFailure {
  const { code } = toApiError(error);
  switch (code) {
    case 'network':
    case 'timeout':
      return {
        field: 'serverUrl',
        message: t('connect.serverUrlErrors.unreachable'),
      };
    case 'unexpected_response':
      return {
        field: 'serverUrl',
        message: t('connect.serverUrlErrors.notRoampost'),
      };
    case 'invalid_code':
    case 'rate_limited':
      return { field: 'code', message: getErrorMessage(code) };
    default:
      return { field: 'serverUrl', message: getErrorMessage(code) };
  }
}

export function describeLinkError(error: unknown): string {
  const { code } = toApiError(error);
  switch (code) {
    case 'invalid_token':
    case 'not_found':
      return t('link.errors.unknown');
    default:
      return getErrorMessage(code);
  }
}
