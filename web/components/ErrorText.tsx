import { toApiError } from '../../src/api';
import { getErrorMessage } from '../../src/i18n/errorMessage';

export function describeError(error: unknown): string {
  return getErrorMessage(toApiError(error).code);
}

interface ErrorTextProps {
  id?: string;
  message: string | undefined;
}

export function ErrorText({ id, message }: ErrorTextProps) {
  return message ? (
    <p id={id} className="error-text" role="alert">
      {message}
    </p>
  ) : null;
}
