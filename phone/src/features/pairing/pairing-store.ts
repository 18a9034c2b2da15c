import { formatAddress, parseTypedAddress, type AddressProblem } from '@pc-mouse-control/protocol/address';
import type { ProtocolVersion } from '@pc-mouse-control/protocol/connection/peer-link';
import { pairWithPc, type PairingResult } from '@pc-mouse-control/protocol/handshake/client-pairing';
import type { Credentials } from '@pc-mouse-control/protocol/handshake/credentials';
import { parsePairingCode } from '@pc-mouse-control/protocol/handshake/pairing-code';
import { createRandomId } from '@pc-mouse-control/protocol/random';
import type { ConnectionFailureReason } from '@pc-mouse-control/protocol/transport';
import { action, computed, makeObservable, observable, observableRef, reaction } from 'mobx';
import type { Disposables } from '../../disposables';
import type { PhonePlatform } from '../../platform/phone-platform';
import type { PairedPc } from '../../storage/paired-pc-repository';
import type { DevicesStore } from '../devices/devices-store';
import type { DiscoveryStore } from '../devices/discovery-store';
import { getDeviceName } from '../session/layout-store';
import type { SessionStore } from '../session/session-store';
import type { SettingsStore } from '../settings/settings-store';
import { PairingLockout } from './pairing-lockout';

/** A `DiscoveredPc` is a valid target. */
export interface PairingTarget {
  /** `null` for a typed address that discovery does not list. */
  hostId: string | null;
  name: string;
  ip: string;
  port: number;
  protocolVersion: ProtocolVersion;
}

export type PairingPhase =
  | 'enteringCode'
  | 'submitting'
  /** The PC asks its user to confirm replacing this phone's earlier pairing. */
  | 'awaitingPcConfirmation'
  /** The PC claims the identity of `replacedPc`: call `confirmReplacement` or `declineReplacement`. */
  | 'confirmingReplacement'
  /** Stored and connecting. */
  | 'paired';

type PairingFailure = Exclude<PairingResult, { kind: 'paired' }>;

export type PairingError = PairingFailure | { kind: 'invalidCode' } | { kind: 'saveFailed' };

/** Why a version 1 target cannot be paired: the setting is off, or the PC is known to speak version 2. */
export type UnencryptedRefusal = 'notAllowed' | 'knownAsEncrypted';

export interface PairingStoreDependencies extends Pick<
  PhonePlatform,
  'connector' | 'scheduler' | 'getRandomBytes' | 'device'
> {
  devices: DevicesStore;
  discovery: DiscoveryStore;
  session: SessionStore;
  settings: SettingsStore;
  disposables: Disposables;
}

interface NewPairing {
  pc: PairedPc;
  credentials: Credentials;
}

/** Failures that can follow the code exchange, and so can have tested a guess. */
const COUNTED_FAILURE_REASONS: ConnectionFailureReason[] = ['protocolError', 'connectionLost'];
const DEFAULT_CURSOR_SPEED = 1;

export class PairingStore {
  /** Each `beginPairing` makes a new object, so identity tells whether a result still belongs to it. */
  target: PairingTarget | null = null;
  phase: PairingPhase = 'enteringCode';
  error: PairingError | null = null;
  readonly lockout: PairingLockout;
  private unconfirmedPairing: NewPairing | null = null;

  constructor(private readonly dependencies: PairingStoreDependencies) {
    this.lockout = new PairingLockout(dependencies.scheduler, dependencies.settings);
    makeObservable<this, 'unconfirmedPairing' | 'setTarget' | 'setPhase'>(this, {
      target: observableRef,
      phase: observable,
      error: observableRef,
      unconfirmedPairing: observableRef,
      unencryptedRefusal: computed,
      setTarget: action,
      setPhase: action,
    });
    dependencies.disposables.add(
      () => this.lockout.dispose(),
      () => this.cancelPairing(),
      reaction(
        () => this.lockoutSeconds === 0,
        (isUnlocked) => isUnlocked && this.setPhase(this.phase),
      ),
    );
  }

  /** While above 0, the code input is locked. */
  get lockoutSeconds(): number {
    return this.lockout.remainingSeconds;
  }

  get replacedPc(): PairedPc | null {
    return this.unconfirmedPairing && this.dependencies.devices.getPcByHostId(this.unconfirmedPairing.pc.hostId);
  }

  get unencryptedRefusal(): UnencryptedRefusal | null {
    const { devices, discovery, settings } = this.dependencies;
    const { target } = this;
    if (target?.protocolVersion !== 1 || this.phase === 'paired') return null;
    const isKnownAsEncrypted = [...devices.pairedPcs.map((pc) => ({ ...pc, ip: pc.lastIp })), ...discovery.pcs].some(
      (pc) =>
        pc.protocolVersion === 2 && (pc.hostId === target.hostId || pc.name === target.name || pc.ip === target.ip),
    );
    if (isKnownAsEncrypted) return 'knownAsEncrypted';
    return settings.values.allowUnencryptedPairing ? null : 'notAllowed';
  }

