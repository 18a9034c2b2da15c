/** Processes items one at a time, in order. The first item starts synchronously. */
export class SerialQueue<Item> {
  private readonly waitingItems: Item[] = [];
  private isProcessing = false;

  constructor(
    private readonly maxLength: number,
    private readonly processItem: (item: Item) => Promise<void>,
    /** Called when `processItem` rejects; the queue continues. */
    private readonly onError: () => void,
  ) {}

  /** The items that have not started. */
  get length(): number {
    return this.waitingItems.length;
  }

  /** The newest item that has not started, which the caller may still change. */
  get lastItem(): Item | undefined {
    return this.waitingItems.at(-1);
  }

  /** Drops `item` when `maxLength` items are waiting. */
  enqueue(item: Item): void {
    if (this.length >= this.maxLength) return;
    this.waitingItems.push(item);
    if (!this.isProcessing) void this.processItems();
  }

  clear(): void {
    this.waitingItems.length = 0;
  }

  private async processItems(): Promise<void> {
    this.isProcessing = true;
    let item: Item | undefined;
    while ((item = this.waitingItems.shift()) !== undefined) await this.processItem(item).catch(this.onError);
    this.isProcessing = false;
  }
}
