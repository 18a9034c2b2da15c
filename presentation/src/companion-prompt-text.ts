/** The text of the companion's native windows, on every desktop. */
export const PROMPT_TEXT = {
  windowTitle: 'Pc Mouse Control',
  approvalIntroduction: 'If you allow it, this device can:',
  approvalPermissions: ['See your screen', 'Hear your sound', 'Use your mouse and keyboard'],
  allow: 'Allow',
  deny: 'Deny',
  stop: 'Stop',
} as const;

export function formatApprovalTitle(deviceName: string): string {
  return `Let ${deviceName} control this PC?`;
}

export function formatApprovalCountdown(remainingMs: number): string {
  return `Denied in ${Math.max(Math.ceil(remainingMs / 1000), 0)} s`;
}

export function formatSharingIndicator(deviceName: string): string {
  return `Sharing your screen with ${deviceName}`;
}
