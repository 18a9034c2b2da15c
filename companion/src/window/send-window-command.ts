import { once } from 'node:events';
import http, { type IncomingMessage } from 'node:http';
import { json as readJson } from 'node:stream/consumers';
import { COMMAND_PATH, type CommandResult, type WindowCommand } from './window-api';

/** Runs `command` in the companion at `windowUrl`, from another process. Rejects when no companion answers. */
export async function sendWindowCommand(
  windowUrl: string,
  command: WindowCommand,
  signal?: AbortSignal,
): Promise<CommandResult> {
  const url = new URL(COMMAND_PATH, windowUrl);
  // Not `fetch`, whose HTTP client would stay in the companion's memory for the rest of its run.
  const request = http.request(url, { method: 'POST', headers: { Origin: url.origin }, agent: false, signal });
  const [response] = (await once(request.end(JSON.stringify(command)), 'response')) as [IncomingMessage];
  // From here on, an abort or reset surfaces through `response`.
  request.on('error', (error) => response.destroy(error));
  if (response.statusCode === 200) return (await readJson(response)) as CommandResult;
  response.destroy();
  throw new Error(`${COMMAND_PATH} returned status ${response.statusCode}`);
}
