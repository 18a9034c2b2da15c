import { EDGE_LABELS } from '@pc-mouse-control/presentation/connection-text';
import { EDGES, type Edge } from '@pc-mouse-control/protocol/geometry';
import { useId, type ComponentProps, type ReactNode } from 'react';

interface TextFieldProps extends ComponentProps<'input'> {
  label: string;
  error?: string | null;
  hint?: string;
}

export function TextField({ label, error, hint, ...props }: TextFieldProps): ReactNode {
  const id = useId();
  return (
    <div className="field">
      <label htmlFor={id}>{label}</label>
      <input
        id={id}
        autoComplete="off"
        spellCheck={false}
        aria-invalid={Boolean(error)}
        aria-describedby={`${id}-note`}
        {...props}
      />
      <p id={`${id}-note`} aria-live="polite" className={error ? 'error' : 'secondary'}>
        {error ?? hint}
      </p>
    </div>
  );
}

export function EdgeField({
  label,
  edge,
  onChange,
}: {
  label: string;
  edge: Edge;
  onChange(edge: Edge): void;
}): ReactNode {
  const name = useId();
  return (
    <fieldset className="field">
      <legend>{label}</legend>
      <div className="segments">
        {EDGES.map((choice) => (
          <label key={choice}>
            <input type="radio" name={name} checked={choice === edge} onChange={() => onChange(choice)} />
            {EDGE_LABELS[choice]}
          </label>
        ))}
      </div>
    </fieldset>
  );
}
