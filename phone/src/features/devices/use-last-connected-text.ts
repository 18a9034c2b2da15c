import { formatLastConnected } from '@pc-mouse-control/presentation/formatters';
import { useEffect, useState } from 'react';
import type { PairedPc } from '../../storage/paired-pc-repository';

const REFRESH_INTERVAL_MS = 60_000;

export function useLastConnectedText(pc: PairedPc): string {
  const [nowEpochMs, setNowEpochMs] = useState(Date.now);
  useEffect(() => {
    const interval = setInterval(() => setNowEpochMs(Date.now()), REFRESH_INTERVAL_MS);
    return () => clearInterval(interval);
  }, []);
  return formatLastConnected(pc.lastConnectedAt, nowEpochMs);
}
