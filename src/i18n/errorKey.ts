import { common } from './en/common';

type ErrorCode = keyof typeof common.errors;

function isKnownErrorCode(code: string): code is ErrorCode {
  return Object.keys(common.errors).includes(code);
}

/** A newer server may send a code that this version does not know. */
export function getErrorKey(code: string): `errors.${ErrorCode}` {
  return `errors.${isKnownErrorCode(code) ? code : 'unknown'}`;
}
