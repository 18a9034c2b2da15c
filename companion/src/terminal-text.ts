import type { StoredFileProblem } from './storage/stored-file';
import type { CommandFailureReason, CommandResult } from './window/window-api';

const JOIN_FAILURE_TEXTS: Partial<Record<CommandFailureReason, string>> = {
  badCode: 'the pairing code is wrong. Check the code that the other PC shows now',
  expired: 'the other PC is not showing a code. Choose Add device there',
  declined: 'the other PC declined to replace its earlier pairing with this PC',
  ownAddress: "that is this PC's own address",
  alreadyJoined: 'a different PC with the same identifier is already joined. Leave it in the window first',
  joinInProgress: 'this PC is already joining another PC',
  noLocalNetwork: 'this PC is not on a local network',
  permissionDenied: 'this PC does not allow the companion to use the network',
  portUnreachable: "the other PC's firewall blocks the port",
  pcNotFound: 'nothing answers there. Check the address, the firewall and that both PCs are on the same network',
  companionNotRunning: 'the companion is not running at that address and port',
  protocolError: 'the program at that address is not a companion',
  connectionLost: 'the connection was lost',
};

const FILE_PROBLEM_TEXTS: Record<StoredFileProblem, string> = {
  damaged: 'is damaged',
  newerVersion: 'was written by a newer version',
  unreadable: 'cannot be read',
};

export function getJoinResultText(address: string, result: CommandResult): string {
  if (result.isSuccess) return `Joined: ${address}`;
  return `Could not join ${address}: ${JOIN_FAILURE_TEXTS[result.reason] ?? result.message ?? result.reason}.`;
}

export function getFileProblemText(filePath: string, problem: StoredFileProblem): string {
  return `${filePath} ${FILE_PROBLEM_TEXTS[problem]}. It is kept as it is, and changes are not saved to it until you reset it in the window.`;
}
