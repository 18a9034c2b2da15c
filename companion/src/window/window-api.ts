/**
 * The contract between the companion and its window; it imports nothing that a browser lacks. The window's URL is
 * `http://127.0.0.1:PORT/TOKEN/`, and every path here is relative to it, so that each request carries the token.
 */
import { EDGES, type Edge, type Size } from '@pc-mouse-control/protocol/geometry';
import type { ConnectionState } from '@pc-mouse-control/protocol/connection/client-session';
import type { PairingCodeState } from '@pc-mouse-control/protocol/handshake/pairing-code-issuer';
import { idField, type DeviceKind } from '@pc-mouse-control/protocol/messages/fields';
import type { ControlUnavailableReason } from '@pc-mouse-control/protocol/messages/input';
import type { AddressProblem } from '@pc-mouse-control/protocol/address';
import type { TransferRow } from '@pc-mouse-control/protocol/transfer/transfer';
import * as z from 'zod/mini';
import type { HostProblem, JoinProblem } from '../features/diagnostics/diagnosis';
import type { PointerOwner } from '../features/input/sharing-state';
import { placementSchema, type Placement, type Zone } from '../features/layout/layout';
import type { Notice } from '../features/notices/notice';
import type { PendingReplacement } from '../features/pairing/replacement-prompt';
import { settingsSchema, type Settings } from '../features/settings/settings';
import { transferCommandSchemas } from '../features/transfer/transfer-commands';
import type { Monitor } from '../platform/desktop';

/** A WebSocket that carries `WindowEvent`s as JSON, starting with all `transferRows` and the `state`. */
export const STATE_PATH = 'api/state';
/** POST a `WindowCommand` as JSON; the response is a `CommandResult`. */
export const COMMAND_PATH = 'api/command';
/** POST the whole file to this path plus its key, after an `uploadRequest` for that key. */
export const UPLOAD_PATH_PREFIX = 'api/uploads/';
/**
 * A file up to this size may instead be one binary message on the WebSocket: its key, a line feed, then its bytes. A
 * browser sends that about three times as fast as a request.
 */
export const MAX_SOCKET_UPLOAD_BYTES = 256 * 1024;
/** POST; the response is a JSON string, a URL that redirects to the window once and does not contain the token. */
export const LAUNCH_URL_PATH = 'api/launch-url';

export interface WindowDevice {
  deviceId: string;
  name: string;
  kind: DeviceKind;
  /** `controlling`: the device has the pointer. `viewing`: it views this PC. */
  state: 'offline' | 'connected' | 'controlling' | 'viewing';
  /** Why a connected device cannot take the pointer, or `null`. */
  controlProblem: ControlUnavailableReason | 'controlUnavailable' | null;
  host: string | null;
  roundTripMs: number | null;
  screenSize: Size | null;
  /** `null` until the device first connects. */
  placement: Placement | null;
  pairedAtEpochMs: number;
  lastConnectedAtEpochMs: number | null;
}

export interface WindowDiscoveredPc {
  hostId: string;
  name: string;
  /** `HOST:PORT`. */
  address: string;
}

/** A PC whose mouse and keyboard can control this one. */
export interface WindowJoinedPc extends WindowDiscoveredPc {
  /** The edge of that PC's screen where this PC sits. */
  edge: Edge;
  state: ConnectionState;
  problem: JoinProblem | null;
  /** Whether it answers discovery. A connected PC that does not means that discovery is blocked. */
  isDiscovered: boolean;
  roundTripMs: number | null;
}

export interface WindowDiagnostics {
  /** In the order in which to fix them. */
  problems: HostProblem[];
  /** The UDP port of discovery. */
  discoveryPort: number;
  /** Whether this desktop has a firewall check. */
  isFirewallChecked: boolean;
}

export interface WindowFileProblem {
  filePath: string;
  problem: 'damaged' | 'newerVersion' | 'unreadable';
}

export interface TransferPeer {
  peerId: string;
  name: string;
  kind: DeviceKind;
  isConnected: boolean;
  /** `false` for the second pairing with a PC that is paired both ways, which only names rows. */
  isDestination: boolean;
}

