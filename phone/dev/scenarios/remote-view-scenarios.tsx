import type { ServerSession } from '@pc-mouse-control/protocol/connection/server-session';
import { VIEW_APPROVAL_TIMEOUT_MS } from '@pc-mouse-control/protocol/limits';
import type { MessageOfType } from '@pc-mouse-control/protocol/messages/message';
import { flushMicrotasks } from '@pc-mouse-control/protocol/testing/fake-scheduler';
import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import type { Scenario, ScenarioUser } from './scenario';
import type { ScenarioPhone } from './scenario-phone';

const FRAME_COUNT = 50;
const STATUS: MessageOfType<'viewStatus'> = {
  t: 'viewStatus',
  monitors: [
    { id: 'main', name: 'Display 1', widthPx: 1920, heightPx: 1080 },
    { id: 'side', name: 'Display 2', widthPx: 2560, heightPx: 1600 },
  ],
  monitorId: 'main',
  videoState: 'streaming',
  isAudioAvailable: true,
};

/** Stands in for the decoded video. */
function DesktopDrawing(props: ViewProps): ReactNode {
  return (
    <View {...props}>
      <Svg width="100%" height="100%" viewBox="0 0 160 90">
        <Rect width={160} height={90} fill="#2B5C8A" />
        <Rect x={14} y={9} width={92} height={62} rx={2} fill="#F4F4F6" />
        <Path d="M22 22h44M22 32h74M22 40h68M22 48h74M22 56h40" stroke="#A9B1C2" strokeWidth={3} />
        <Rect x={112} y={20} width={36} height={40} rx={2} fill="#1B2330" />
        <Rect y={84} width={160} height={6} fill="#1B2330" />
      </Svg>
    </View>
  );
}

async function requestControl(phone: ScenarioPhone, user: ScenarioUser): Promise<ServerSession> {
  Object.assign(phone.uiPlatform, { VideoView: DesktopDrawing });
  const session = await phone.connectPc();
  await user.press('Remote PC');
  await user.press('Request control');
  return session;
}

async function startViewing(phone: ScenarioPhone, user: ScenarioUser): Promise<ServerSession> {
  const session = await requestControl(phone, user);
  session.send({ t: 'viewApproved' });
  session.send(STATUS);
  for (let sequenceNumber = 0; sequenceNumber < FRAME_COUNT; sequenceNumber++) {
    const timestampUs = phone.scheduler.getMonotonicMs() * 1000;
    const header = {
      sequenceNumber,
      timestampUs,
      encodeDurationMs: 24,
      isKeyFrame: sequenceNumber === 0,
      widthPx: 1920,
      heightPx: 1080,
    };
    session.channel.sendMedia({ t: 'videoFrame', ...header }, new Uint8Array(12_000));
    await phone.scheduler.advanceTimeAsync(1000 / FRAME_COUNT);
  }
  return session;
}

export const remoteViewScenarios: Scenario[] = [
  { name: 'remote-no-pc', run: (_phone, user) => user.press('Remote PC'), expectedTexts: ['No PC connected'] },
  {
    name: 'remote-ready',
    async run(phone, user) {
      await phone.connectPc();
      await user.press('Remote PC');
    },
    expectedTexts: ['Request control'],
  },
  {
    name: 'remote-waiting',
    async run(phone, user) {
      await requestControl(phone, user);
      await phone.scheduler.advanceTimeAsync(18_000);
    },
    expectedTexts: ['Waiting for PC approval', '42'],
  },
  {
    name: 'remote-denied',
    run: async (phone, user) => (await requestControl(phone, user)).send({ t: 'viewDenied' }),
    expectedTexts: ['The PC denied the request'],
  },
  {
    name: 'remote-timed-out',
    async run(phone, user) {
      await requestControl(phone, user);
      await phone.scheduler.advanceTimeAsync(VIEW_APPROVAL_TIMEOUT_MS);
    },
    expectedTexts: ['No answer from the PC'],
  },
  {
    name: 'remote-starting',
    run: async (phone, user) => (await requestControl(phone, user)).send({ t: 'viewApproved' }),
    expectedTexts: ['Starting the picture'],
  },
  {
    name: 'remote-touch-guide',
    run: async (phone, user) => void (await startViewing(phone, user)),
    expectedTexts: ['Touch what you see'],
  },
  {
    name: 'remote-cursor-guide',
    async run(phone, user) {
      await startViewing(phone, user);
      await user.press('Cursor');
    },
    expectedTexts: ['Use the screen as a trackpad'],
  },
  {
    name: 'remote-keyboard',
    async run(phone, user) {
      await startViewing(phone, user);
      await user.press('Keyboard');
      await user.press('Ctrl');
    },
    expectedTexts: ['Type on the PC', 'Esc'],
  },
  {
    name: 'remote-options',
    async run(phone, user) {
      await startViewing(phone, user);
      await user.press('More');
    },
    expectedTexts: ['View options', 'Display 2'],
  },
  {
    name: 'remote-zoomed-statistics',
    async run(phone, user) {
      await startViewing(phone, user);
      await user.press('Got it');
      phone.stores.remoteView.setStatisticsVisible(true);
      phone.stores.remoteView.viewport.zoomBy(2.5, { x: 120, y: 400 });
    },
    expectedTexts: ['24 ms · 50 fps', '2.5×'],
  },
  {
    name: 'remote-pc-locked',
    run: async (phone, user) => (await startViewing(phone, user)).send({ ...STATUS, videoState: 'screenLocked' }),
    expectedTexts: ['The PC is locked'],
  },
  {
    name: 'remote-stopped-on-pc',
    run: async (phone, user) => (await startViewing(phone, user)).send({ t: 'viewStop' }),
    expectedTexts: ['Sharing was stopped on the PC'],
  },
  {
    name: 'remote-connection-lost',
    async run(phone, user) {
      (await startViewing(phone, user)).close();
      await flushMicrotasks();
    },
    expectedTexts: ['The connection was lost', 'isn’t connected'],
  },
];
