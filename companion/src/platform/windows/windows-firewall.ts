import { execFile } from 'node:child_process';
import { realpath } from 'node:fs/promises';
import { promisify } from 'node:util';
import type { Firewall } from '../shell';
import { findFirewallProblems, FIREWALL_STATE_SCRIPT, firewallStateSchema } from './firewall-state';
import { getSystemProgramPath, launchProgram } from './system-programs';
import type { UiThread } from './ui/ui-thread';

const QUERY_TIMEOUT_MS = 30_000;
const ALLOWED_APPS_ARGUMENTS = ['/name', 'Microsoft.WindowsFirewall', '/page', 'pageConfigureApps'];

export function createWindowsFirewall(uiThread: UiThread): Firewall {
  return {
    async findProblems() {
      // Version managers link node.exe, and the firewall's prompt records the link's target.
      const programPaths = [process.execPath, await realpath(process.execPath)];
      const query = promisify(execFile)(
        getSystemProgramPath('System32\\WindowsPowerShell\\v1.0\\powershell.exe'),
        ['-NoProfile', '-NonInteractive', '-Command', FIREWALL_STATE_SCRIPT],
        {
          // The module path of PowerShell 7, when inherited, breaks Windows PowerShell's own modules.
          env: { ...process.env, PSModulePath: undefined, PROGRAM_PATHS: programPaths.join('|') },
          timeout: QUERY_TIMEOUT_MS,
          windowsHide: true,
        },
      );
      query.child.stdin?.end();
      return findFirewallProblems(firewallStateSchema.parse(JSON.parse((await query).stdout)));
    },
    async openSettings(problem) {
      if (problem === 'publicProfile') await uiThread.call('openUri', 'ms-settings:network-status');
      else await launchProgram(getSystemProgramPath('System32\\control.exe'), ALLOWED_APPS_ARGUMENTS);
    },
  };
}
