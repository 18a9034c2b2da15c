import { MAX_TEXT_LENGTH } from '@pc-mouse-control/protocol/limits';
import type { KeyMessage } from '@pc-mouse-control/protocol/messages/message';
import type { PhonePlatform } from '../../../platform/phone-platform';
import type { NoticeStore } from '../../notices/notice-store';
import { SerialQueue } from '../serial-queue';
import { InputConnectionEditor } from './input-connection-editor';
import { planKeyCommand, type EditCommand, type KeyCommand } from './key-command';
import { NodeEditingMemory, NodeEditor } from './node-editor';
import type { PcClipboard } from './pc-clipboard';
import type { TextEditor } from './text-editor';

const MAX_QUEUED_COMMANDS = 1_024;

type QueuedCommand = KeyCommand | { kind: 'pasteText'; text: string } | { kind: 'pastePcClipboard' | 'forgetField' };

export interface KeyboardControllerDependencies extends Pick<
  PhonePlatform,
  'accessibility' | 'inputConnection' | 'fieldEditor' | 'device'
> {
  pcClipboard: PcClipboard;
  notices: Pick<NoticeStore, 'showCode'>;
}

/** Applies keys and pastes strictly in order. Each press is complete, so no key is ever held on the phone. */
export class KeyboardController {
  private memory = new NodeEditingMemory();
  /** The key of the last Back or Home, until its release: its repeats are ignored. */
  private heldActionCode: string | null = null;
  private readonly queue: SerialQueue<QueuedCommand>;

  constructor(private readonly dependencies: KeyboardControllerDependencies) {
    this.queue = new SerialQueue(
      MAX_QUEUED_COMMANDS,
      (command) => this.runCommand(command),
      () => dependencies.notices.showCode('inputFailed'),
    );
  }

  handleKey(message: KeyMessage): void {
    if (message.code === this.heldActionCode && message.down !== undefined) {
      if (!message.down) this.heldActionCode = null;
      return;
    }
    const command = message.down === false ? null : planKeyCommand(message);
    if (command === null) return;
    if (command.kind === 'globalAction' && message.down) this.heldActionCode = message.code;

    const { lastItem } = this.queue;
    if (command.kind === 'insert' && lastItem?.kind === 'insert' && lastItem.text.length < MAX_TEXT_LENGTH) {
      lastItem.text += command.text;
    } else if (command.kind === 'paste' && this.dependencies.pcClipboard.isAvailable) {
      this.pastePcClipboard();
    } else {
      this.queue.enqueue(command);
    }
  }

  performGlobalAction(action: 'back' | 'home'): void {
    this.queue.enqueue({ kind: 'globalAction', action });
  }

  pastePcClipboard(): void {
    this.queue.enqueue({ kind: 'pastePcClipboard' });
  }

  pasteText(text: string): void {
    this.queue.enqueue({ kind: 'pasteText', text });
  }

  /** Call when the focus may have moved. Drops the remembered password and undo steps after the queued commands. */
  forgetField(): void {
    if (this.queue.lastItem?.kind !== 'forgetField') this.queue.enqueue({ kind: 'forgetField' });
  }

  releaseInput(): void {
    this.heldActionCode = null;
    this.forgetField();
  }

  private async runCommand(command: QueuedCommand): Promise<void> {
    const { accessibility, pcClipboard } = this.dependencies;
    switch (command.kind) {
      case 'forgetField':
        this.memory = new NodeEditingMemory();
        return;
      case 'globalAction':
        this.memory = new NodeEditingMemory();
        return accessibility.performGlobalAction(command.action);
      case 'copy':
      case 'cut':
        return this.copySelection(command.kind);
      case 'pasteText':
        return this.writeAndPasteText(command.text);
      case 'pastePcClipboard': {
        const text = pcClipboard.isAvailable ? await pcClipboard.requestText() : null;
        return text === null ? undefined : this.writeAndPasteText(text);
      }
      default:
        return this.applyEditCommand(command);
    }
  }

  private async getFocusedEditor(): Promise<TextEditor | null> {
    const { accessibility, device, inputConnection, fieldEditor, notices } = this.dependencies;
    if (!accessibility.isRunning() || device.isLocked()) return null;
    const editorInfo = inputConnection.isSupported ? await inputConnection.getEditorInfo() : null;
    if (editorInfo !== null) return new InputConnectionEditor(inputConnection, editorInfo);
    const field = await fieldEditor.getFocusedField();
    return field && new NodeEditor(fieldEditor, field, this.memory, (code) => notices.showCode(code));
  }

  private async applyEditCommand(command: EditCommand): Promise<void> {
    const editor = await this.getFocusedEditor();
    if (command.kind === 'key' && command.key === 'Tab' && !(editor instanceof InputConnectionEditor)) {
      this.memory = new NodeEditingMemory();
      await this.dependencies.fieldEditor.moveFocus(command.hasShift ? 'backward' : 'forward');
    } else {
      await editor?.applyCommand(command);
    }
    // Enter submits a password or moves to the next field.
    if (command.kind === 'key' && command.key === 'Enter') this.memory.password = null;
  }

  private async writeAndPasteText(text: string): Promise<void> {
    await this.dependencies.device.setClipboardText(text);
    const editor = await this.getFocusedEditor();
    if (editor === null) this.dependencies.notices.showCode('copiedFromPc');
    else await editor.applyCommand({ kind: 'paste' });
  }

  private async copySelection(kind: 'copy' | 'cut'): Promise<void> {
    const { device, fieldEditor, pcClipboard, notices } = this.dependencies;
    const editor = await this.getFocusedEditor();
    if (editor?.isPassword) return;
    const editorText = await editor?.getSelectedText();
    const text = editorText || (await fieldEditor.getSelectedText());
    if (!text) return notices.showCode('nothingToCopy');
    pcClipboard.sendText(text);
    if (editor !== null && editorText !== '') await editor.applyCommand({ kind });
    else await device.setClipboardText(text);
  }
}
