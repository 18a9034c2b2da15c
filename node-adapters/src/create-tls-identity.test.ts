import 'reflect-metadata';
import { KeyUsageFlags, X509Certificate } from '@peculiar/x509';
import { createTlsIdentity } from './create-tls-identity';

test('the certificate has one extension, which allows signatures', async () => {
  const { certificatePem } = await createTlsIdentity();

  expect(new X509Certificate(certificatePem).extensions).toMatchObject([{ usages: KeyUsageFlags.digitalSignature }]);
});
