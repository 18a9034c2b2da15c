import { bytesToHex } from '@noble/hashes/utils.js';
import type { GetRandomBytes } from '../random';
import { ConnectionError } from '../transport';
import type { HandshakeChannel, HandshakeMessageOfType } from './handshake-channel';
import { computeMac, isMacEqual } from './mac';

const NONCE_BYTES = 32;

export type ChannelKind = HandshakeMessageOfType<'authStart'>['channel'];

export interface ClientAuthentication {
  deviceId: string;
  key: Uint8Array;
  channelKind: ChannelKind;
  getRandomBytes: GetRandomBytes;
}

/** Rejects with a `ConnectionError` unless both sides prove that they hold `key`. */
export async function authenticateToServer(channel: HandshakeChannel, options: ClientAuthentication): Promise<void> {
  const { deviceId, key, channelKind, getRandomBytes } = options;
  const nonce = bytesToHex(getRandomBytes(NONCE_BYTES));
  channel.send({ t: 'authStart', deviceId, nonce, channel: channelKind });

  const challenge = await channel.receive('authChallenge', 'authRejected');
  if (challenge.t === 'authRejected') throw new ConnectionError('deviceRemoved', 'authStart was rejected');
  channel.send({ t: 'authResponse', mac: computeMac(key, 'client', nonce, challenge.nonce) });

  const result = await channel.receive('authAccepted', 'authRejected');
  if (result.t === 'authRejected') throw new ConnectionError('deviceRemoved', 'authResponse was rejected');
  if (!isMacEqual(result.mac, computeMac(key, 'server', nonce, challenge.nonce))) {
    throw new ConnectionError('protocolError', 'authAccepted.mac is invalid');
  }
}

/**
 * Answers `start` and returns whether the client is authenticated. An unknown device is challenged like a known one,
 * and `getKey` is called after the response, so that a device removed during the handshake is rejected.
 */
export async function authenticateClient(
  channel: HandshakeChannel,
  start: HandshakeMessageOfType<'authStart'>,
  getKey: () => Uint8Array | null,
  getRandomBytes: GetRandomBytes,
): Promise<boolean> {
  const nonce = bytesToHex(getRandomBytes(NONCE_BYTES));
  channel.send({ t: 'authChallenge', nonce });

  const response = await channel.receive('authResponse');
  const key = getKey();
  if (key === null || !isMacEqual(response.mac, computeMac(key, 'client', start.nonce, nonce))) {
    channel.send({ t: 'authRejected' });
    return false;
  }
  channel.send({ t: 'authAccepted', mac: computeMac(key, 'server', start.nonce, nonce) });
  return true;
}
