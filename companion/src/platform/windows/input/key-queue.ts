import { MAX_TEXT_LENGTH } from '@pc-mouse-control/protocol/limits';
import { createKeyRecord, createTextRecords, type InputRecord } from './input-records';

/** Even, so that a batch never ends between a character's press and its release. */
export const BATCH_RECORD_COUNT = 64;
/** Lets the focused application empty its input queue, which drops events once it is full. */
export const BATCH_INTERVAL_MS = 10;
/** Notepad on Windows 11 types the wrong characters when Unicode packets follow each other more closely. */
export const CHARACTER_INTERVAL_MS = 20;
/** Longer text would take too long at `CHARACTER_INTERVAL_MS`. */
const MAX_PACED_TEXT_LENGTH = 200;
const CHARACTER_RECORD_COUNT = 2;
const MAX_QUEUED_BATCH_COUNT = (2 * MAX_TEXT_LENGTH) / BATCH_RECORD_COUNT;

interface Batch {
  records: InputRecord[];
  isKeyRelease: boolean;
  /** The wait before the next batch. */
  delayMs: number;
}

/**
 * Sends keys and text in the order of the calls. `SendInput` waits for every low-level hook on each record, so long
 * text is sent in batches, between which the event loop runs.
 */
export class KeyQueue {
  private readonly batches: Batch[] = [];
  private timer: NodeJS.Timeout | undefined;

  constructor(private readonly sendRecords: (records: InputRecord[]) => void) {}

  addKey(virtualKey: number, scanCode: number, isDown: boolean): void {
    this.batches.push({ records: [createKeyRecord(virtualKey, scanCode, isDown)], isKeyRelease: !isDown, delayMs: 0 });
    if (this.timer === undefined) this.sendBatches();
  }

  /** Drops `text` while more than the longest text is queued. */
  addText(text: string): void {
    if (this.batches.length > MAX_QUEUED_BATCH_COUNT) return;
    const records = createTextRecords(text);
    const isPaced = text.length <= MAX_PACED_TEXT_LENGTH;
    const recordCount = isPaced ? CHARACTER_RECORD_COUNT : BATCH_RECORD_COUNT;
    const delayMs = isPaced ? CHARACTER_INTERVAL_MS : BATCH_INTERVAL_MS;
    for (let index = 0; index < records.length; index += recordCount) {
      this.batches.push({ records: records.slice(index, index + recordCount), isKeyRelease: false, delayMs });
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
    let delayMs = 0;
    while (delayMs === 0 && records.length < BATCH_RECORD_COUNT && this.batches.length > 0) {
      const batch = this.batches.shift()!;
      records.push(...batch.records);
      delayMs = batch.delayMs;
    }
    this.sendRecords(records);
    this.timer = this.batches.length > 0 ? setTimeout(() => this.sendBatches(), delayMs) : undefined;
  }
}
