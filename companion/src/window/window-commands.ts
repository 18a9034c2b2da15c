import { isLoopbackHost, parseTypedAddress } from '@pc-mouse-control/protocol/address';
import { parsePairingCode } from '@pc-mouse-control/protocol/handshake/pairing-code';
import type { Scheduler } from '@pc-mouse-control/protocol/scheduler';
import type { Services } from '../create-services';
import { diagnoseConnectionFailure } from '../features/diagnostics/diagnosis';
import { isWritableDirectory } from '../features/settings/settings-store';
import { TransferCommandError } from '../features/transfer/transfer-service';
import { StorageError } from '../storage/stored-file';
import { windowCommandSchema } from './window-api';
import type { CommandFailure, CommandFailureReason, CommandResult, WindowCommand } from './window-api';

export interface CommandContext {
  services: Services;
  scheduler: Scheduler;
  /** The port that devices connect to. */
  port: number;
  quit(): void;
}

type CommandOfType<Type extends WindowCommand['type']> = Extract<WindowCommand, { type: Type }>;

function createFailure(reason: CommandFailureReason): CommandFailure {
  return { isSuccess: false, reason };
}

async function joinPc(
  { services, port }: CommandContext,
  command: CommandOfType<'joinPc'>,
): Promise<CommandFailure | void> {
  const { joinedPcs, diagnostics } = services;
  const { address, problem } = parseTypedAddress(command.address);
  if (address === null) return createFailure(problem);
  const code = parsePairingCode(command.code);
  if (code === null) return createFailure('invalidCode');
  const isOwnHost = isLoopbackHost(address.host) || diagnostics.hosts.includes(address.host);
  if (isOwnHost && address.port === port) return createFailure('ownAddress');

  const result = await joinedPcs.joinPc(address, code, command.edge);
  switch (result.kind) {
    case 'rejected':
      return createFailure(result.reason);
    case 'refused':
      return { ...createFailure(result.reason), attemptsLeft: result.attemptsLeft, retryAfterMs: result.retryAfterMs };
    case 'failed': {
      const isDiscovered = joinedPcs
        .getDiscoveredPcs()
        .some((pc) => pc.ip === address.host && pc.port === address.port);
      const hasLocalNetwork = diagnostics.hosts.length > 0;
      return createFailure(diagnoseConnectionFailure(result.reason, { hasLocalNetwork, isDiscovered }));
    }
  }
}

function runJoinedPcCommand(
  { joinedPcs }: Services,
  command: CommandOfType<'leavePc' | 'reconnectPc' | 'setJoinedEdge'>,
): CommandFailure | void {
  const connection = joinedPcs.getConnection(command.hostId);
  if (connection === undefined) return createFailure('notFound');
  if (command.type === 'leavePc') return joinedPcs.leavePc(command.hostId);
  if (command.type === 'reconnectPc') return connection.connect();
  // That PC owns the layout, so the request is pointless without it.
  if (connection.session.state !== 'connected') return createFailure('connectionLost');
  connection.updateRecord({ edge: command.edge });
  connection.sendDeviceInfo();
}

async function applyCommand(context: CommandContext, command: WindowCommand): Promise<CommandFailure | void> {
  const { services } = context;
  const { platform, pairedDevices, settingsStore } = services;
  switch (command.type) {
    case 'openPairing':
      return services.codeIssuer.open();
    case 'closePairing':
      return services.codeIssuer.close();
    case 'answerReplacement':
      return services.replacementPrompt.answerRequest(command.deviceId, command.isAllowed);
    case 'removeDevice':
      if (pairedDevices.getDevice(command.deviceId) === undefined) return createFailure('notFound');
      return pairedDevices.removeDevice(command.deviceId);
    case 'placeDevice':
      if (pairedDevices.getDevice(command.deviceId) === undefined) return createFailure('notFound');
      return pairedDevices.placeDevice(command.deviceId, command.placement);
    case 'setPaused':
      return services.sharingState.setPaused(command.isPaused);
    case 'dismissNotice':
      return services.notices.dismissNotice(command.noticeId);
    case 'joinPc':
      return joinPc(context, command);
    case 'leavePc':
    case 'reconnectPc':
    case 'setJoinedEdge':
      return runJoinedPcCommand(services, command);
    case 'refreshDiagnostics':
      return services.diagnostics.refreshProblems();
    case 'openFirewallSettings':
      return platform.firewall?.openSettings(command.problem) ?? createFailure('unsupported');
    case 'updateSettings': {
      const { receiveDirectory } = command.changes;
      if (receiveDirectory && !(await isWritableDirectory(receiveDirectory))) return createFailure('invalidDirectory');
      return settingsStore.updateSettings(command.changes);
    }
    case 'setAutostart':
      return platform.autostart === null ? createFailure('unsupported') : settingsStore.setAutostart(command.isEnabled);
    case 'resetFile': {
      const file = services.data.allFiles.find(({ filePath }) => filePath === command.filePath);
      return file === undefined ? createFailure('notFound') : file.moveAside(context.scheduler.getEpochMs());
    }
    case 'answerApproval':
      return services.remoteView.answerApproval(command.approvalId, command.isApproved);
    case 'stopSharing':
      return services.remoteView.stopSharing();
    case 'ping':
      return;
    case 'quit':
      return context.quit();
    default:
      return services.transfers.runCommand(command);
  }
}

function getErrorReason(error: unknown): CommandFailureReason {
  if (error instanceof StorageError) return 'saveFailed';
  return error instanceof TransferCommandError ? 'transferCommandFailed' : 'unexpectedError';
}

/** Validates `input` as a `WindowCommand` and runs it. Never rejects. */
export async function runWindowCommand(context: CommandContext, input: unknown): Promise<CommandResult> {
  const command = windowCommandSchema.safeParse(input).data;
  if (command === undefined) return createFailure('invalidCommand');
  try {
    return (await applyCommand(context, command)) ?? { isSuccess: true };
  } catch (error) {
    return { ...createFailure(getErrorReason(error)), message: (error as Error).message };
  }
}
