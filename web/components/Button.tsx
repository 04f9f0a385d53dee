import type { LucideIcon } from 'lucide-react';
import type { ComponentProps } from 'react';

interface ButtonProps extends ComponentProps<'button'> {
  variant?: 'primary' | 'secondary' | 'tint' | 'text' | 'danger';
  icon?: LucideIcon;
  isBusy?: boolean;
}

export function Button({
  variant = 'primary',
  icon: Icon,
  isBusy = false,
  children,
  ...props
}: ButtonProps) {
  return (
    <button
      type="button"
      className={`button button--${variant}`}
      disabled={isBusy}
      {...props}
    >
      {isBusy ? <span className="spinner" /> : Icon && <Icon size={18} />}
      {children}
    </button>
  );
}

interface IconButtonProps extends ComponentProps<'button'> {
  icon: LucideIcon;
  label: string;
  variant?: 'plain' | 'primary' | 'floating' | 'on-photo';
}

export function IconButton({
  icon: Icon,
  label,
  variant = 'plain',
  className = '',
  ...props
}: IconButtonProps) {
  return (
    <button
      type="button"
      className={`icon-button icon-button--${variant} ${className}`}
      aria-label={label}
      title={label}
      {...props}
    >
      <Icon size={22} />
    </button>
  );
}
