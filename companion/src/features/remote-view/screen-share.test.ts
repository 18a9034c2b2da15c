import { createMonitor } from '../../../dev/fakes/fake-desktop';
import { RemoteViewFixture, type TestViewer } from '../../../dev/testing/remote-view-fixture';
import {
  HARDWARE_FIRST_FRAME_TIMEOUT_MS,
  HEARTBEAT_TIMEOUT_MS,
  RESTART_DELAYS_MS,
  STABLE_DURATION_MS,
} from './encoder-supervisor';
import { POLL_INTERVAL_MS } from './screen-share';

const PRIMARY_MONITOR = createMonitor('primary', { x: 0, y: 0, width: 1920, height: 1080 });
const LEFT_MONITOR = createMonitor('left', { x: -2560, y: -300, width: 2560, height: 1600 }, 1.5);
const CONFIG = { t: 'viewConfig', quality: 'high', audioOn: false } as const;
const PRESS = { t: 'button', b: 'left', down: true } as const;

let fixture: RemoteViewFixture;
let viewer: TestViewer;
beforeEach(async () => {
  fixture = new RemoteViewFixture();
  fixture.desktop.setMonitors([LEFT_MONITOR, PRIMARY_MONITOR]);
  viewer = await fixture.startApprovedView();
});

async function getLastStatus() {
  return (await viewer.getMessages('viewStatus')).at(-1);
}

async function crashEncoder() {
  fixture.lastEncoder.events.emit('exit');
  await fixture.scheduler.advanceTimeAsync(Math.max(...RESTART_DELAYS_MS));
}

describe('stream', () => {
  test('frames reach the viewer, and its acknowledgements and key frame requests reach the encoder', async () => {
    fixture.lastEncoder.reportFrame(0);
    await viewer.sendMessages({ t: 'videoAck', sequenceNumber: 0 }, { t: 'keyFrameRequest' });

    expect(viewer.mediaHeaders).toMatchObject([{ t: 'videoFrame', sequenceNumber: 0 }]);
    expect(fixture.lastEncoder.commands.slice(-2)).toEqual([
      { kind: 'acknowledge', sequenceNumber: 0 },
      { kind: 'requestKeyFrame' },
    ]);
  });

  test('a change of quality or audio reconfigures the running encoder', async () => {
    await viewer.sendMessages({ ...CONFIG, quality: 'low', audioOn: true });

    expect(fixture.encoders).toHaveLength(1);
    expect(fixture.lastEncoder.commands.at(-1)).toEqual({ kind: 'configure', quality: 'low', isAudioOn: true });
  });

  test('audio is forwarded only while it is on', async () => {
    const report = { kind: 'audio', timestampUs: 5, payload: Uint8Array.of(1) } as const;
    await viewer.sendMessages({ ...CONFIG, audioOn: true });
    fixture.lastEncoder.events.emit('report', report);
    await viewer.sendMessages(CONFIG);
    fixture.lastEncoder.events.emit('report', report);
    await viewer.sendMessages();

    expect(viewer.mediaHeaders).toEqual([{ t: 'audioFrame', sequenceNumber: 0, timestampUs: 5 }]);
  });

  test('repeated audio failures are reported once', async () => {
    for (let index = 0; index < 3; index++) {
      fixture.lastEncoder.events.emit('report', { kind: 'audioAvailability', isAvailable: false });
    }

    expect(await viewer.getMessages('viewStatus')).toMatchObject([
      { isAudioAvailable: true },
      { isAudioAvailable: false },
    ]);
  });

  test('a pause ends capture, releases input and ignores further input', async () => {
    await viewer.sendMessages(PRESS, { ...CONFIG, isPaused: true }, PRESS);

    expect(fixture.lastEncoder.isRunning).toBe(false);
    expect(fixture.injector.actions).toEqual(['down left', 'up left']);
  });

  test('sequence numbers continue without a gap after a pause', async () => {
    fixture.lastEncoder.reportFrame(41);
    await viewer.sendMessages({ ...CONFIG, isPaused: true }, CONFIG);

    expect(fixture.lastEncoder.commands[0]).toMatchObject({ kind: 'start', firstSequenceNumber: 42 });
  });

  test('a lock screen suspends capture and input until it is gone', async () => {
    await viewer.sendMessages(PRESS);
    fixture.desktop.isLocked = true;
    await fixture.scheduler.advanceTimeAsync(POLL_INTERVAL_MS);
    await viewer.sendMessages(PRESS);
    expect(await getLastStatus()).toMatchObject({ videoState: 'screenLocked' });
    expect(fixture.lastEncoder.isRunning).toBe(false);
    expect(fixture.injector.actions).toEqual(['down left', 'up left']);

    fixture.desktop.isLocked = false;
    await fixture.scheduler.advanceTimeAsync(POLL_INTERVAL_MS);
    expect(await getLastStatus()).toMatchObject({ videoState: 'streaming' });
    expect(fixture.lastEncoder.isRunning).toBe(true);
  });
});

