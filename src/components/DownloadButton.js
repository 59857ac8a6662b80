import { useTranslation } from 'react-i18next';

import { useDownloads, useNotice } from '../stores/hooks';
import { COMPACT_MAX_FONT_SCALE } from '../theme';
import { Chip } from './Chip';
import { IconButton } from './IconButton';

const APPEARANCES = {
  none: { icon: 'tray-arrow-down', labelKey: 'downloads.download' },
  queued: { icon: 'progress-clock', labelKey: 'downloads.cancel', color: 'primary' },
  downloading: { icon: 'progress-download', labelKey: 'downloads.cancel', color: 'primary' },
  done: { icon: 'check-circle', labelKey: 'downloads.remove', color: 'auspicious' },
  failed: { icon: 'alert-circle-outline', labelKey: 'downloads.retry', color: 'inauspicious' },
};

/** Starts, cancels, retries or removes the prayer's download. With `hasLabel` it is a chip. */
export function DownloadButton({ prayerId, hasLabel }) {
  const { t } = useTranslation();
  const downloadState = useDownloads((state) => state.downloadsByPrayerId[prayerId]?.state ?? 'none');
  const downloadPrayers = useDownloads((state) => state.downloadPrayers);
  const removeDownloads = useDownloads((state) => state.removeDownloads);
  const showNotice = useNotice((state) => state.showNotice);
  const { icon, labelKey, color } = APPEARANCES[downloadState];

  async function handlePress() {
    if (downloadState === 'none' || downloadState === 'failed') await downloadPrayers([prayerId]);
    else if ((await removeDownloads([prayerId])) && downloadState === 'done') showNotice('downloads.removed');
  }

  const controlProps = { icon, label: t(labelKey), onPress: handlePress };
  return hasLabel ? (
    <Chip {...controlProps} maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE} />
  ) : (
    <IconButton {...controlProps} color={color} />
  );
}
