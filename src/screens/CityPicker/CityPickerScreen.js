import { useTranslation } from 'react-i18next';

import { CityList } from '../../components/CityList';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useSettings } from '../../stores/hooks';

export function CityPickerScreen({ navigation }) {
  const { t } = useTranslation();
  const selectedId = useSettings((state) => state.cityId);
  const updateSettings = useSettings((state) => state.updateSettings);

  function selectCity(cityId) {
    updateSettings({ cityId });
    navigation.goBack();
  }

  return (
    <>
      <ScreenHeader hasBackButton title={t('settings.cities.title')} />
      <CityList selectedId={selectedId} onSelect={selectCity} />
    </>
  );
}
