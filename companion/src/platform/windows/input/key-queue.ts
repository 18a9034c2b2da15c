import { MAX_TEXT_LENGTH } from '@pc-mouse-control/protocol/limits';
import { createKeyRecord, createTextRecords, type InputRecord } from './input-records';

/** Even, so that a batch never ends between a character's press and its release. */
export const BATCH_RECORD_COUNT = 64;
/** Lets the focused application empty its input queue, which drops events once it is full. */
export const BATCH_INTERVAL_MS = 10;
const MAX_QUEUED_BATCH_COUNT = (2 * MAX_TEXT_LENGTH) / BATCH_RECORD_COUNT;

/**
 * Sends keys and text in the order of the calls. `SendInput` waits for every low-level hook on each record, so long
 * text is sent in batches, between which the event loop runs.
 */
export class KeyQueue {
  private readonly batches: { records: InputRecord[]; isKeyRelease: boolean }[] = [];
  private timer: NodeJS.Timeout | undefined;

  constructor(private readonly sendRecords: (records: InputRecord[]) => void) {}

  addKey(virtualKey: number, scanCode: number, isDown: boolean): void {
    this.batches.push({ records: [createKeyRecord(virtualKey, scanCode, isDown)], isKeyRelease: !isDown });
    if (this.timer === undefined) this.sendBatches();
  }

  /** Drops `text` while more than the longest text is queued. */
  addText(text: string): void {
    if (this.batches.length > MAX_QUEUED_BATCH_COUNT) return;
    const records = createTextRecords(text);
    for (let index = 0; index < records.length; index += BATCH_RECORD_COUNT) {
      this.batches.push({ records: records.slice(index, index + BATCH_RECORD_COUNT), isKeyRelease: false });
    }
    if (this.timer === undefined) this.sendBatches();
  }

  /** Drops the queued text and presses, and sends the queued releases, whose keys may be held. */
  discardQueuedKeys(): void {
    clearTimeout(this.timer);
    this.timer = undefined;
    this.sendRecords(this.batches.splice(0).flatMap(({ records, isKeyRelease }) => (isKeyRelease ? records : [])));
  }

  private sendBatches(): void {
    const records: InputRecord[] = [];
    while (records.length < BATCH_RECORD_COUNT && this.batches.length > 0) {
      records.push(...this.batches.shift()!.records);
    }
    this.sendRecords(records);
    this.timer = this.batches.length > 0 ? setTimeout(() => this.sendBatches(), BATCH_INTERVAL_MS) : undefined;
  }
}
