import type { PeerLink } from '@pc-mouse-control/protocol/connection/peer-link';
import type { ServerSession } from '@pc-mouse-control/protocol/connection/server-session';
import type { Modifier } from '@pc-mouse-control/protocol/messages/input';
import type { Message, MessageOfType } from '@pc-mouse-control/protocol/messages/message';
import { FakeScheduler } from '@pc-mouse-control/protocol/testing/fake-scheduler';
import { MemoryPc } from '@pc-mouse-control/protocol/testing/memory-pc';
import { createStores, type Stores } from '../../src/create-stores';
import type { FakeAnnouncement } from './fake-network';
import { createFakePlatform, type FakePlatform, type FakePlatformOptions } from './fake-platform';

/** A connection takes several promise chains of the depth that one flush covers. */
const FLUSH_ROUND_COUNT = 5;

export type MemoryPhoneOptions = Omit<FakePlatformOptions, 'scheduler' | 'connector'>;

/** The real stores and a real protocol server, joined in memory on one fake clock. */
export class MemoryPhone {
  readonly scheduler = new FakeScheduler();
  readonly pc = new MemoryPc(this.scheduler);
  readonly platform: FakePlatform;
  /** Replaced by `restart`. */
  stores: Stores;
  /** The PC's end of the latest session. */
  pcSession: ServerSession | null = null;
  pcLink: PeerLink | null = null;
  /** What the PC has received on its session channels. */
  readonly receivedMessages: Message[] = [];
  /** The text of each in-app toast. */
  readonly toasts: string[] = [];

  constructor(options: MemoryPhoneOptions) {
    this.platform = createFakePlatform({ ...options, scheduler: this.scheduler, connector: this.pc });
    this.stores = this.startStores();
    this.pc.server.events.on('sessionOpen', (session) => {
      this.pcSession = session;
      session.events.on('linkOpen', (link) => (this.pcLink = link));
      session.events.on('message', (message) => this.receivedMessages.push(message));
    });
  }

  /** What `pc` announces in discovery. */
  get announcement(): FakeAnnouncement {
    const { hostId, address } = this.pc;
    return { hostId, name: 'Office-PC', ip: address.host, port: address.port, protocolVersion: 2 };
  }

  getReceivedMessages<Type extends Message['t']>(type: Type): MessageOfType<Type>[] {
    return this.receivedMessages.filter((message): message is MessageOfType<Type> => message.t === type);
  }

  /** With the default of 0, only lets pending messages and promises settle. */
  async advanceTime(durationMs = 0): Promise<void> {
    await this.scheduler.advanceTimeAsync(durationMs);
    for (let round = 0; round < FLUSH_ROUND_COUNT; round++) await this.scheduler.advanceTimeAsync(0);
  }

  /** Pairs with `pc`, which also connects, and returns the new record's ID. */
  async pairPc(): Promise<string> {
    const { pairing, session } = this.stores;
    pairing.beginPairing(this.announcement);
    await pairing.submitCode(this.pc.issueCode());
    await this.advanceTime();
    if (!session.isConnected || session.pcId === null) throw new Error(`state is ${session.state}, expected connected`);
    return session.pcId;
  }

  async sendFromPc(...messages: Message[]): Promise<void> {
    for (const message of messages) this.pcSession?.send(message);
    await this.advanceTime();
  }

  /** Presses and releases each chord on the PC, such as `ctrl+shift+ArrowLeft`. */
  async pressKeys(...chords: string[]): Promise<void> {
    for (const chord of chords) {
      const names = chord.split('+');
      const key = { t: 'key' as const, code: names.pop()!, text: '', mods: names as Modifier[] };
      await this.sendFromPc({ ...key, down: true }, { ...key, down: false });
    }
  }

  /** Sends one key for each character of `text`, without waiting in between. */
  typeText(text: string, mods: Modifier[] = [], code = ''): Promise<void> {
    return this.sendFromPc(...[...text].map((character): Message => ({ t: 'key', code, text: character, mods })));
  }

  async restart(): Promise<void> {
    await this.stores.dispose();
    this.stores = this.startStores();
    await this.stores.ready;
    await this.advanceTime();
  }

  private startStores(): Stores {
    const stores = createStores(this.platform);
    stores.notices.events.on('toast', ({ text }) => this.toasts.push(text));
    return stores;
  }
}

export async function startMemoryPhone(options: MemoryPhoneOptions = {}): Promise<MemoryPhone> {
  const phone = new MemoryPhone(options);
  await phone.stores.ready;
  await phone.advanceTime();
  return phone;
}

export async function startConnectedPhone(options: MemoryPhoneOptions = {}): Promise<MemoryPhone> {
  const phone = await startMemoryPhone(options);
  await phone.pairPc();
  return phone;
}

/** A connected phone that has the pointer at the centre of its screen, and a PC that sends its control pings. */
export async function startControlledPhone(options: MemoryPhoneOptions = {}): Promise<MemoryPhone> {
  const phone = await startConnectedPhone(options);
  phone.pcSession?.setControlPings(true);
  await phone.sendFromPc({ t: 'edgeEnter', x: 0.5, y: 0.5 });
  return phone;
}
