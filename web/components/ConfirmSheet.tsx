import { useState } from 'react';

import { t } from '../strings';
import { Button } from './Button';
import { describeError, ErrorText } from './ErrorText';
import { Sheet } from './Sheet';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  /** The sheet closes once this resolves, and shows the error if it rejects. */
  onConfirm(): Promise<void>;
  onClose(): void;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  onConfirm,
  onClose,
}: ConfirmSheetProps) {
  const [isBusy, setIsBusy] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();

  async function confirmAction(): Promise<void> {
    setIsBusy(true);
    try {
      await onConfirm();
      onClose();
    } catch (error) {
      setErrorMessage(describeError(error));
      setIsBusy(false);
    }
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <div className="form">
        <p className="form__message">{message}</p>
        <ErrorText message={errorMessage} />
        <div className="form__actions">
          <Button variant="secondary" onClick={onClose}>
            {t('actions.cancel')}
          </Button>
          <Button variant="danger" isBusy={isBusy} onClick={confirmAction}>
            {confirmLabel}
          </Button>
        </div>
      </div>
    </Sheet>
  );
}
