import { useState, type FormEvent, type ReactNode } from 'react';
import type { Settings } from '../../src/features/settings/settings';
import { Button } from '../components/button';
import { TextField } from '../components/fields';
import { useCompanion } from '../context';
import { describeCommandFailure } from '../problem-text';

interface RowProps {
  title: string;
  description: string;
}

function RowText({ title, description }: RowProps): ReactNode {
  return (
    <span className="grow">
      <strong>{title}</strong>
      <span className="secondary">{description}</span>
    </span>
  );
}

export function SwitchRow({
  isOn,
  onChange,
  ...text
}: RowProps & { isOn: boolean; onChange(isOn: boolean): void }): ReactNode {
  return (
    <label className="setting">
      <RowText {...text} />
      <input type="checkbox" role="switch" checked={isOn} onChange={(event) => onChange(event.target.checked)} />
    </label>
  );
}

interface SliderRowProps extends RowProps {
  name: 'pushThroughPx' | 'cursorSpeed';
  range: { min: number; max: number; step: number };
  formatValue(value: number): string;
}

/** Saves when the slider is released. */
export function SliderRow({ name, range, formatValue, ...text }: SliderRowProps): ReactNode {
  const { state, runCommand } = useCompanion();
  const [value, setValue] = useState(state.settings[name]);
  const saveValue = (): void => {
    if (value !== state.settings[name]) void runCommand({ type: 'updateSettings', changes: { [name]: value } });
  };
  return (
    <label className="setting">
      <RowText {...text} />
      <input
        type="range"
        {...range}
        value={value}
        onChange={(event) => setValue(event.target.valueAsNumber)}
        onPointerUp={saveValue}
        onKeyUp={saveValue}
        onBlur={saveValue}
      />
      <span className="slider-value">{formatValue(value)}</span>
    </label>
  );
}

interface TextRowProps {
  name: keyof Pick<Settings, 'pcName' | 'receiveDirectory'>;
  label: string;
  hint: string;
  /** The value in effect, also when the setting is empty. */
  currentText: string;
  maxLength?: number;
  isDisabled?: boolean;
}

/** Saves on Enter and when the focus leaves. An empty field restores the default. */
export function TextRow({ name, label, hint, currentText, maxLength, isDisabled }: TextRowProps): ReactNode {
  const { connection, showMessage } = useCompanion();
  const [draft, setDraft] = useState<string | null>(null);
  const [error, setError] = useState<string | null>(null);
  const saveDraft = async (event: FormEvent): Promise<void> => {
    event.preventDefault();
    if (draft === null) return;
    // Explorer's "Copy as path" adds quotes.
    const text = draft.trim().replace(/^"(.*)"$/, '$1');
    const result = await connection.sendCommand({ type: 'updateSettings', changes: { [name]: text || null } });
    setError(result.isSuccess ? null : describeCommandFailure(result));
    if (!result.isSuccess) return;
    setDraft(null);
    showMessage(`${label} saved`);
  };
  return (
    <form className="setting text-setting" onSubmit={saveDraft}>
      <TextField
        label={label}
        hint={hint}
        error={error}
        value={draft ?? currentText}
        maxLength={maxLength}
        disabled={isDisabled}
        onChange={(event) => setDraft(event.target.value)}
        onBlur={saveDraft}
      />
      {draft !== null && (
        <Button type="submit" variant="tonal">
          Save
        </Button>
      )}
    </form>
  );
}
