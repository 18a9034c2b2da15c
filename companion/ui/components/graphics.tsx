import { TONE_ROLES, type Tone } from '@pc-mouse-control/presentation/tokens';
import { getPathAttributes, type Drawing } from '@pc-mouse-control/presentation/vectors/drawing';
import type { CSSProperties, ReactNode } from 'react';
import { CSS_COLORS } from '../theme';

export function getToneStyle(tone: Tone): CSSProperties {
  const { container, content, accent } = TONE_ROLES[tone];
  return {
    background: CSS_COLORS[container],
    color: CSS_COLORS[content],
    '--accent': CSS_COLORS[accent],
  } as CSSProperties;
}

/** Decorative. `path` is in a 24×24 viewport. */
export function Icon({ path, size = 20 }: { path: string; size?: number }): ReactNode {
  return (
    <svg aria-hidden className="icon" width={size} height={size} viewBox="0 0 24 24">
      <path d={path} fill="currentColor" />
    </svg>
  );
}

export function IconBadge({
  path,
  tone = 'primary',
  children,
}: {
  path: string;
  tone?: Tone;
  children?: ReactNode;
}): ReactNode {
  return (
    <span className="icon-badge" style={getToneStyle(tone)}>
      <Icon path={path} size={22} />
      {children}
    </span>
  );
}

export function DrawingView({ drawing, width }: { drawing: Drawing; width: number }): ReactNode {
  return (
    <svg aria-hidden className="drawing" width={width} viewBox={`0 0 ${drawing.width} ${drawing.height}`}>
      {drawing.shapes.map((shape, index) => (
        <path key={index} {...getPathAttributes(shape, CSS_COLORS)} />
      ))}
    </svg>
  );
}
