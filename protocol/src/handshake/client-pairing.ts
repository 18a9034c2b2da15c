import { bytesToHex } from '@noble/hashes/utils.js';
import type { ProtocolVersion } from '../connection/peer-link';
import { HANDSHAKE_TIMEOUT_MS, REPLACEMENT_CONFIRMATION_TIMEOUT_MS } from '../limits';
import type { DeviceKind } from '../messages/fields';
import type { GetRandomBytes } from '../random';
import type { Scheduler } from '../scheduler';
import { ConnectionError, getFailureReason } from '../transport';
import type { Address, ConnectionFailureReason, SocketConnector } from '../transport';
import { credentialsSchema, type Credentials } from './credentials';
import { HandshakeChannel, type HandshakeMessageOfType } from './handshake-channel';
import { isMacEqual } from './mac';
import { startPairingExchange } from './pairing-exchange';

const SESSION_ID_BYTES = 16;

export interface ClientDependencies {
  connector: SocketConnector;
  scheduler: Scheduler;
  getRandomBytes: GetRandomBytes;
}

export interface PairingRequest {
  address: Address;
  protocolVersion: ProtocolVersion;
  code: string;
  device: { deviceId: string; deviceName: string; kind: DeviceKind };
  /** Called when the code was right and the PC asks its user to confirm replacing an earlier pairing. */
  onConfirmationPending?: () => void;
}

export type PairingRefusalReason = HandshakeMessageOfType<'pairError'>['reason'];

export type PairingResult =
  /** A version 1 PC does not state its `hostId` and `name`. */
  | { kind: 'paired'; credentials: Credentials; hostId?: string; name?: string }
  | { kind: 'refused'; reason: PairingRefusalReason; attemptsLeft?: number; retryAfterMs?: number }
  | { kind: 'failed'; reason: ConnectionFailureReason };

function createRefusal({ reason, attemptsLeft, retryAfterMs }: HandshakeMessageOfType<'pairError'>): PairingResult {
  return { kind: 'refused', reason, attemptsLeft, retryAfterMs };
}

async function pairUnencrypted(channel: HandshakeChannel, { code, device }: PairingRequest): Promise<PairingResult> {
  channel.send({ t: 'pair', code, deviceName: device.deviceName, deviceId: device.deviceId });
  const reply = await channel.receive('paired', 'pairError');
  if (reply.t === 'pairError') return createRefusal(reply);
  return { kind: 'paired', credentials: { protocolVersion: 1, secret: reply.secret } };
}

async function pairWithCpace(
  channel: HandshakeChannel,
  request: PairingRequest,
  getRandomBytes: GetRandomBytes,
): Promise<PairingResult> {
  const { certificateFingerprint } = channel.socket;
  if (certificateFingerprint === null) throw new ConnectionError('protocolError', 'socket has no certificate');
  const sessionId = bytesToHex(getRandomBytes(SESSION_ID_BYTES));
  const { code } = request;
  const exchange = startPairingExchange({ role: 'client', code, certificateFingerprint, sessionId, getRandomBytes });
  channel.send({ t: 'pairStart', sessionId, publicShare: exchange.publicShare });

  const share = await channel.receive('pairShare', 'pairError');
  if (share.t === 'pairError') return createRefusal(share);
  const macs = exchange.deriveConfirmationMacs(share.publicShare);
  channel.send({ t: 'pair', confirmationMac: macs.client, ...request.device });

  let reply = await channel.receive('paired', 'pairError', 'pairPending');
  if (reply.t === 'pairPending') {
    channel.setDeadline(REPLACEMENT_CONFIRMATION_TIMEOUT_MS + HANDSHAKE_TIMEOUT_MS);
    request.onConfirmationPending?.();
    reply = await channel.receive('paired', 'pairError');
  }
  if (reply.t === 'pairError') return createRefusal(reply);
  if (!isMacEqual(reply.confirmationMac, macs.server)) {
    throw new ConnectionError('protocolError', 'paired.confirmationMac is invalid');
  }
  const credentials = credentialsSchema.parse({ protocolVersion: 2, secret: reply.secret, certificateFingerprint });
  return { kind: 'paired', credentials, hostId: reply.hostId, name: reply.name };
}

/** Makes one pairing attempt on a new connection. Never rejects. */
export async function pairWithPc(dependencies: ClientDependencies, request: PairingRequest): Promise<PairingResult> {
  const isEncrypted = request.protocolVersion === 2;
  let channel: HandshakeChannel | undefined;
  try {
    const socket = await dependencies.connector.connect(request.address, {
      kind: isEncrypted ? 'unpinned' : 'plaintext',
    });
    channel = new HandshakeChannel(socket, dependencies.scheduler);
    return await (isEncrypted
      ? pairWithCpace(channel, request, dependencies.getRandomBytes)
      : pairUnencrypted(channel, request));
  } catch (error) {
    return { kind: 'failed', reason: getFailureReason(error) };
  } finally {
    channel?.close();
  }
}
