import { createHash, X509Certificate } from 'node:crypto';

export interface TlsIdentity {
  certificatePem: string;
  privateKeyPem: string;
}

export function computeFingerprint(certificateDer: Uint8Array): string {
  return createHash('sha256').update(certificateDer).digest('hex');
}

export function getCertificateFingerprint({ certificatePem }: TlsIdentity): string {
  return computeFingerprint(new X509Certificate(certificatePem).raw);
}