export interface WindowState {
  pc: { name: string; hosts: string[]; port: number };
  pairing: PairingCodeState;
  /** A device that proved the code and claims the id of a paired one. */
  pendingReplacement: PendingReplacement | null;
  devices: WindowDevice[];
  /** One zone for each placed device. A connected device also takes the share of offline ones on its segment. */
  layout: { monitors: Monitor[]; zones: Zone[] };
  isPaused: boolean;
  pointerOwner: PointerOwner;
  /** Newest first. */
  notices: Notice[];
  /** Other PCs on the network that this one has not joined. */
  discoveredPcs: WindowDiscoveredPc[];
  joinedPcs: WindowJoinedPc[];
  /** `confirming`: the other PC asks its user whether to replace an earlier pairing. */
  joinStep: 'idle' | 'pairing' | 'confirming';
  diagnostics: WindowDiagnostics;
  settings: Settings;
  /** The directory in effect. While `isSetByFlag`, the setting does not apply. */
  receiveDirectory: { path: string; isSetByFlag: boolean };
  /** `null` where the desktop has no autostart. `isOffered` holds from the first pairing until `setAutostart`. */
  autostart: { isEnabled: boolean; isOffered: boolean } | null;
  /** Files that could not be loaded. They are untouched, and changes to their data are not saved until `resetFile`. */
  fileProblems: WindowFileProblem[];
  pendingApproval: { approvalId: string; deviceId: string; deviceName: string; expiresAtEpochMs: number } | null;
  activeShare: { deviceId: string; deviceName: string; startedAtEpochMs: number } | null;
  transferPeers: TransferPeer[];
}

export type WindowEvent =
  | { type: 'state'; state: WindowState }
  /** Replace rows by `id`, and append new ones. The first such event of a connection holds every row, oldest first. */
  | { type: 'transferRows'; updatedRows: TransferRow[]; removedIds: string[] }
  | { type: 'uploadRequest'; uploadKey: string };

const edgeField = z.enum(EDGES);

export const windowCommandSchema = z.discriminatedUnion('type', [
  // "Add device" and "New code".
  z.object({ type: z.literal('openPairing') }),
  z.object({ type: z.literal('closePairing') }),
  z.object({ type: z.literal('answerReplacement'), deviceId: idField, isAllowed: z.boolean() }),
  z.object({ type: z.literal('removeDevice'), deviceId: idField }),
  z.object({ type: z.literal('placeDevice'), deviceId: idField, placement: placementSchema }),
  z.object({ type: z.literal('setPaused'), isPaused: z.boolean() }),
  z.object({ type: z.literal('dismissNotice'), noticeId: z.int() }),
  // `address` and `code` are as typed. After `alreadyJoined`, leave that PC first.
  z.object({ type: z.literal('joinPc'), address: z.string(), code: z.string(), edge: edgeField }),
  z.object({ type: z.literal('leavePc'), hostId: idField }),
  z.object({ type: z.literal('reconnectPc'), hostId: idField }),
  z.object({ type: z.literal('setJoinedEdge'), hostId: idField, edge: edgeField }),
  z.object({ type: z.literal('refreshDiagnostics') }),
  z.object({ type: z.literal('openFirewallSettings'), problem: z.enum(['publicProfile', 'blockRule']) }),
  z.object({ type: z.literal('updateSettings'), changes: z.partial(settingsSchema) }),
  // Also answers the offer.
  z.object({ type: z.literal('setAutostart'), isEnabled: z.boolean() }),
  // Renames a file of `fileProblems`, and saves again.
  z.object({ type: z.literal('resetFile'), filePath: z.string() }),
  z.object({ type: z.literal('answerApproval'), approvalId: idField, isApproved: z.boolean() }),
  z.object({ type: z.literal('stopSharing') }),
  // Does nothing: a second start uses it to find the running companion.
  z.object({ type: z.literal('ping') }),
  z.object({ type: z.literal('quit') }),
  ...transferCommandSchemas,
]);

export type WindowCommand = z.infer<typeof windowCommandSchema>;

export type JoinFailureReason =
  | AddressProblem
  | JoinProblem
  | 'invalidCode'
  | 'badCode'
  | 'expired'
  | 'declined'
  | 'ownAddress'
  | 'alreadyJoined'
  | 'joinInProgress';

export type CommandFailureReason =
  | JoinFailureReason
  | 'invalidCommand'
  /** The device, PC or file no longer exists. */
  | 'notFound'
  /** The receive directory is not an absolute path to a directory that can be written to. */
  | 'invalidDirectory'
  | 'saveFailed'
  /** `message` says why, for users. */
  | 'transferCommandFailed'
  /** This desktop lacks the capability. */
  | 'unsupported'
  | 'unexpectedError';

export interface CommandFailure {
  isSuccess: false;
  reason: CommandFailureReason;
  /** The error's own text, with `saveFailed`, `transferCommandFailed` and `unexpectedError`. */
  message?: string;
  /** With `badCode`. */
  attemptsLeft?: number;
  retryAfterMs?: number;
}

export type CommandResult = { isSuccess: true } | CommandFailure;
