import { createTlsIdentity } from '@pc-mouse-control/node-adapters/create-tls-identity';
import type { ProtocolVersion } from '@pc-mouse-control/protocol/connection/peer-link';
import type { FakePc, FakePcOptions } from './fake-pc';
import { Version1Pc } from './version-1-pc';
import { Version2Pc } from './version-2-pc';

export async function startFakePc(protocolVersion: ProtocolVersion, options: FakePcOptions): Promise<FakePc> {
  const pc = protocolVersion === 1 ? new Version1Pc(options) : new Version2Pc(options, await createTlsIdentity());
  await pc.start();
  return pc;
}
