/** The subscriptions and timers of a set of stores, which end together. */
export class Disposables {
  private readonly disposers: (() => void)[] = [];

  add(...disposers: (() => void)[]): void {
    this.disposers.push(...disposers);
  }

  /** Runs the disposers in reverse order of addition. */
  dispose(): void {
    for (const dispose of this.disposers.splice(0).reverse()) dispose();
  }
}
