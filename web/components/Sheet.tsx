import './Sheet.css';

import { X } from 'lucide-react';
import { type ReactNode, useId } from 'react';

import { t } from '../strings';
import { IconButton } from './Button';
import { Dialog } from './Dialog';

interface SheetProps {
  title: string;
  subtitle?: string;
  /** In a wide window a `panel` is docked to the right and a `card` is centred. */
  variant?: 'card' | 'panel';
  footer?: ReactNode;
  children: ReactNode;
  onClose(): void;
}

export function Sheet({
  title,
  subtitle,
  variant = 'card',
  footer,
  children,
  onClose,
}: SheetProps) {
  const titleId = useId();
  return (
    <Dialog
      className={`sheet sheet--${variant}`}
      aria-labelledby={titleId}
      onClose={onClose}
      // Only the backdrop has the dialog itself as its target.
      onMouseDown={event => event.target === event.currentTarget && onClose()}
    >
      <div className="sheet__header">
        <div>
          <h2 id={titleId}>{title}</h2>
          {subtitle && <p>{subtitle}</p>}
        </div>
        <IconButton icon={X} label={t('actions.close')} onClick={onClose} />
      </div>
      {/* Focusable, so that the keyboard can scroll it. */}
      <div className="sheet__body" tabIndex={0}>
        {children}
      </div>
      {footer && <div className="sheet__footer">{footer}</div>}
    </Dialog>
  );
}
