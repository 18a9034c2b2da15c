/** Devices and joined PCs choose their own ids, so transfers keep the two kinds in separate namespaces. */
export function getDevicePeerId(deviceId: string): string {
  return `device:${deviceId}`;
}

export function getJoinedPcPeerId(hostId: string): string {
  return `pc:${hostId}`;
}
