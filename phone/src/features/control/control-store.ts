import type { ClientSession } from '@pc-mouse-control/protocol/connection/client-session';
import { InputReceiver } from '@pc-mouse-control/protocol/input/input-receiver';
import { scheduleInterval, type CancelTimer } from '@pc-mouse-control/protocol/scheduler';
import { compareStructural, reaction } from 'mobx';
import type { Disposables } from '../../disposables';
import type { PhonePlatform } from '../../platform/phone-platform';
import type { NoticeStore } from '../notices/notice-store';
import type { SessionStore } from '../session/session-store';
import type { SettingsStore } from '../settings/settings-store';
import { KeyboardController } from './keyboard/keyboard-controller';
import { PcClipboard } from './keyboard/pc-clipboard';
import { PhoneInputSink, type InputOptions } from './phone-input-sink';

/** Android has no event for the lock screen appearing. */
const LOCK_POLL_INTERVAL_MS = 500;

export interface ControlStoreDependencies extends Pick<
  PhonePlatform,
  'accessibility' | 'inputConnection' | 'fieldEditor' | 'device' | 'scheduler'
> {
  clientSession: ClientSession;
  session: SessionStore;
  settings: SettingsStore;
  notices: NoticeStore;
  /** Reads observables only. */
  isViewing(): boolean;
  disposables: Disposables;
}

/** Applies the connected PC's mouse, keyboard and clipboard to this phone. */
export class ControlStore {
  private receiver: InputReceiver | null = null;
  private cancelLockPolling: CancelTimer | null = null;
  private readonly pcClipboard: PcClipboard;
  private readonly keyboard: KeyboardController;

  constructor(private readonly dependencies: ControlStoreDependencies) {
    const { clientSession, accessibility, device, scheduler, disposables } = dependencies;
    this.pcClipboard = new PcClipboard(dependencies);
    this.keyboard = new KeyboardController({ ...dependencies, pcClipboard: this.pcClipboard });
    const sink = new PhoneInputSink(
      { ...dependencies, keyboard: this.keyboard, onControlChange: (hasPointer) => this.setHasPointer(hasPointer) },
      this.getInputOptions(),
    );
    disposables.add(
      clientSession.events.on('linkOpen', (link) => (this.receiver = new InputReceiver(link, sink, scheduler))),
      clientSession.events.on('linkClose', () => {
        this.receiver = null;
        this.pcClipboard.cancelRequest();
      }),
      clientSession.events.on('message', (message) => {
        const pushedText = this.pcClipboard.handleMessage(message);
        if (pushedText !== null) this.keyboard.pasteText(pushedText);
      }),
      accessibility.events.on('runningChange', () => this.receiver?.checkAvailability()),
      device.events.on('displayChange', () => {
        sink.handleDisplayChange();
        this.receiver?.updateScreens();
      }),
      reaction(
        () => this.getInputOptions(),
        (options) => {
          sink.setOptions(options);
          this.receiver?.checkAvailability();
        },
        { equals: compareStructural },
      ),
    );
  }

  /** The "Paste PC clipboard" button. A notice or the pasted text is its result. */
  pastePcClipboard(): void {
    const { session, notices } = this.dependencies;
    if (this.pcClipboard.isAvailable) this.keyboard.pastePcClipboard();
    else if (session.isConnected) notices.showCode('clipboardUnsupported');
  }

  private getInputOptions(): InputOptions {
    const { session, settings, isViewing } = this.dependencies;
    const { defaultEdge, cursorSize, scrollSpeed } = settings.values;
    const { edge, cursorSpeed } = session.pc ?? { edge: defaultEdge, cursorSpeed: 1 };
    return { edge, cursorSpeed, cursorSize, scrollSpeed, isViewing: isViewing() };
  }

  private setHasPointer(hasPointer: boolean): void {
    const { session, scheduler } = this.dependencies;
    this.cancelLockPolling?.();
    this.cancelLockPolling = hasPointer
      ? scheduleInterval(scheduler, LOCK_POLL_INTERVAL_MS, () => this.receiver?.checkAvailability())
      : null;
    session.setHasPointer(hasPointer);
  }
}
