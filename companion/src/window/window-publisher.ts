import type { Scheduler } from '@pc-mouse-control/protocol/scheduler';
import type { WebSocket } from 'ws';
import type { Services } from '../create-services';
import { subscribeToChanges } from '../subscribe-to-changes';
import type { WindowEvent } from './window-api';
import { createWindowState, type ListeningPorts } from './window-state';

/** A window that is this far behind is frozen. It is cut off, and gets everything again when it reconnects. */
const MAX_BUFFERED_BYTES = 32 * 1024 * 1024;

/** Pushes `WindowEvent`s to the open windows. With none open, it observes and computes nothing. */
export class WindowPublisher {
  private readonly webSockets = new Set<WebSocket>();
  private subscriptions: (() => void)[] = [];

  constructor(
    private readonly services: Services,
    private readonly scheduler: Scheduler,
    private readonly ports: ListeningPorts,
  ) {}

  addWindow(webSocket: WebSocket): void {
    if (this.webSockets.size === 0) this.startObserving();
    this.webSockets.add(webSocket);
    webSocket.once('close', () => {
      this.webSockets.delete(webSocket);
      if (this.webSockets.size === 0) this.stopObserving();
    });
    this.sendEvent([webSocket], {
      type: 'transferRows',
      updatedRows: this.services.transfers.getRows(),
      removedIds: [],
    });
    this.sendState([webSocket]);
  }

  private startObserving(): void {
    const { services, scheduler, webSockets } = this;
    this.subscriptions = [
      subscribeToChanges(services, scheduler, () => this.sendState(webSockets)),
      services.transfers.events.on('rowsChange', (change) =>
        this.sendEvent(webSockets, { type: 'transferRows', ...change }),
      ),
      services.transfers.events.on('uploadRequest', (uploadKey) =>
        this.sendEvent(webSockets, { type: 'uploadRequest', uploadKey }),
      ),
    ];
    services.diagnostics.setWatched(true);
    services.joinedPcs.setBrowsing(true);
  }

  private stopObserving(): void {
    for (const unsubscribe of this.subscriptions.splice(0)) unsubscribe();
    this.services.diagnostics.setWatched(false);
    this.services.joinedPcs.setBrowsing(false);
  }

  private sendState(webSockets: Iterable<WebSocket>): void {
    this.sendEvent(webSockets, { type: 'state', state: createWindowState(this.services, this.ports) });
  }

  private sendEvent(webSockets: Iterable<WebSocket>, event: WindowEvent): void {
    const text = JSON.stringify(event);
    for (const webSocket of webSockets) {
      if (webSocket.bufferedAmount > MAX_BUFFERED_BYTES) webSocket.terminate();
      else webSocket.send(text);
    }
  }
}
