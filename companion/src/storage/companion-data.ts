import { credentialsSchema } from '@pc-mouse-control/protocol/handshake/credentials';
import { EDGES } from '@pc-mouse-control/protocol/geometry';
import {
  countField,
  createHexField,
  deviceKindField,
  deviceNameField,
  idField,
  portField,
} from '@pc-mouse-control/protocol/messages/fields';
import { createPrivateKey, randomUUID, X509Certificate } from 'node:crypto';
import path from 'node:path';
import * as z from 'zod/mini';
import { placementSchema } from '../features/layout/layout';
import { DEFAULT_SETTINGS, settingsSchema, type Settings } from '../features/settings/settings';
import type { SecretProtector } from '../platform/shell';
import { StoredFile } from './stored-file';

const identitySchema = z.object({ hostId: idField, certificatePem: z.string(), privateKeyPem: z.string() });

const deviceSchema = z.object({
  deviceId: idField,
  name: deviceNameField,
  kind: deviceKindField,
  secret: createHexField(32),
  pairedAtEpochMs: countField,
  lastConnectedAtEpochMs: z.nullable(countField),
  /** `null` until the device's first `deviceInfo`. */
  placement: z.nullable(placementSchema),
});

const joinedPcSchema = z.object({
  hostId: idField,
  name: deviceNameField,
  address: z.object({ host: z.string(), port: portField }),
  credentials: credentialsSchema,
  /** The edge of that PC's screen where this PC sits. */
  edge: z.enum(EDGES),
});

export type Identity = z.infer<typeof identitySchema>;
export type StoredDevice = z.infer<typeof deviceSchema>;
export type StoredJoinedPc = z.infer<typeof joinedPcSchema>;

/** Separate files, so that damage to one leaves the others usable. */
export interface CompanionData {
  identity: Identity;
  devices: StoredFile<StoredDevice[]>;
  joinedPcs: StoredFile<StoredJoinedPc[]>;
  settings: StoredFile<Settings>;
  allFiles: Pick<StoredFile<unknown>, 'events' | 'filePath' | 'problem' | 'moveAside'>[];
}

/** Stores a value as one protected string of JSON. */
function createProtectedField<Value>(
  schema: z.ZodMiniType<Value, Value>,
  protector: SecretProtector,
): z.ZodMiniType<Value> {
  return z.codec(z.string(), schema, {
    decode: (protectedText) => JSON.parse(protector.unprotectSecret(protectedText)) as Value,
    encode: (value) => protector.protectSecret(JSON.stringify(value)),
  });
}

function hasMatchingKey({ certificatePem, privateKeyPem }: Identity): boolean {
  return new X509Certificate(certificatePem).checkPrivateKey(createPrivateKey(privateKeyPem));
}

async function createIdentity(): Promise<Identity> {
  // The certificate library is large, and needed once.
  const { createTlsIdentity } = await import('@pc-mouse-control/node-adapters/create-tls-identity');
  return { hostId: randomUUID(), ...(await createTlsIdentity()) };
}

/** Loads the files in `dataDirectory`, which must exist, and creates the PC's identity on the first run. */
export async function openCompanionData(dataDirectory: string, protector: SecretProtector): Promise<CompanionData> {
  const openFile = <Value>(fileName: string, schema: z.ZodMiniType<Value>, defaultValue: Value): StoredFile<Value> =>
    new StoredFile(path.join(dataDirectory, fileName), schema, defaultValue);

  const storedIdentitySchema = z
    .extend(identitySchema, { privateKeyPem: createProtectedField(z.string(), protector) })
    .check(z.refine(hasMatchingKey));
  const storedDeviceSchema = z.extend(deviceSchema, { secret: createProtectedField(createHexField(32), protector) });
  const storedPcSchema = z.extend(joinedPcSchema, { credentials: createProtectedField(credentialsSchema, protector) });

  const identityFile = openFile<Identity | null>('identity.json', z.nullable(storedIdentitySchema), null);
  const devices = openFile('devices.json', z.array(storedDeviceSchema), []);
  const joinedPcs = openFile('joined-pcs.json', z.array(storedPcSchema), []);
  const settings = openFile('settings.json', settingsSchema, DEFAULT_SETTINGS);

  const identity = identityFile.value ?? (await createIdentity());
  if (identityFile.value === null) identityFile.saveValue(identity);
  return { identity, devices, joinedPcs, settings, allFiles: [identityFile, devices, joinedPcs, settings] };
}
