import { connectToMainThread, getPlatformData } from '../../capture/main-thread-link';
import { enablePerMonitorDpiAwareness } from '../dpi-awareness';
import { createMessageBuffer, DispatchMessageW } from '../native-window';
import { kernel32, user32 } from '../win32';
import { HookCapture } from './hook-capture';

const THREAD_PRIORITY_TIME_CRITICAL = 15;
const INFINITE = 0xffffffff;
const QS_ALLINPUT = 0x1cff;
const MWMO_INPUTAVAILABLE = 0x4;
const PM_REMOVE = 0x1;

const GetCurrentThread = kernel32.func('HANDLE __stdcall GetCurrentThread()');
const GetCurrentThreadId = kernel32.func('DWORD __stdcall GetCurrentThreadId()');
const SetThreadPriority = kernel32.func('BOOL __stdcall SetThreadPriority(HANDLE, int)');
const MsgWaitForMultipleObjectsEx = user32.func(
  'DWORD __stdcall MsgWaitForMultipleObjectsEx(DWORD, const HANDLE *, DWORD, DWORD, DWORD)',
);
const PeekMessageW = user32.func('BOOL __stdcall PeekMessageW(_Out_ MSG *, HWND, UINT, UINT, UINT)');

enablePerMonitorDpiAwareness();
// All of the PC's input waits for this thread.
SetThreadPriority(GetCurrentThread(), THREAD_PRIORITY_TIME_CRITICAL);

const capture = new HookCapture(connectToMainThread(), getPlatformData() as number);
const { stateMachine } = capture;
const message = createMessageBuffer();
try {
  stateMachine.reportReady(GetCurrentThreadId());
  while (!stateMachine.isClosed) {
    MsgWaitForMultipleObjectsEx(0, null, stateMachine.getTimeoutMs() ?? INFINITE, QS_ALLINPUT, MWMO_INPUTAVAILABLE);
    // Windows calls the hooks from inside `PeekMessageW`.
    while (PeekMessageW(message, null, 0, 0, PM_REMOVE)) DispatchMessageW(message);
    stateMachine.update();
  }
} finally {
  capture.close();
}
