export { formatByteSize } from './byteSize';
export { getErrorMessage } from './errorMessage';
export { i18n } from './instance';
