import { connectToMainThread, getPlatformData } from '../../capture/main-thread-link';
import { XConnection } from '../xcb/x-connection';
import { CaptureLoop } from './capture-loop';
import type { X11CaptureData } from './capture-signal';

const captureData = getPlatformData() as X11CaptureData;
const connection = new XConnection(captureData.displayName);
try {
  new CaptureLoop(connection, connectToMainThread(), captureData).run();
} finally {
  // The connection belongs to the process, so its grabs would outlive this thread.
  connection.close();
}
