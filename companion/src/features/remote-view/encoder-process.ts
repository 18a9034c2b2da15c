import { createNanoEvents, type Emitter } from 'nanoevents';
import { fork } from 'node:child_process';
import type { EncoderCommand, EncoderReport } from './encoder-messages';

/** The bundle of `screen-encoder.process.ts`, which captures the real desktop. */
export const SCREEN_ENCODER_FILE_NAME = 'screen-encoder.process.mjs';

export interface EncoderProcessEvents {
  report(report: EncoderReport): void;
  /** The process ended, or could not start. */
  exit(): void;
}

export interface EncoderProcess {
  readonly events: Emitter<EncoderProcessEvents>;
  sendCommand(command: EncoderCommand): void;
  /** Ends the process. No event follows. */
  kill(): void;
}

/** `scriptPath` is a bundled program that calls `runEncoder`. */
export function startEncoderProcess(scriptPath: string): EncoderProcess {
  const events = createNanoEvents<EncoderProcessEvents>();
  const options = { serialization: 'advanced', windowsHide: true } as const;
  const child = fork(scriptPath, { ...options, execArgv: [], stdio: ['ignore', 'ignore', 'inherit', 'ipc'] });
  let isRunning = true;

  function killProcess(): void {
    isRunning = false;
    child.kill('SIGKILL');
  }

  function handleExit(): void {
    if (!isRunning) return;
    killProcess();
    events.emit('exit');
  }

  child.on('message', (report: EncoderReport) => {
    if (isRunning) events.emit('report', report);
  });
  child.on('error', handleExit);
  child.on('exit', handleExit);
  return { events, sendCommand: (command) => void child.send(command), kill: killProcess };
}
