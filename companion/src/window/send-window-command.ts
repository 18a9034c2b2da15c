import { once } from 'node:events';
import http, { type IncomingMessage } from 'node:http';
import { json as readJson } from 'node:stream/consumers';
import { COMMAND_PATH, LAUNCH_URL_PATH, type CommandResult, type WindowCommand } from './window-api';

async function postJson(windowUrl: string, route: string, body: unknown, signal?: AbortSignal): Promise<unknown> {
  const url = new URL(route, windowUrl);
  // Not `fetch`, whose HTTP client would stay in the companion's memory for the rest of its run.
  const request = http.request(url, { method: 'POST', headers: { Origin: url.origin }, agent: false, signal });
  const [response] = (await once(request.end(JSON.stringify(body)), 'response')) as [IncomingMessage];
  // From here on, an abort or reset surfaces through `response`.
  request.on('error', (error) => response.destroy(error));
  if (response.statusCode === 200) return readJson(response);
  response.destroy();
  throw new Error(`${route} returned status ${response.statusCode}`);
}

/** Runs `command` in the companion at `windowUrl`, from another process. Rejects when no companion answers. */
export function sendWindowCommand(
  windowUrl: string,
  command: WindowCommand,
  signal?: AbortSignal,
): Promise<CommandResult> {
  return postJson(windowUrl, COMMAND_PATH, command, signal) as Promise<CommandResult>;
}

/** Returns a single-use URL for a browser's command line, which other local users can read. */
export function requestLaunchUrl(windowUrl: string): Promise<string> {
  return postJson(windowUrl, LAUNCH_URL_PATH, null) as Promise<string>;
}
