import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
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

  const countPrayers = (groupId) => prayers.filter(({ category }) => getGroupId(category) === groupId).length;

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
              subtitle={t(`library.groupDescriptions.${groupId}`)}
              trailing={
                <>
                  <AppText variant="caption" color="onSurfaceVariant">
                    {countPrayers(groupId)}
                  </AppText>
                  <Chevron />
                </>
              }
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