describe('monitors', () => {
  test('the view starts on the primary monitor and lists all of them', async () => {
    expect(await getLastStatus()).toMatchObject({
      monitorId: 'primary',
      monitors: [{ id: 'left', widthPx: 2560, heightPx: 1600 }, { id: 'primary' }],
    });
  });

  test('choosing a monitor captures its bounds', async () => {
    await viewer.sendMessages({ ...CONFIG, monitorId: 'left' });

    expect(fixture.encoders.map(({ isRunning }) => isRunning)).toEqual([false, true]);
    expect(fixture.lastEncoder.commands[0]).toMatchObject({ bounds: LEFT_MONITOR.bounds });
  });

  test('unplugging the viewed monitor moves the view to the primary one', async () => {
    await viewer.sendMessages({ ...CONFIG, monitorId: 'left' });
    fixture.desktop.setMonitors([PRIMARY_MONITOR]);

    expect(await getLastStatus()).toMatchObject({ monitorId: 'primary' });
    expect(fixture.lastEncoder.commands[0]).toMatchObject({ bounds: PRIMARY_MONITOR.bounds });
  });

  test('a resolution change restarts capture at the new size and releases input', async () => {
    await viewer.sendMessages(PRESS);
    const bounds = { x: 0, y: 0, width: 1280, height: 720 };
    fixture.desktop.setMonitors([createMonitor('primary', bounds)]);

    expect(fixture.lastEncoder.commands[0]).toMatchObject({ bounds });
    expect(fixture.injector.heldButtons.size).toBe(0);
  });
});

describe('input', () => {
  test.each([
    [0, 0, { x: -2560, y: -300 }],
    [1, 1, { x: -1, y: 1299 }],
    [0.25, 0.75, { x: -1920, y: 899 }],
  ])('moveTo %d, %d lands on the pixel of a monitor at a negative origin and 150%%', async (x, y, expectedPosition) => {
    await viewer.sendMessages({ ...CONFIG, monitorId: 'left' }, { t: 'moveTo', x, y });

    expect(fixture.injector.position).toEqual(expectedPosition);
  });

  test('relative moves smaller than a pixel add up', async () => {
    for (let index = 0; index < 8; index++) await viewer.sendMessages({ t: 'move', dx: 0.25, dy: 0 });

    expect(fixture.injector.position).toEqual({ x: 2, y: 0 });
  });

  test('a relative move stops at the edge of the viewed monitor', async () => {
    await viewer.sendMessages({ t: 'move', dx: -500, dy: 5000 });

    expect(fixture.injector.position).toEqual({ x: 0, y: 1079 });
  });

  test('wheel, text and shortcuts are injected', async () => {
    await viewer.sendMessages(
      { t: 'scroll', dy: 1.5 },
      { t: 'key', code: '', text: 'Größe 🙂', mods: [] },
      { t: 'key', code: 'KeyC', text: '', mods: ['ctrl'] },
    );

    expect(fixture.injector.actions).toEqual([
      'scroll 0 1.5',
      'type Größe 🙂',
      'down ControlLeft',
      'down KeyC',
      'up KeyC',
      'up ControlLeft',
    ]);
  });

  test('ending the view discards the text that is still queued', async () => {
    await viewer.sendMessages({ t: 'viewStop' });

    expect(fixture.injector.discardCount).toBe(1);
  });

  test('locking the PC discards the text that is still queued', async () => {
    fixture.desktop.isLocked = true;
    await fixture.scheduler.advanceTimeAsync(POLL_INTERVAL_MS);

    expect(fixture.injector.discardCount).toBe(1);
  });

  test('a button stays held while the viewer answers pings', async () => {
    fixture.lastEncoder.reportFrame(0);
    await viewer.sendMessages(PRESS);
    await fixture.scheduler.advanceTimeAsync(10_000);

    expect(fixture.injector.heldButtons.size).toBe(1);
  });

  test('a button is released within 1.5 s after the link goes silent', async () => {
    await viewer.sendMessages(PRESS);
    viewer.isAnsweringPings = false;
    await fixture.scheduler.advanceTimeAsync(1_500);

    expect(fixture.injector.heldButtons.size).toBe(0);
  });
});

