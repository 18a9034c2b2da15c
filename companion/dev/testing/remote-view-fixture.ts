import { ServerSession } from '@pc-mouse-control/protocol/connection/server-session';
import type { MessageChannel } from '@pc-mouse-control/protocol/connection/message-channel';
import type { MediaHeader, Message, MessageOfType } from '@pc-mouse-control/protocol/messages/message';
import { scheduleInterval, type Scheduler } from '@pc-mouse-control/protocol/scheduler';
import { FakeScheduler, flushMicrotasks } from '@pc-mouse-control/protocol/testing/fake-scheduler';
import { createChannelPair, recordMessages } from '@pc-mouse-control/protocol/testing/memory-link';
import { createNanoEvents } from 'nanoevents';
import { FakeDesktop } from '../fakes/fake-desktop';
import { FakeInputInjector } from '../fakes/fake-input';
import { FakePrompts } from '../fakes/fake-shell';
import { HEARTBEAT_INTERVAL_MS, type EncoderCommand } from '../../src/features/remote-view/encoder-messages';
import type { EncoderProcess, EncoderProcessEvents } from '../../src/features/remote-view/encoder-process';
import { RemoteViewService } from '../../src/features/remote-view/remote-view-service';

class FakeEncoderProcess implements EncoderProcess {
  readonly events = createNanoEvents<EncoderProcessEvents>();
  readonly commands: EncoderCommand[] = [];
  isRunning = true;
  readonly stopHeartbeats: () => void;

  constructor(scheduler: Scheduler) {
    this.stopHeartbeats = scheduleInterval(scheduler, HEARTBEAT_INTERVAL_MS, () =>
      this.events.emit('report', { kind: 'heartbeat' }),
    );
  }

  sendCommand(command: EncoderCommand): void {
    this.commands.push(command);
  }

  kill(): void {
    this.isRunning = false;
    this.stopHeartbeats();
  }

  reportFrame(sequenceNumber: number): void {
    const header = {
      t: 'videoFrame',
      sequenceNumber,
      timestampUs: 0,
      isKeyFrame: true,
      widthPx: 2,
      heightPx: 2,
    } as const;
    this.events.emit('report', { kind: 'video', header, payload: Uint8Array.of(1) });
  }
}

/** The phone's end of a session. */
export class TestViewer {
  readonly mediaHeaders: MediaHeader[] = [];
  isAnsweringPings = true;
  private readonly messages: Message[];

  constructor(readonly channel: MessageChannel) {
    this.messages = recordMessages(channel);
    channel.events.on('media', (header) => this.mediaHeaders.push(header));
    channel.events.on('message', (message) => {
      if (message.t === 'ping' && this.isAnsweringPings) channel.send({ t: 'pong', id: message.id });
    });
  }

  async sendMessages(...messages: Message[]): Promise<void> {
    for (const message of messages) this.channel.send(message);
    await flushMicrotasks();
  }

  async getMessages<Type extends Message['t']>(type: Type): Promise<MessageOfType<Type>[]> {
    await flushMicrotasks();
    return this.messages.filter((message): message is MessageOfType<Type> => message.t === type);
  }
}

/** A `RemoteViewService` on fakes, for tests. */
export class RemoteViewFixture {
  readonly scheduler = new FakeScheduler();
  readonly desktop = new FakeDesktop();
  readonly injector = new FakeInputInjector();
  readonly prompts = new FakePrompts();
  readonly encoders: FakeEncoderProcess[] = [];
  readonly service = new RemoteViewService({
    scheduler: this.scheduler,
    desktop: this.desktop,
    injector: this.injector,
    prompts: this.prompts,
    startEncoder: () => {
      this.encoders.push(new FakeEncoderProcess(this.scheduler));
      return this.lastEncoder;
    },
  });

  get lastEncoder(): FakeEncoderProcess {
    return this.encoders.at(-1)!;
  }

  connectViewer(deviceId = 'phone'): TestViewer {
    const [pcChannel, viewerChannel] = createChannelPair(this.scheduler);
    const session = new ServerSession(deviceId, '127.0.0.1', pcChannel, this.scheduler);
    this.service.attachSession(session, () => `Name of ${deviceId}`);
    return new TestViewer(viewerChannel);
  }

  async answerPrompt(isApproved: boolean): Promise<void> {
    this.prompts.approvalPrompt!.answer(isApproved);
    await flushMicrotasks();
  }

  async startApprovedView(): Promise<TestViewer> {
    const viewer = this.connectViewer();
    await viewer.sendMessages({ t: 'viewRequest', requestId: 'first' });
    await this.answerPrompt(true);
    return viewer;
  }
}
