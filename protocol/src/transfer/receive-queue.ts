import { MAX_FILE_CHUNK_BYTES, MAX_QUEUE_BYTES } from '../limits';
import type { MessageSocket } from '../transport';
import { ignoreError } from './transfer';

/** Charged for each task, so that empty messages also fill the queue. */
const TASK_OVERHEAD_BYTES = 1024;
const PAUSE_THRESHOLD_BYTES = MAX_QUEUE_BYTES - 2 * MAX_FILE_CHUNK_BYTES;
const RESUME_THRESHOLD_BYTES = MAX_QUEUE_BYTES / 2;

/** Runs tasks one at a time, and pauses the sockets that feed it while it is full. */
export class ReceiveQueue {
  private lastTask = Promise.resolve();
  private queuedByteCount = 0;
  private readonly pausedSockets = new Set<MessageSocket>();

  runTask(task: () => Promise<void>): Promise<void> {
    const result = this.lastTask.then(task);
    this.lastTask = result.catch(ignoreError);
    return result;
  }

  /** Queues the handling of a message from `socket` that holds `byteCount` bytes. */
  enqueueMessage(socket: MessageSocket, byteCount: number, task: () => Promise<void>): void {
    this.queuedByteCount += byteCount + TASK_OVERHEAD_BYTES;
    if (this.queuedByteCount > PAUSE_THRESHOLD_BYTES && !this.pausedSockets.has(socket)) {
      this.pausedSockets.add(socket);
      socket.pauseReads();
    }
    void this.runTask(task).finally(() => {
      this.queuedByteCount -= byteCount + TASK_OVERHEAD_BYTES;
      if (this.queuedByteCount > RESUME_THRESHOLD_BYTES) return;
      for (const pausedSocket of this.pausedSockets) pausedSocket.resumeReads();
      this.pausedSockets.clear();
    });
  }
}
