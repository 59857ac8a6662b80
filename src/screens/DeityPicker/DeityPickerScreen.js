import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { DeityGrid } from '../../components/DeityGrid';
import { ListRow, RadioMark } from '../../components/ListRow';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollPage } from '../../components/ScrollPage';
import { useSettings } from '../../stores/hooks';
import { CARD_GAP } from '../../theme';

export function DeityPickerScreen({ navigation }) {
  const { t } = useTranslation();
  const selectedId = useSettings((state) => state.favouriteDeityId);
  const updateSettings = useSettings((state) => state.updateSettings);

  function selectDeity(favouriteDeityId) {
    updateSettings({ favouriteDeityId });
    navigation.goBack();
  }

  return (
    <>
      <ScreenHeader hasBackButton title={t('settings.favouriteDeity')} />
      <ScrollPage contentStyle={{ gap: CARD_GAP }}>
        <Card>
          <ListRow
            role="radio"
            aria-checked={selectedId === null}
            title={t('settings.noFavourite')}
            subtitle={t('settings.noFavouriteHint')}
            trailing={<RadioMark isSelected={selectedId === null} />}
            onPress={() => selectDeity(null)}
          />
        </Card>
        <DeityGrid selectedId={selectedId} onSelect={selectDeity} />
      </ScrollPage>
    </>
  );
}
