import type { ControlUnavailableReason } from '@pc-mouse-control/protocol/messages/input';
import type { CaptureEndReason } from '../../platform/input';

export type NoticeReason =
  | Exclude<CaptureEndReason, 'escapeChord'>
  | ControlUnavailableReason
  /** `controlUnavailable` without a known reason. */
  | 'controlUnavailable'
  | 'disconnected'
  | 'clipboardTooLarge'
  | 'copyFailed'
  | 'saveFailed'
  | 'paused'
  | 'resumed';

export interface Notice {
  noticeId: number;
  reason: NoticeReason;
  /** For users. */
  text: string;
  createdAtEpochMs: number;
}

export function getNoticeText(reason: NoticeReason, peerName: string): string {
  const texts: Record<NoticeReason, string> = {
    watchdog: `${peerName} stopped responding, so the pointer is back on this PC`,
    disconnected: `${peerName} disconnected, so the pointer is back on this PC`,
    screenLocked: 'The pointer is back because this PC was locked or showed a security prompt',
    elevatedWindow: 'The pointer is back because a window running as administrator came to the front',
    grabFailed: 'Another app is holding the mouse or keyboard. Close its menu and try again',
    error: 'The mouse could not be captured, so the pointer is back on this PC',
    serviceOff: `Turn on the Pc Mouse Control accessibility service on ${peerName}`,
    locked: `Unlock ${peerName} to control it`,
    viewing: `${peerName} is viewing this PC, so the pointer stays here`,
    busy: `${peerName} is paused or busy with another PC`,
    controlUnavailable: `${peerName} cannot be controlled right now`,
    clipboardTooLarge: 'The copied text is too long to paste on another device. Send it as a file',
    copyFailed: 'The text could not be copied, because another app is using the clipboard',
    saveFailed: 'A change could not be saved. Check that this PC has free disk space',
    paused: 'Sharing is paused. Press Ctrl+Alt+P to resume',
    resumed: 'Sharing is on',
  };
  return texts[reason];
}
