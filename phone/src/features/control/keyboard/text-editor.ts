import type { EditCommand } from './key-command';

/** The focused text field, through one of Android's two paths. An instance serves one command. */
export interface TextEditor {
  readonly isPassword: boolean;
  /** Resolves to `null` when the editor does not report its selection. */
  getSelectedText(): Promise<string | null>;
  applyCommand(command: EditCommand): Promise<void>;
}
