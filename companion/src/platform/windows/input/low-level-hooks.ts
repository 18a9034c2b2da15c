import koffi from 'koffi';
import type { Disposition } from '../../capture/capture-state-machine';
import { createWin32Error, GetModuleHandleW, user32, type Handle, type IntPtr } from '../win32';
import type { KeyboardHookEvent } from './keyboard-decoder';
import type { MouseHookEvent } from './mouse-decoder';

const WH_KEYBOARD_LL = 13;
const WH_MOUSE_LL = 14;
const HC_ACTION = 0;

const MSLLHOOKSTRUCT = koffi.struct('MSLLHOOKSTRUCT', {
  pt: 'POINT',
  mouseData: 'DWORD',
  flags: 'DWORD',
  time: 'DWORD',
  dwExtraInfo: 'uintptr_t',
});
const KBDLLHOOKSTRUCT = koffi.struct('KBDLLHOOKSTRUCT', {
  vkCode: 'DWORD',
  scanCode: 'DWORD',
  flags: 'DWORD',
  time: 'DWORD',
  dwExtraInfo: 'uintptr_t',
});
koffi.proto('LRESULT __stdcall HookProc(int, WPARAM, void *)');

const SetWindowsHookExW = user32.func('HANDLE __stdcall SetWindowsHookExW(int, HookProc *, HANDLE, DWORD)');
const UnhookWindowsHookEx = user32.func('BOOL __stdcall UnhookWindowsHookEx(HANDLE)');
const CallNextHookEx = user32.func('LRESULT __stdcall CallNextHookEx(HANDLE, int, WPARAM, void *)');

type HookHandler<Event> = (message: number, event: Event & { dwExtraInfo: IntPtr }) => Disposition;

/** A system-wide hook. Windows calls it on the installing thread, while that thread retrieves messages. */
export class LowLevelHook<Event> {
  private handle: Handle = null;
  private readonly procedure: bigint;

  constructor(
    private readonly hookType: number,
    eventType: typeof MSLLHOOKSTRUCT,
    handleEvent: HookHandler<Event>,
  ) {
    this.procedure = koffi.register((code: number, message: number, event: Handle): IntPtr => {
      const isSuppressed = code === HC_ACTION && handleEvent(message, koffi.decode(event, eventType)) === 'suppress';
      return isSuppressed ? 1 : CallNextHookEx(null, code, message, event);
    }, 'HookProc *');
  }

  /** Installs the hook in place of its previous installation, which Windows may have removed. */
  install(): void {
    const handle: Handle = SetWindowsHookExW(this.hookType, this.procedure, GetModuleHandleW(null), 0);
    if (handle === null) throw createWin32Error('SetWindowsHookExW');
    this.uninstall();
    this.handle = handle;
  }

  uninstall(): void {
    if (this.handle !== null) UnhookWindowsHookEx(this.handle);
    this.handle = null;
  }
}

export function createMouseHook(handleEvent: HookHandler<MouseHookEvent>): LowLevelHook<MouseHookEvent> {
  return new LowLevelHook(WH_MOUSE_LL, MSLLHOOKSTRUCT, handleEvent);
}

export function createKeyboardHook(handleEvent: HookHandler<KeyboardHookEvent>): LowLevelHook<KeyboardHookEvent> {
  return new LowLevelHook(WH_KEYBOARD_LL, KBDLLHOOKSTRUCT, handleEvent);
}
