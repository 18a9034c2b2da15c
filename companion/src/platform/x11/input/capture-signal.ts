import { EventMask, EventType } from '../xcb/constants';
import { createWindow, selectEvents, sendEvent } from '../xcb/windows';
import type { XConnection } from '../xcb/x-connection';

/**
 * The main thread signals the capture thread through the X server, which delivers a signal in order with the input
 * that the main thread injects. That order is the only way to tell our XTest events from those of other programs.
 */
export const CaptureSignal = { wake: 0, injectionStart: 1, injectionEnd: 2 } as const;

export interface X11CaptureData {
  displayName: string;
  locale: string;
  signalWindow: number;
}

export class CaptureSignalSender {
  readonly window: number;

  constructor(private readonly connection: XConnection) {
    this.window = createWindow(connection);
  }

  wakeCaptureThread(): void {
    this.sendSignal(CaptureSignal.wake);
    this.connection.flush();
  }

  /** The capture thread ignores the XTest events that `injectInput` makes. */
  runInjection(injectInput: () => void): void {
    this.sendSignal(CaptureSignal.injectionStart);
    try {
      injectInput();
    } finally {
      this.sendSignal(CaptureSignal.injectionEnd);
      this.connection.flush();
    }
  }

  private sendSignal(signal: number): void {
    sendEvent(this.connection, this.window, EventMask.structureNotify, EventType.clientMessage, [this.window, signal]);
  }
}

export function subscribeToSignals(connection: XConnection, signalWindow: number): void {
  selectEvents(connection, signalWindow, EventMask.structureNotify);
}

/** `event` is a ClientMessage. The signal takes the place of its type atom. */
export function readSignal(event: Buffer): number {
  return event.readUInt32LE(8);
}
