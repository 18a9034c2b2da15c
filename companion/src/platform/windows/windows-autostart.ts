import path from 'node:path';
import type { Autostart } from '../shell';
import {
  deleteRegistryValue,
  HKEY_CURRENT_USER,
  readRegistryBytes,
  readRegistryString,
  writeRegistryString,
} from './registry';
import { getSystemProgramPath } from './system-programs';

const MAX_RUN_COMMAND_LENGTH = 260;
const RUN_VALUE = {
  root: HKEY_CURRENT_USER,
  key: 'Software\\Microsoft\\Windows\\CurrentVersion\\Run',
  name: 'Pc Mouse Control',
};
/** The switch of Task Manager and of the Startup apps page. An odd first byte means off. */
const APPROVAL_VALUE = {
  ...RUN_VALUE,
  key: 'Software\\Microsoft\\Windows\\CurrentVersion\\Explorer\\StartupApproved\\Run',
};

export function createWindowsAutostart(bundleDirectory: string): Autostart {
  // node.exe is a console program. A headless console host gives it a console that has no window.
  const consoleHostPath = getSystemProgramPath('System32\\conhost.exe');
  const mainPath = path.join(bundleDirectory, 'main.mjs');
  const command = `"${consoleHostPath}" --headless "${process.execPath}" "${mainPath}" --no-open`;
  return {
    async isEnabled() {
      const isSwitchedOff = (readRegistryBytes(APPROVAL_VALUE)?.[0] ?? 0) % 2 === 1;
      return readRegistryString(RUN_VALUE) === command && !isSwitchedOff;
    },
    async setEnabled(isEnabled) {
      if (isEnabled && command.length > MAX_RUN_COMMAND_LENGTH) {
        throw new RangeError(`the Run command's length ${command.length} exceeds ${MAX_RUN_COMMAND_LENGTH}`);
      }
      if (isEnabled) writeRegistryString(RUN_VALUE, command);
      else deleteRegistryValue(RUN_VALUE);
      deleteRegistryValue(APPROVAL_VALUE);
    },
  };
}
