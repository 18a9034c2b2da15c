import type { ComponentProps, ReactNode } from 'react';
import { Icon } from './graphics';

interface ButtonProps extends ComponentProps<'button'> {
  variant?: 'filled' | 'tonal' | 'outlined' | 'text' | 'destructive';
  icon?: string;
}

export function Button({ variant = 'filled', icon, children, ...props }: ButtonProps): ReactNode {
  return (
    <button type="button" {...props} className={`button ${variant}`}>
      {icon && <Icon path={icon} size={18} />}
      {children}
    </button>
  );
}

export function IconButton({ icon, label, onClick }: { icon: string; label: string; onClick(): void }): ReactNode {
  return (
    <button type="button" className="icon-button" aria-label={label} title={label} onClick={onClick}>
      <Icon path={icon} />
    </button>
  );
}
