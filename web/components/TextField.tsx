import { type ComponentProps, useId } from 'react';

import { ErrorText } from './ErrorText';

interface TextFieldProps extends ComponentProps<'input'> {
  label: string;
  hint?: string;
  error?: string;
}

export function TextField({ label, hint, error, ...props }: TextFieldProps) {
  const inputId = useId();
  const noteId = useId();
  return (
    <div className="field">
      <label htmlFor={inputId}>{label}</label>
      <input
        id={inputId}
        dir="auto"
        aria-invalid={Boolean(error)}
        aria-describedby={error || hint ? noteId : undefined}
        {...props}
      />
      <ErrorText id={noteId} message={error} />
      {hint && !error && (
        <p id={noteId} className="field__hint">
          {hint}
        </p>
      )}
    </div>
  );
}
