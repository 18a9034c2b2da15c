import { screen } from '@testing-library/react-native';
import { waitUntil } from '../support/wait-until';
import { launchConnectedApp, PROTOCOL_VERSIONS, waitForText } from './harness';

const FRAMES_PER_SECOND = 25;
/** 2 of 25 frames. */
const LOST_FRAME_INDEXES = [8, 16];

async function requestControl(protocolVersion) {
  const harness = await launchConnectedApp(protocolVersion);
  await harness.user.press('Remote PC');
  await harness.user.press('Request control');
  await waitForText('Waiting for PC approval');
  await waitUntil(() => expect(harness.pc.receivedMessages.at(-1).t).toBe('viewRequest'));
  return harness;
}

function sendFrame({ pc, scheduler }, sequenceNumber) {
  const timestampUs = scheduler.getMonotonicMs() * 1000;
  pc.send({
    t: 'videoFrame',
    sequenceNumber,
    timestampUs,
    isKeyFrame: sequenceNumber === 0,
    widthPx: 1920,
    heightPx: 1080,
  });
  pc.sendBinary(new Uint8Array(1000), 'session');
  return pc.pingPhone();
}

describe.each(PROTOCOL_VERSIONS)('protocol version %i', (protocolVersion) => {
  test('check 10: viewDenied shows the denial and no video', async () => {
    const harness = await requestControl(protocolVersion);

    await harness.sendFromPc({ t: 'viewDenied' });
    await sendFrame(harness, 0);

    await waitForText('The PC denied the request');
    expect(screen.queryByLabelText('The PC’s screen')).toBeNull();
    expect(harness.phone.platform.videoDecoder.frames).toEqual([]);
  });

  test('check 11: with 8% loss, Auto quality drops within 5 s and the statistics show the loss', async () => {
    const harness = await requestControl(protocolVersion);
    await harness.sendFromPc({ t: 'viewApproved' });
    await harness.user.press('More');
    await harness.user.press(/^Statistics/);
    await harness.user.press('Done');

    for (let index = 0; index < 5 * FRAMES_PER_SECOND; index++) {
      if (!LOST_FRAME_INDEXES.includes(index % FRAMES_PER_SECOND)) await sendFrame(harness, index);
      await harness.advanceTime(1000 / FRAMES_PER_SECOND);
    }

    const configs = harness.pc.receivedMessages.filter(({ t }) => t === 'viewConfig');
    expect(configs.map(({ quality }) => quality)).toEqual(['high', 'medium']);
    await waitForText(/8\.0% loss/);
  });
});