describe('encoder failure', () => {
  test('a crash releases input and reports a restart until the next frame', async () => {
    await viewer.sendMessages(PRESS);
    await crashEncoder();
    expect(await getLastStatus()).toMatchObject({ videoState: 'restarting' });
    expect(fixture.injector.heldButtons.size).toBe(0);

    fixture.lastEncoder.reportFrame(0);
    expect(await getLastStatus()).toMatchObject({ videoState: 'streaming' });
  });

  test('a second crash in a row rules out the graphics adapter', async () => {
    await crashEncoder();
    await crashEncoder();

    expect(fixture.encoders.map(({ commands }) => commands[0])).toMatchObject([
      { isHardwareAllowed: true },
      { isHardwareAllowed: true },
      { isHardwareAllowed: false },
    ]);
  });

  test('an encoder that hangs before its first frame is replaced by a software one', async () => {
    await fixture.scheduler.advanceTimeAsync(HARDWARE_FIRST_FRAME_TIMEOUT_MS + RESTART_DELAYS_MS[0]!);

    expect(fixture.encoders[0]!.isRunning).toBe(false);
    expect(fixture.lastEncoder.commands[0]).toMatchObject({ isHardwareAllowed: false });
  });

  test('an encoder that hangs after its first frame is replaced by a software one', async () => {
    fixture.lastEncoder.reportFrame(0);
    fixture.lastEncoder.stopHeartbeats();
    await fixture.scheduler.advanceTimeAsync(HEARTBEAT_TIMEOUT_MS + RESTART_DELAYS_MS[0]!);

    expect(fixture.encoders[0]!.isRunning).toBe(false);
    expect(fixture.lastEncoder.commands[0]).toMatchObject({ isHardwareAllowed: false });
  });

  test('a static screen keeps its encoder', async () => {
    fixture.lastEncoder.reportFrame(0);
    await fixture.scheduler.advanceTimeAsync(10 * HEARTBEAT_TIMEOUT_MS);

    expect(fixture.encoders).toMatchObject([{ isRunning: true }]);
  });

  test('crashes that do not stop end the view and tell both users', async () => {
    for (let index = 0; index <= RESTART_DELAYS_MS.length; index++) await crashEncoder();

    expect(await viewer.getMessages('viewStop')).toMatchObject([{ reason: 'captureFailed' }]);
    expect(fixture.prompts.notices).toHaveLength(1);
    expect(fixture.prompts.sharingIndicator).toBeNull();
  });

  test('rare crashes never end the view', async () => {
    for (let index = 0; index < 10; index++) {
      fixture.lastEncoder.reportFrame(index);
      await fixture.scheduler.advanceTimeAsync(STABLE_DURATION_MS);
      await crashEncoder();
    }

    expect(fixture.service.isViewing('phone')).toBe(true);
  });

  test('ending the view during a restart starts no process and leaves no timer', async () => {
    fixture.lastEncoder.events.emit('exit');
    viewer.channel.close();
    await fixture.scheduler.advanceTimeAsync(0);

    expect(fixture.encoders).toHaveLength(1);
    expect(fixture.scheduler.pendingTimeoutCount).toBe(0);
  });
});
