import { decodeOpus } from '../../support/media-decoder';
import { startPulseAudio } from '../../support/pulse-audio';
import { waitUntil } from '../../support/wait-until';
import { RemoteViewFixture } from './support/remote-view-fixture';

const TONE_HZ = 440;
const PACKET_COUNT = 25;

let pulseAudio;
let fixture;
beforeEach(async () => {
  pulseAudio = await startPulseAudio();
  fixture = new RemoteViewFixture();
  await fixture.start({ width: 800, height: 600 }, pulseAudio.environment);
  await fixture.viewer.openView();
});
afterEach(async () => {
  await fixture.stop();
  await pulseAudio.stop();
});

test('a tone played on the PC is decoded at its frequency and level', async () => {
  pulseAudio.playTone(TONE_HZ);
  fixture.viewer.store.setAudioOn(true);

  await waitUntil(() => {
    const packets = fixture.phone.platform.audioPlayer.packets.slice(-PACKET_COUNT).map(({ packet }) => packet);
    expect(packets).toHaveLength(PACKET_COUNT);
    // The first 100 ms let the decoder converge.
    const samples = decodeOpus(packets).slice(4_800);
    const periodCount = samples.filter((sample, index) => sample >= 0 && samples[index - 1] < 0).length;
    expect(Math.abs(periodCount - (TONE_HZ * samples.length) / 48_000)).toBeLessThanOrEqual(1);
    expect(Math.max(...samples)).toBeCloseTo(0.5, 1);
  }, 30_000);
});

test('the PC records only while audio is on', async () => {
  expect(await pulseAudio.countRecordingStreams()).toBe(0);

  fixture.viewer.store.setAudioOn(true);
  await waitUntil(async () => expect(await pulseAudio.countRecordingStreams()).toBe(1));

  fixture.viewer.store.setAudioOn(false);
  await waitUntil(async () => expect(await pulseAudio.countRecordingStreams()).toBe(0));
});

test('a lost sound server is reported, and the picture continues', async () => {
  fixture.viewer.store.setAudioOn(true);
  await waitUntil(() => expect(fixture.phone.platform.audioPlayer.packets).not.toEqual([]));
  await pulseAudio.stop();

  await waitUntil(() => expect(fixture.viewer.store.status.isAudioAvailable).toBe(false));
  await fixture.display.runTool('xsetroot', '-solid', 'white');
  await fixture.viewer.waitForColor({ x: 50, y: 550 }, [255, 255, 255]);
});
