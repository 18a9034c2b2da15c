import { startJvmBridge, type JvmBridge } from './support/jvm-bridge';
import { TOOL_TIMEOUT_MS } from './support/kotlin-tools';

const NAL_TYPE_SPS = 7;
const NAL_TYPE_PPS = 8;

/** An access unit delimiter, an SPS with an emulation prevention byte, a PPS behind a short start code, and a slice. */
const KEY_FRAME = '00000001 0910 00000001 6742c01f00000301 000001 68ce3c80 00000001 658884';

let bridge: JvmBridge;

beforeAll(async () => {
  bridge = await startJvmBridge();
}, TOOL_TIMEOUT_MS);

afterAll(() => bridge.stop());

function decodeHex(hex: string) {
  return new Uint8Array(Buffer.from(hex.replaceAll(' ', ''), 'hex'));
}

test.each([
  ['SPS', NAL_TYPE_SPS, '00000001 6742c01f00000301'],
  ['PPS', NAL_TYPE_PPS, '00000001 68ce3c80'],
])('the %s of a key frame is found, behind a four-byte start code', (_name, nalType, expectedHex) => {
  expect(bridge.callSync('recorder', 'getNalUnit', decodeHex(KEY_FRAME), nalType)).toEqual(decodeHex(expectedHex));
});

test.each(['', '0000', '000001', '00000001 419a'])('the access unit %j has no SPS', (hex) => {
  expect(bridge.callSync('recorder', 'getNalUnit', decodeHex(hex), NAL_TYPE_SPS)).toBeNull();
});

test('the Opus header states version 1, two channels and 48 kHz', () => {
  expect(bridge.callSync('recorder', 'getOpusHead')).toEqual(decodeHex('4f70757348656164 01 02 0000 80bb0000 0000 00'));
});
