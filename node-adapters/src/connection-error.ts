import { ConnectionError, type ConnectionFailureReason } from '@pc-mouse-control/protocol/transport';

const REASONS_BY_ERROR_CODE: Record<string, ConnectionFailureReason> = {
  EACCES: 'permissionDenied',
  EADDRINUSE: 'portInUse',
  EADDRNOTAVAIL: 'networkUnreachable',
  ECONNREFUSED: 'connectionRefused',
  ECONNRESET: 'connectionLost',
  EHOSTUNREACH: 'networkUnreachable',
  ENETDOWN: 'networkUnreachable',
  ENETUNREACH: 'networkUnreachable',
  EPERM: 'permissionDenied',
  ETIMEDOUT: 'timeout',
};

export function convertToConnectionError(error: NodeJS.ErrnoException): ConnectionError {
  if (error instanceof ConnectionError) return error;
  return new ConnectionError(REASONS_BY_ERROR_CODE[error.code ?? ''] ?? 'protocolError', error.message);
}
