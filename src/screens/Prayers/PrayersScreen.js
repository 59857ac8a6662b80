import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '../../components/Card';
import { DeityGrid } from '../../components/DeityGrid';
import { GroupIcon } from '../../components/GroupTiles';
import { Chevron, ListRow } from '../../components/ListRow';
import { ScreenHeader, SearchButton } from '../../components/ScreenHeader';
import { ScrollPage } from '../../components/ScrollPage';
import { SectionTitle } from '../../components/SectionTitle';
import { getGroupId, GROUP_IDS } from '../../services/prayers/categories';
import { useLibrary } from '../../stores/hooks';

export function PrayersScreen({ navigation }) {
  const { t } = useTranslation();
  const prayers = useLibrary((state) => state.prayers);
  const scrollRef = useRef(null);
  useScrollToTop(scrollRef);

  function describeGroup(groupId) {
    const count = prayers.filter(({ category }) => getGroupId(category) === groupId).length;
    return [t(`library.groupDescriptions.${groupId}`), count].filter(Boolean).join(' · ');
  }

  return (
    <>
      <ScreenHeader title={t('common.tabs.Prayers')}>
        <SearchButton />
      </ScreenHeader>
      <ScrollPage ref={scrollRef}>
        <RowGroup>
          {GROUP_IDS.map((groupId) => (
            <ListRow
              key={groupId}
              leading={<GroupIcon groupId={groupId} />}
              title={t(`library.groups.${groupId}`)}
              titleVariant="heading"
              subtitle={describeGroup(groupId)}
              trailing={<Chevron />}
              onPress={() => navigation.navigate('PrayerList', { groupId })}
            />
          ))}
        </RowGroup>
        <SectionTitle>{t('library.byDeity')}</SectionTitle>
        <DeityGrid onSelect={(deityId) => navigation.navigate('PrayerList', { deityId })} />
      </ScrollPage>
    </>
  );
}