  beginPairing(target: PairingTarget): void {
    this.setTarget({ ...target });
  }

  /** For a PC that removed this phone, changed its certificate, or whose credentials are unreadable. */
  beginPairingAgain(pc: PairedPc): void {
    const { hostId, name, protocolVersion } = pc;
    const { ip, port } = this.dependencies.discovery.getPcByHostId(hostId) ?? { ip: pc.lastIp, port: pc.port };
    this.beginPairing({ hostId, name, ip, port, protocolVersion });
  }

  /** Add by IP. Returns the problem with the typed text, or `null` when pairing has begun. */
  beginPairingByAddress(hostText: string, portText = '', protocolVersion: ProtocolVersion = 2): AddressProblem | null {
    const { address, problem } = parseTypedAddress(hostText, portText);
    if (address === null) return problem;
    const { host: ip, port } = address;
    const listedPc = this.dependencies.discovery.pcs.find((pc) => pc.ip === ip && pc.port === port);
    this.beginPairing({ hostId: listedPc?.hostId ?? null, name: listedPc?.name ?? ip, ip, port, protocolVersion });
    return null;
  }

  /** Discards the result of a running attempt. */
  cancelPairing(): void {
    this.setTarget(null);
  }

  /** Never rejects; the outcome is in `phase` and `error`. Does nothing while locked, refused or busy. */
  async submitCode(codeText: string): Promise<void> {
    const { target } = this;
    if (target === null || this.phase !== 'enteringCode' || this.lockoutSeconds > 0 || this.unencryptedRefusal) return;
    const code = parsePairingCode(codeText);
    if (code === null) return this.setPhase('enteringCode', { kind: 'invalidCode' });

    this.setPhase('submitting');
    const deviceId = await this.dependencies.settings.getOrCreateDeviceId().catch(() => null);
    if (deviceId === null) return this.setPhase('enteringCode', { kind: 'saveFailed' });
    const result = await pairWithPc(this.dependencies, {
      address: { host: target.ip, port: target.port },
      protocolVersion: target.protocolVersion,
      code,
      device: { deviceId, deviceName: getDeviceName(this.dependencies.device), kind: 'android' },
      onConfirmationPending: () => this.target === target && this.setPhase('awaitingPcConfirmation'),
    });

    if (result.kind !== 'paired') {
      const error = this.recordFailure(result);
      if (this.target === target) this.setPhase('enteringCode', error);
    } else if (this.target === target) {
      this.lockout.resetAttempts();
      const pairing = { pc: this.createPc(target, result), credentials: result.credentials };
      if (this.dependencies.devices.getPcByHostId(pairing.pc.hostId) === null) await this.storePairing(pairing);
      else this.setPhase('confirmingReplacement', null, pairing);
    }
  }

  async confirmReplacement(): Promise<void> {
    if (this.unconfirmedPairing !== null) await this.storePairing(this.unconfirmedPairing);
  }

  /** Keeps the stored record, and discards the new credentials. */
  declineReplacement(): void {
    this.setPhase('enteringCode');
  }

  private recordFailure(result: PairingFailure): PairingFailure {
    if (result.kind === 'refused' && result.reason === 'badCode') {
      const attemptsLeft = this.lockout.recordFailedAttempt(result.attemptsLeft, result.retryAfterMs);
      return { ...result, attemptsLeft };
    }
    if (result.kind === 'refused' || COUNTED_FAILURE_REASONS.includes(result.reason)) {
      this.lockout.recordFailedAttempt();
    }
    return result;
  }

  private createPc(target: PairingTarget, identity: { hostId?: string; name?: string }): PairedPc {
    const { getRandomBytes, scheduler, settings } = this.dependencies;
    return {
      id: createRandomId(getRandomBytes),
      name: identity.name ?? target.name,
      alias: null,
      hostId: identity.hostId ?? target.hostId ?? formatAddress({ host: target.ip, port: target.port }),
      lastIp: target.ip,
      port: target.port,
      protocolVersion: target.protocolVersion,
      pairedAt: scheduler.getEpochMs(),
      lastConnectedAt: null,
      edge: settings.values.defaultEdge,
      cursorSpeed: DEFAULT_CURSOR_SPEED,
    };
  }

  private async storePairing({ pc, credentials }: NewPairing): Promise<void> {
    const { devices, session, settings } = this.dependencies;
    this.setPhase('submitting');
    try {
      await devices.addPc(pc, credentials);
    } catch {
      return this.setPhase('enteringCode', { kind: 'saveFailed' });
    }
    session.connect(pc.id);
    this.setPhase('paired');
    if (pc.protocolVersion === 1) await settings.updateSettings({ allowUnencryptedPairing: false });
  }

  private setTarget(target: PairingTarget | null): void {
    this.target = target;
    this.setPhase('enteringCode');
  }

  private setPhase(phase: PairingPhase, error: PairingError | null = null, pairing: NewPairing | null = null): void {
    this.phase = phase;
    this.error = error;
    this.unconfirmedPairing = pairing;
  }
}
