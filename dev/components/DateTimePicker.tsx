import './DateTimePicker.css';

import { useEffect, useRef, useState, type FormEvent } from 'react';
import { createPortal } from 'react-dom';

import { MS_PER_MINUTE } from '../../src/domain/days';
import type { DateTimePickerProps } from '../../src/platform/components';

/** Returns `YYYY-MM-DDTHH:mm` in the browser's time zone. */
function formatLocalDateTime(date: Date): string {
  const localMs = date.getTime() - date.getTimezoneOffset() * MS_PER_MINUTE;
  return new Date(localMs).toISOString().slice(0, 16);
}

export function DateTimePicker(props: DateTimePickerProps) {
  const { mode, value, minimumDate, title, onConfirm, onCancel } = props;
  const formatInput = (date: Date) =>
    formatLocalDateTime(date).slice(0, mode === 'date' ? 10 : 16);
  const dialogRef = useRef<HTMLDialogElement>(null);
  const [text, setText] = useState(() => formatInput(value));

  useEffect(() => dialogRef.current!.showModal(), []);

  function confirmValue(event: FormEvent) {
    event.preventDefault();
    // Like the system pickers, date mode keeps the time of day of `value`.
    onConfirm(new Date(text + formatLocalDateTime(value).slice(text.length)));
  }

  return createPortal(
    <dialog
      ref={dialogRef}
      className="date-time-picker"
      data-testid="date-time-picker"
      aria-label={title}
      onCancel={onCancel}
    >
      <form onSubmit={confirmValue}>
        <label>
          {title}
          <input
            type={mode === 'date' ? 'date' : 'datetime-local'}
            value={text}
            min={minimumDate && formatInput(minimumDate)}
            required
            onChange={event => setText(event.target.value)}
          />
        </label>
        <button type="button" onClick={onCancel}>
          Cancel
        </button>
        <button type="submit">Done</button>
      </form>
    </dialog>,
    document.body,
  );
}
