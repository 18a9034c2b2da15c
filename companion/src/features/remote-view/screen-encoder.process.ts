import { runEncoder } from './encoder/run-encoder';

// Each source loads its desktop's libraries on import.
runEncoder(
  process.platform === 'win32'
    ? (await import('../../platform/windows/screen/windows-screen-source')).windowsScreenSource
    : (await import('../../platform/x11/screen/x11-screen-source')).x11ScreenSource,
);
