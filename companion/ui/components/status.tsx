import type { Tone } from '@pc-mouse-control/presentation/tokens';
import { ILLUSTRATIONS, type IllustrationName } from '@pc-mouse-control/presentation/vectors/illustrations';
import type { ReactNode } from 'react';
import { DrawingView, getToneStyle, Icon } from './graphics';

interface MessageProps {
  title: string;
  message?: string;
  /** Buttons. */
  children?: ReactNode;
}

export function Chip({ label, tone }: { label: string; tone: Tone }): ReactNode {
  return (
    <span className="chip" style={getToneStyle(tone)}>
      <span className="truncated">{label}</span>
    </span>
  );
}

export function Banner({
  icon,
  tone,
  title,
  message,
  children,
}: MessageProps & { icon: string; tone: Tone }): ReactNode {
  return (
    <div role="status" className="banner" style={getToneStyle(tone)}>
      <Icon path={icon} size={24} />
      <div className="grow">
        <strong>{title}</strong>
        {message && <p>{message}</p>}
      </div>
      {children && <div className="actions">{children}</div>}
    </div>
  );
}

export function EmptyState({
  illustration,
  title,
  message,
  children,
}: MessageProps & { illustration: IllustrationName }): ReactNode {
  return (
    <div className="empty-state">
      <DrawingView drawing={ILLUSTRATIONS[illustration]} width={260} />
      <h2>{title}</h2>
      <p className="secondary">{message}</p>
      {children && <div className="actions">{children}</div>}
    </div>
  );
}
