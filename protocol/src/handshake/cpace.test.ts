import { bytesToNumberLE } from '@noble/curves/utils.js';
import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import { computePublicShare, deriveGenerator, deriveSessionKey } from './cpace';

// The ristretto255 test vector of draft-irtf-cfrg-cpace.
const VECTOR = {
  PRS: '50617373776f7264',
  CI: '6f630b425f726573706f6e6465720b415f696e69746961746f72',
  sid: '7e4b4791d6a8ef019b936c79fb7f2c57',
  g: 'a6fc82c3b8968fbb2e06fee81ca858586dea50d248f0c7ca6a18b0902a30b36b',
  ya: 'da3d23700a9e5699258aef94dc060dfda5ebb61f02a5ea77fad53f4ff0976d08',
  ADa: '414461',
  Ya: 'd40fb265a7abeaee7939d91a585fe59f7053f982c296ec413c624c669308f87a',
  ADb: '414462',
  Yb: '08bcf6e9777a9c313a3db6daa510f2d398403319c2341bd506a92e672eb7e307',
  ISK: '4c5469a16b2364c4b944ebc1a79e51d1674ad47db26e8718154f59faebfaa52d8346f30aa58377117eb20d527f2cbc5c76381f7fd372e89df8239f87f2e02ed1',
};

const scalar = bytesToNumberLE(hexToBytes(VECTOR.ya));
const generator = deriveGenerator(hexToBytes(VECTOR.PRS), hexToBytes(VECTOR.CI), hexToBytes(VECTOR.sid));
const transcript = {
  sessionId: hexToBytes(VECTOR.sid),
  initiator: { publicShare: hexToBytes(VECTOR.Ya), associatedData: hexToBytes(VECTOR.ADa) },
  responder: { publicShare: hexToBytes(VECTOR.Yb), associatedData: hexToBytes(VECTOR.ADb) },
};

test('the generator matches the published vector', () => {
  expect(bytesToHex(generator.toBytes())).toBe(VECTOR.g);
});

test('the public share matches the published vector', () => {
  expect(bytesToHex(computePublicShare(generator, scalar))).toBe(VECTOR.Ya);
});

test('the session key matches the published vector', () => {
  expect(bytesToHex(deriveSessionKey(scalar, hexToBytes(VECTOR.Yb), transcript))).toBe(VECTOR.ISK);
});

test('the identity element is rejected', () => {
  expect(() => deriveSessionKey(scalar, new Uint8Array(32), transcript)).toThrow('identity');
});

test('an invalid encoding is rejected', () => {
  expect(() => deriveSessionKey(scalar, new Uint8Array(32).fill(255), transcript)).toThrow();
});
