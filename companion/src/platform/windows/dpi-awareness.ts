import { user32 } from './win32';

const DPI_AWARENESS_CONTEXT_PER_MONITOR_AWARE_V2 = -4;

const SetProcessDpiAwarenessContext = user32.func('BOOL __stdcall SetProcessDpiAwarenessContext(intptr_t)');
const SetThreadDpiAwarenessContext = user32.func('intptr_t __stdcall SetThreadDpiAwarenessContext(intptr_t)');

/**
 * Makes every coordinate of the calling thread a physical pixel. Call it on each thread before it creates a window:
 * the process default can be set only once, and a compatibility setting on node.exe may have set it already.
 */
export function enablePerMonitorDpiAwareness(): void {
  SetProcessDpiAwarenessContext(DPI_AWARENESS_CONTEXT_PER_MONITOR_AWARE_V2);
  SetThreadDpiAwarenessContext(DPI_AWARENESS_CONTEXT_PER_MONITOR_AWARE_V2);
}
