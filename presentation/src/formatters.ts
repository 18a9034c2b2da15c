import dayjs from 'dayjs';

const BYTE_UNITS = ['B', 'KB', 'MB', 'GB', 'TB'];
const BYTES_PER_UNIT = 1024;
const MAX_UNIT_VALUE = 999.5;

/** `1536` is `1.5 KB`. The number has at most three digits. */
export function formatBytes(byteCount: number): string {
  let value = byteCount;
  let unitIndex = 0;
  while (value >= MAX_UNIT_VALUE && unitIndex < BYTE_UNITS.length - 1) {
    value /= BYTES_PER_UNIT;
    unitIndex += 1;
  }
  const fractionDigitCount = unitIndex > 0 && value < 100 ? 1 : 0;
  return `${Number(value.toFixed(fractionDigitCount))} ${BYTE_UNITS[unitIndex]}`;
}

export function formatSpeed(bytesPerSecond: number): string {
  return `${formatBytes(bytesPerSecond)}/s`;
}

/** Rounds up: `42 s`, `3 min`, `1 h 5 min`. */
export function formatDuration(durationMs: number): string {
  const seconds = Math.max(0, Math.ceil(durationMs / 1000));
  if (seconds < 60) return `${seconds} s`;
  const minutes = Math.ceil(seconds / 60);
  if (minutes < 60) return `${minutes} min`;
  const hoursText = `${Math.floor(minutes / 60)} h`;
  return minutes % 60 === 0 ? hoursText : `${hoursText} ${minutes % 60} min`;
}

/** Rounds up to whole seconds: `1:00`, `0:07`. */
export function formatCountdown(remainingMs: number): string {
  const seconds = Math.max(0, Math.ceil(remainingMs / 1000));
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** `just now`, `5 min ago`, `today at 09:30`, `yesterday at 09:30`, `3 Jan` or `3 Jan 2025`. */
export function formatPastTime(epochMs: number, nowEpochMs: number): string {
  const time = dayjs(epochMs);
  const now = dayjs(nowEpochMs);
  const elapsedMinutes = now.diff(time, 'minute');
  if (elapsedMinutes < 1) return 'just now';
  if (elapsedMinutes < 60) return `${elapsedMinutes} min ago`;
  if (time.isSame(now, 'day')) return time.format('[today at] HH:mm');
  if (time.isSame(now.subtract(1, 'day'), 'day')) return time.format('[yesterday at] HH:mm');
  return time.format(time.isSame(now, 'year') ? 'D MMM' : 'D MMM YYYY');
}

export function formatLastConnected(epochMs: number | null, nowEpochMs: number): string {
  return epochMs === null ? 'Not connected yet' : `Last connected ${formatPastTime(epochMs, nowEpochMs)}`;
}

export function formatRoundTrip(roundTripMs: number): string {
  return roundTripMs < 1 ? '<1 ms' : `${Math.round(roundTripMs)} ms`;
}

/** `1 file`, `2,000 files`. `singularNoun` must form its plural with "s". */
export function formatCount(count: number, singularNoun: string): string {
  return `${count.toLocaleString('en-US')} ${singularNoun}${count === 1 ? '' : 's'}`;
}

/** `123456` is `123 456`. */
export function formatPairingCode(code: string): string {
  return `${code.slice(0, 3)} ${code.slice(3)}`;
}
