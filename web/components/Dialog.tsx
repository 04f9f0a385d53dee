import {
  type ComponentProps,
  type KeyboardEvent,
  useLayoutEffect,
  useRef,
} from 'react';

interface DialogProps extends Omit<ComponentProps<'dialog'>, 'onClose'> {
  onClose(): void;
}

/** A modal dialog that is open while it is mounted. */
export function Dialog({ onClose, onKeyDown, ...props }: DialogProps) {
  const dialogRef = useRef<HTMLDialogElement>(null);

  useLayoutEffect(() => {
    const dialog = dialogRef.current!;
    dialog.showModal();
    // React omits the autofocus attribute, which showModal() would honour.
    (dialog.querySelector<HTMLElement>('[data-autofocus]') ?? dialog).focus();
    return () => dialog.close();
  }, []);

  function handleKeyDown(event: KeyboardEvent<HTMLDialogElement>): void {
    // React events bubble from a nested dialog to the one below it.
    event.stopPropagation();
    if (event.key === 'Escape') {
      event.preventDefault();
      onClose();
    } else {
      onKeyDown?.(event);
    }
  }

  return (
    <dialog
      ref={dialogRef}
      tabIndex={-1}
      onKeyDown={handleKeyDown}
      // Android's back gesture closes the element without a key event.
      onClose={event => event.target === event.currentTarget && onClose()}
      {...props}
    />
  );
}
