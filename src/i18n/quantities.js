const BYTES_PER_KB = 1000;
const BYTES_PER_MB = 1000 * BYTES_PER_KB;

export const formatBytes = (byteCount) =>
  byteCount < BYTES_PER_MB
    ? `${Math.ceil(byteCount / BYTES_PER_KB)}\u00a0KB`
    : `${(byteCount / BYTES_PER_MB).toFixed(1)}\u00a0MB`;

/** "13 sec" or "9 min"; null for no duration. */
export function formatDuration(t, durationSec) {
  if (durationSec === 0) return null;
  return durationSec < 60
    ? t('common.seconds', { count: durationSec })
    : t('common.minutes', { count: Math.round(durationSec / 60) });
}

/** "9:02" */
export const formatPosition = (positionSec) =>
  `${Math.floor(positionSec / 60)}:${String(Math.floor(positionSec % 60)).padStart(2, '0')}`;
