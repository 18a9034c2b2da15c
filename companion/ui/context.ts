import { createContext, useContext } from 'react';
import type { WindowCommand, WindowState } from '../src/window/window-api';
import type { CompanionConnection } from './connection/companion-connection';

export interface WindowContextValue {
  state: WindowState;
  connection: CompanionConnection;
  /** Sends `command`, shows the reason if it fails, and resolves to whether it succeeded. */
  runCommand(command: WindowCommand): Promise<boolean>;
  showMessage(text: string): void;
}

export const WindowContext = createContext<WindowContextValue | null>(null);

export function useCompanion(): WindowContextValue {
  const value = useContext(WindowContext);
  if (value === null) throw new Error('WindowContext has no provider above this component');
  return value;
}
