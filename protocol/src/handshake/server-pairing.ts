import { bytesToHex } from '@noble/hashes/utils.js';
import { HANDSHAKE_TIMEOUT_MS, REPLACEMENT_CONFIRMATION_TIMEOUT_MS } from '../limits';
import type { DeviceKind } from '../messages/fields';
import type { GetRandomBytes } from '../random';
import type { HandshakeChannel, HandshakeMessageOfType } from './handshake-channel';
import { isMacEqual } from './mac';
import type { PairingCodeIssuer } from './pairing-code-issuer';
import { startPairingExchange } from './pairing-exchange';

const SECRET_BYTES = 32;

export interface NewDevice {
  deviceId: string;
  name: string;
  kind: DeviceKind;
  /** Hex. */
  secret: string;
}

/** The PC's stored devices. */
export interface DeviceRegistry {
  /** Returns the hex secret, or `null` for an unknown device. */
  getSecret(deviceId: string): string | null;
  /** Asks the user whether a new pairing may replace the stored one. Settles within `REPLACEMENT_CONFIRMATION_TIMEOUT_MS`. */
  confirmReplacement(deviceId: string, newName: string): Promise<boolean>;
  /** Stores `device` durably, replacing any record with its `deviceId`. */
  saveDevice(device: NewDevice): Promise<void>;
}

export interface ServerIdentity {
  hostId: string;
  certificateFingerprint: string;
  getName(): string;
}

export interface ServerPairingDependencies {
  identity: ServerIdentity;
  codeIssuer: PairingCodeIssuer;
  registry: DeviceRegistry;
  getRandomBytes: GetRandomBytes;
}

/**
 * Answers `start`, and returns the stored device, or `null` after a refusal. `onCodeVerified` is called as soon as
 * the client has proved that it knows the code.
 */
export async function pairWithClient(
  channel: HandshakeChannel,
  start: HandshakeMessageOfType<'pairStart'>,
  { identity, codeIssuer, registry, getRandomBytes }: ServerPairingDependencies,
  onCodeVerified: () => void,
): Promise<NewDevice | null> {
  const refusePairing = (reason: HandshakeMessageOfType<'pairError'>['reason'], attemptsLeft = 0): null => {
    channel.send({ t: 'pairError', reason, attemptsLeft, retryAfterMs: codeIssuer.remainingLockoutMs || undefined });
    return null;
  };

  const codeState = codeIssuer.state;
  if (codeState.kind !== 'open') return refusePairing(codeIssuer.remainingLockoutMs > 0 ? 'badCode' : 'expired');
  const exchange = startPairingExchange({
    role: 'server',
    code: codeState.code,
    certificateFingerprint: identity.certificateFingerprint,
    sessionId: start.sessionId,
    getRandomBytes,
  });
  const macs = exchange.deriveConfirmationMacs(start.publicShare);
  channel.send({ t: 'pairShare', publicShare: exchange.publicShare });

  const { confirmationMac, deviceId, deviceName, kind = 'android' } = await channel.receive('pair');
  if (codeIssuer.state !== codeState) return refusePairing('expired');
  if (!isMacEqual(confirmationMac, macs.client)) return refusePairing('badCode', codeIssuer.recordFailedAttempt());
  codeIssuer.close();
  onCodeVerified();

  if (registry.getSecret(deviceId) !== null) {
    channel.setDeadline(REPLACEMENT_CONFIRMATION_TIMEOUT_MS + HANDSHAKE_TIMEOUT_MS);
    channel.send({ t: 'pairPending' });
    if (!(await registry.confirmReplacement(deviceId, deviceName))) return refusePairing('declined');
  }
  if (!channel.isOpen) return null;

  const device = { deviceId, name: deviceName, kind, secret: bytesToHex(getRandomBytes(SECRET_BYTES)) };
  await registry.saveDevice(device);
  const { hostId } = identity;
  channel.send({ t: 'paired', secret: device.secret, confirmationMac: macs.server, hostId, name: identity.getName() });
  return device;
}
