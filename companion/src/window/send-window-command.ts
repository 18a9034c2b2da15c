import { COMMAND_PATH, type CommandResult, type WindowCommand } from './window-api';

/** Runs `command` in the companion at `windowUrl`, from another process. Rejects when no companion answers. */
export async function sendWindowCommand(
  windowUrl: string,
  command: WindowCommand,
  signal?: AbortSignal,
): Promise<CommandResult> {
  const url = new URL(COMMAND_PATH, windowUrl);
  const body = JSON.stringify(command);
  const response = await fetch(url, {
    method: 'POST',
    headers: { Origin: url.origin },
    body,
    signal,
    redirect: 'error',
  });
  if (!response.ok) throw new Error(`${COMMAND_PATH} returned status ${response.status}`);
  return (await response.json()) as CommandResult;
}
