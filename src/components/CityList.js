import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocalize } from '../hooks/useLocalize';
import { findCity, listCities, listPopularCities, searchCities } from '../services/cities';
import { EmptyState } from './EmptyState';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { SearchField } from './SearchField';
import { SectionedList } from './SectionedList';

/** A search field over the bundled cities. */
export function CityList({ selectedId, onSelect }) {
  const { t, i18n } = useTranslation();
  const localize = useLocalize();
  const [query, setQuery] = useState('');
  const [initialId] = useState(selectedId);

  const sections = useMemo(() => {
    if (query.trim() !== '') return [{ items: searchCities(query) }];
    return [
      { title: t('settings.cities.suggested'), items: [...new Set([findCity(initialId), ...listPopularCities()])] },
      { title: t('settings.cities.all'), items: listCities(i18n.language) },
    ];
  }, [query, initialId, t, i18n.language]);

  const renderCity = (city) => (
    <ListRow
      role="radio"
      aria-checked={city.id === selectedId}
      title={localize(city, 'name')}
      titleVariant="bodyStrong"
      subtitle={`${i18n.language === 'hi' ? city.name : city.nameHi} · ${localize(city, 'state')}`}
      trailing={city.id === selectedId && <Icon name="check-circle" color="primary" />}
      onPress={() => onSelect(city.id)}
    />
  );

  return (
    <>
      <SearchField label={t('settings.cities.search')} value={query} onChangeText={setQuery} />
      {sections[0].items.length > 0 ? (
        <SectionedList sections={sections} renderRow={renderCity} resetKey={query} />
      ) : (
        <EmptyState
          icon="map-search-outline"
          title={t('settings.cities.noMatch')}
          message={t('settings.cities.noMatchMessage')}
          action={{ label: t('settings.cities.showAll'), variant: 'outlined', onPress: () => setQuery('') }}
        />
      )}
    </>
  );
}
