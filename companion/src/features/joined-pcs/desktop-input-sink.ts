import type { MessageChannel } from '@pc-mouse-control/protocol/connection/message-channel';
import type { Edge, Point, Rectangle } from '@pc-mouse-control/protocol/geometry';
import type { InputSink } from '@pc-mouse-control/protocol/input/input-receiver';
import type { ControlUnavailableReason, MouseButton } from '@pc-mouse-control/protocol/messages/input';
import type { KeyMessage } from '@pc-mouse-control/protocol/messages/message';
import type { Desktop } from '../../platform/desktop';
import type { InputInjector } from '../../platform/input';
import { ClipboardClient, type ClipboardClientDependencies } from '../clipboard/clipboard-client';
import { InjectedInput } from '../input/injected-input';
import type { SharingState } from '../input/sharing-state';
import type { Settings } from '../settings/settings';

export interface DesktopInputSinkDependencies extends ClipboardClientDependencies {
  desktop: Desktop;
  injector: InputInjector;
  sharingState: SharingState;
  getSettings(): Settings;
}

/** This desktop as the target of a joined PC's mouse and keyboard. */
export class DesktopInputSink implements InputSink {
  private hasPointer = false;
  private readonly injectedInput: InjectedInput;
  private readonly clipboardClient: ClipboardClient;

  constructor(
    private readonly hostId: string,
    channel: MessageChannel,
    readonly getEdge: () => Edge,
    private readonly dependencies: DesktopInputSinkDependencies,
  ) {
    this.injectedInput = new InjectedInput(dependencies.injector);
    this.clipboardClient = new ClipboardClient(channel, dependencies, (key) => this.injectedInput.applyKey(key));
  }

  getUnavailableReason(): ControlUnavailableReason | null {
    const { desktop, sharingState } = this.dependencies;
    if (sharingState.isPaused || (!this.hasPointer && sharingState.pointerOwner.kind !== 'local')) return 'busy';
    return desktop.isScreenLocked() ? 'locked' : null;
  }

  getScreens(): Rectangle[] {
    return this.dependencies.desktop.getMonitors().map(({ bounds }) => bounds);
  }

  getCursorSpeed(): number {
    return this.dependencies.getSettings().cursorSpeed;
  }

  handleRefusal(): void {
    // The user is at the other PC, which shows the reason.
  }

  beginControl(position: Point): void {
    this.moveCursor(position);
    this.hasPointer = true;
    this.clipboardClient.beginControl();
    this.dependencies.sharingState.setPointerOwner({ kind: 'joinedPc', hostId: this.hostId });
  }

  endControl(): void {
    this.hasPointer = false;
    this.clipboardClient.endControl();
    this.injectedInput.releaseAll();
    this.dependencies.sharingState.setPointerOwner({ kind: 'local' });
  }

  moveCursor(position: Point): void {
    this.dependencies.injector.movePointer(position);
  }

  setButton(button: MouseButton, isDown: boolean): void {
    this.injectedInput.setButton(button, isDown);
  }

  scrollWheel(dx: number, dy: number): void {
    this.injectedInput.scrollWheel(dx, dy);
  }

  /** A PC takes input only while the other PC's pointer is on it. */
  handleKey(key: KeyMessage): void {
    if (this.hasPointer) this.clipboardClient.handleKey(key);
  }

  performAction(): void {
    // Back and Home exist on phones only.
  }
}
