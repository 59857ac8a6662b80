import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '../../components/Card';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Chevron, ListRow } from '../../components/ListRow';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollPage } from '../../components/ScrollPage';
import { SectionTitle } from '../../components/SectionTitle';
import { useCity } from '../../hooks/useClock';
import { useLocalize } from '../../hooks/useLocalize';
import { formatBytes } from '../../i18n/quantities';
import { SCRIPTS } from '../../services/prayers/scripts';
import { LANGUAGES, MONTH_RECKONINGS, THEME_NAMES } from '../../services/settings';
import { selectUsedBytes } from '../../stores/downloadsStore';
import { useDownloads, useLibrary, useNotice, useSettings } from '../../stores/hooks';
import { CatalogCheckRow } from './CatalogCheckRow';
import { ChoiceRow } from './ChoiceRow';
import { FontScaleRow } from './FontScaleRow';

export function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const localize = useLocalize();
  const city = useCity();
  const favouriteDeityId = useSettings((state) => state.favouriteDeityId);
  const favouriteDeity = useLibrary((state) => state.deitiesById.get(favouriteDeityId));
  const hasHistory = useLibrary((state) => state.recentPrayerIds.length > 0);
  const clearHistory = useLibrary((state) => state.clearHistory);
  const usedBytes = useDownloads(selectUsedBytes);
  const showNotice = useNotice((state) => state.showNotice);
  const [isConfirming, setIsConfirming] = useState(false);

  const getLinkProps = (screenName) => ({ trailing: <Chevron />, onPress: () => navigation.navigate(screenName) });

  async function confirmClearing() {
    if (await clearHistory()) showNotice('settings.historyCleared');
  }

  return (
    <>
      <ScreenHeader hasBackButton title={t('settings.title')} />
      <ScrollPage>
        <SectionTitle>{t('common.tabs.Prayers')}</SectionTitle>
        <RowGroup>
          <ChoiceRow icon="script-text-outline" field="script" values={SCRIPTS} labelsKey="library.scripts" />
          <FontScaleRow />
          <ListRow
            icon="heart-outline"
            title={t('settings.favouriteDeity')}
            subtitle={localize(favouriteDeity, 'name') ?? t('settings.noFavourite')}
            {...getLinkProps('DeityPicker')}
          />
        </RowGroup>
        <SectionTitle>{t('common.tabs.Panchang')}</SectionTitle>
        <RowGroup>
          <ListRow
            icon="map-marker-outline"
            title={t('settings.city')}
            subtitle={localize(city, 'name')}
            {...getLinkProps('CityPicker')}
          />
          <ChoiceRow
            icon="moon-waning-crescent"
            field="monthReckoning"
            values={MONTH_RECKONINGS}
            labelsKey="settings.monthReckonings"
            hint={t('settings.monthReckoningHint')}
          />
        </RowGroup>
        <SectionTitle>{t('settings.appearance')}</SectionTitle>
        <RowGroup>
          <ChoiceRow icon="theme-light-dark" field="theme" values={THEME_NAMES} labelsKey="settings.themes" />
          <ChoiceRow icon="translate" field="language" values={LANGUAGES} labelsKey="settings.languages" />
        </RowGroup>
        <SectionTitle>{t('settings.onThisPhone')}</SectionTitle>
        <RowGroup>
          <CatalogCheckRow />
          <ListRow
            icon="tray-arrow-down"
            title={t('downloads.title')}
            subtitle={t('settings.storageUsed', { size: formatBytes(usedBytes) })}
            {...getLinkProps('Downloads')}
          />
          <ListRow
            icon="history"
            title={t('settings.clearHistory')}
            disabled={!hasHistory}
            onPress={() => setIsConfirming(true)}
          />
          <ListRow icon="information-outline" title={t('settings.about.title')} {...getLinkProps('About')} />
        </RowGroup>
      </ScrollPage>
      {isConfirming && (
        <ConfirmDialog
          title={t('settings.clearHistoryTitle')}
          message={t('settings.clearHistoryMessage')}
          confirmLabel={t('settings.clear')}
          onConfirm={confirmClearing}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
