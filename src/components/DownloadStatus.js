import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDownloads } from '../stores/hooks';
import { spacing } from '../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { InlineNotice } from './InlineNotice';
import { ProgressLine } from './ProgressLine';

/** The only component that a progress tick re-renders. */
function DownloadProgress({ prayerId, downloadState }) {
  const { t } = useTranslation();
  const percent = useDownloads((state) => Math.floor((state.progressByPrayerId[prayerId] ?? 0) * 100));
  return (
    <View accessible style={styles.progress}>
      <ProgressLine fraction={percent / 100} style={styles.progressLine} />
      <AppText variant="caption" color="onSurfaceVariant" style={styles.progressLabel}>
        {t(`downloads.states.${downloadState}`, { percent })}
      </AppText>
    </View>
  );
}

/** The progress of an unfinished download, or its failure with Retry; otherwise nothing. */
export function DownloadStatus({ prayerId, style }) {
  const { t } = useTranslation();
  const downloadState = useDownloads((state) => state.downloadsByPrayerId[prayerId]?.state);
  const downloadPrayers = useDownloads((state) => state.downloadPrayers);
  if (!downloadState || downloadState === 'done') return null;
  return (
    <View style={style}>
      {downloadState === 'failed' ? (
        <InlineNotice isError icon="alert-circle-outline" message={t('downloads.states.failed')}>
          <Button variant="text" label={t('common.retry')} onPress={() => downloadPrayers([prayerId])} />
        </InlineNotice>
      ) : (
        <DownloadProgress prayerId={prayerId} downloadState={downloadState} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  progressLine: { flex: 1, minWidth: 48 },
  progressLabel: { flexShrink: 1 },
});
