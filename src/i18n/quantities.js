const BYTES_PER_KB = 1000;
const BYTES_PER_MB = 1000 * BYTES_PER_KB;

export const formatBytes = (byteCount) =>
  byteCount < BYTES_PER_MB
    ? `${Math.ceil(byteCount / BYTES_PER_KB)}\u00a0KB`
    : `${(byteCount / BYTES_PER_MB).toFixed(1)}\u00a0MB`;

/** "9 min", at least 1; null for no duration. */
export const formatDuration = (t, durationSec) =>
  durationSec > 0 ? t('common.minutes', { count: Math.max(1, Math.round(durationSec / 60)) }) : null;

/** "9:02" */
export const formatPosition = (positionSec) =>
  `${Math.floor(positionSec / 60)}:${String(Math.floor(positionSec % 60)).padStart(2, '0')}`;
