import { MAX_TEXT_LENGTH } from '@pc-mouse-control/protocol/limits';
import type { Clipboard, ClipboardContent } from '../desktop';
import { CURRENT_TIME, EventMask, EventType, NONE } from './xcb/constants';
import type { EventLoopConnection } from './xcb/event-loop-connection';
import { createWindow, readProperty, sendEvent, writeProperty, type Property } from './xcb/windows';

/** A UTF-16 unit takes at most three bytes of UTF-8. */
const MAX_TEXT_BYTES = 3 * MAX_TEXT_LENGTH;
const READ_TIMEOUT_MS = 2_000;
const TRANSFER_PROPERTY = 'PC_MOUSE_CONTROL_CLIPBOARD';
const PROPERTY_NEW_VALUE = 0;
const UTF8_TARGETS = ['UTF8_STRING', 'text/plain;charset=utf-8'];

// Values from xfixeswire.h.
const XfixesRequest = { queryVersion: 0, selectSelectionInput: 2 } as const;
const SET_SELECTION_OWNER_MASK = 1;

function decodeText(chunks: Buffer[]): ClipboardContent {
  const text = Buffer.concat(chunks).toString().replaceAll('\r\n', '\n');
  if (text.length > MAX_TEXT_LENGTH) return { kind: 'tooLarge' };
  return text === '' ? { kind: 'empty' } : { kind: 'text', text };
}

/** One conversion of the selection, whole or incremental (ICCCM section 2). It never waits for the owner. */
class SelectionRead {
  private readonly window: number;
  private readonly chunks: Buffer[] = [];
  private byteCount = 0;
  private isIncremental = false;
  private readonly timer: NodeJS.Timeout;
  private readonly unsubscribe: () => void;

  constructor(
    private readonly connection: EventLoopConnection,
    private readonly resolve: (content: ClipboardContent) => void,
  ) {
    // With its own window, a read cannot receive the late answer to an earlier one.
    this.window = createWindow(connection, { eventMask: EventMask.propertyChange });
    this.timer = setTimeout(() => this.finish({ kind: 'empty' }), READ_TIMEOUT_MS).unref();
    this.unsubscribe = connection.events.on('event', (type, event) => this.handleEvent(type, event));
    const atoms = ['CLIPBOARD', 'UTF8_STRING', TRANSFER_PROPERTY].map((name) => connection.getAtom(name));
    connection.send(connection.xcb.convertSelection, this.window, ...atoms, CURRENT_TIME);
    connection.flush();
  }

  private handleEvent(type: number, event: Buffer): void {
    const isAnswer = type === EventType.selectionNotify && event.readUInt32LE(8) === this.window;
    const isNewValue =
      type === EventType.propertyNotify &&
      event.readUInt32LE(4) === this.window &&
      event.readUInt8(16) === PROPERTY_NEW_VALUE;
    if (!isAnswer && !(isNewValue && this.isIncremental)) return;
    // Deleting the property asks an incremental owner for its next chunk.
    const options = { maxByteCount: MAX_TEXT_BYTES, shouldDelete: true };
    this.handleProperty(readProperty(this.connection, this.window, TRANSFER_PROPERTY, options));
  }

  private handleProperty(property: Property | null): void {
    if (property?.type === this.connection.getAtom('INCR')) {
      this.isIncremental = true;
      return;
    }
    // Some owners answer every target with the one format that they hold.
    if (property?.type !== this.connection.getAtom('UTF8_STRING')) return this.finish({ kind: 'empty' });
    this.chunks.push(property.value);
    this.byteCount += property.value.length;
    if (property.isTruncated || this.byteCount > MAX_TEXT_BYTES) this.finish({ kind: 'tooLarge' });
    else if (!this.isIncremental || property.value.length === 0) this.finish(decodeText(this.chunks));
  }

  private finish(content: ClipboardContent): void {
    clearTimeout(this.timer);
    this.unsubscribe();
    this.connection.send(this.connection.xcb.destroyWindow, this.window);
    this.connection.flush();
    this.resolve(content);
  }
}

/** The CLIPBOARD selection. Written text is served from memory until another program takes the selection. */
export class X11Clipboard implements Clipboard {
  private readonly ownerWindow: number;
  private ownedText = '';
  private changeCount = 0;

  constructor(private readonly connection: EventLoopConnection) {
    this.ownerWindow = createWindow(connection);
    const xfixes = connection.requireExtension('XFIXES');
    connection.queryExtensionRequest(xfixes, XfixesRequest.queryVersion, [1, 0]);
    connection.sendExtensionRequest(xfixes, XfixesRequest.selectSelectionInput, [
      this.ownerWindow,
      connection.getAtom('CLIPBOARD'),
      SET_SELECTION_OWNER_MASK,
    ]);
    connection.flush();
    connection.events.on('event', (type, event) => {
      if (type === EventType.selectionRequest) this.answerRequest(event);
      else if (type === EventType.selectionClear && !this.isOwner()) this.ownedText = '';
      else if (type === xfixes.firstEvent && event.readUInt32LE(8) !== this.ownerWindow) this.changeCount += 1;
    });
  }

  getChangeCount(): number {
    return this.changeCount;
  }

  readText(): Promise<ClipboardContent> {
    return new Promise((resolve) => new SelectionRead(this.connection, resolve));
  }

  writeText(text: string): Promise<void> {
    const { connection } = this;
    this.ownedText = text;
    connection.send(connection.xcb.setSelectionOwner, this.ownerWindow, connection.getAtom('CLIPBOARD'), CURRENT_TIME);
    return this.isOwner() ? Promise.resolve() : Promise.reject(new Error('the CLIPBOARD selection was not acquired'));
  }

  private isOwner(): boolean {
    const { connection } = this;
    const reply = connection.query(connection.xcb.getSelectionOwner, connection.getAtom('CLIPBOARD'));
    return reply?.readUInt32LE(8) === this.ownerWindow;
  }

  private answerRequest(event: Buffer): void {
    const time = event.readUInt32LE(4);
    const requestor = event.readUInt32LE(12);
    const selection = event.readUInt32LE(16);
    const target = event.readUInt32LE(20);
    // A requestor that names no property expects the answer in the one that is named like the target.
    const property = event.readUInt32LE(24) || target;

    const answer = this.convertText(target);
    if (answer !== null) writeProperty(this.connection, requestor, property, answer.typeName, answer.value);
    const fields = [time, requestor, selection, target, answer === null ? NONE : property];
    sendEvent(this.connection, requestor, 0, EventType.selectionNotify, fields);
    this.connection.flush();
  }

  private convertText(target: number): { typeName: string; value: Buffer | number[] } | null {
    const { connection, ownedText } = this;
    const targetNames = ['TARGETS', ...UTF8_TARGETS, 'STRING'];
    const targetName = targetNames.find((name) => connection.getAtom(name) === target);
    switch (targetName) {
      case undefined:
        return null;
      case 'TARGETS':
        return { typeName: 'ATOM', value: targetNames.map((name) => connection.getAtom(name)) };
      case 'STRING':
        return { typeName: targetName, value: Buffer.from(ownedText.replace(/[\u0100-\u{10ffff}]/gu, '?'), 'latin1') };
      default:
        return { typeName: targetName, value: Buffer.from(ownedText) };
    }
  }
}
