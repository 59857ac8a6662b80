import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DeityEmblem } from '../../components/artwork/DeityEmblem';
import { GroupTiles } from '../../components/GroupTiles';
import { IconButton } from '../../components/IconButton';
import { ScreenHeader, SearchButton } from '../../components/ScreenHeader';
import { ScrollPage } from '../../components/ScrollPage';
import { useToday } from '../../hooks/useClock';
import { findNextFestival } from '../../services/festivals/festivalCalendar';
import { CARD_GAP, spacing } from '../../theme';
import { NextFestivalCard } from './NextFestivalCard';
import { PanchangCard } from './PanchangCard';
import { PrayerRows } from './PrayerRows';
import { ShlokaCard } from './ShlokaCard';

export function HomeScreen({ navigation }) {
  const { t } = useTranslation();
  const scrollRef = useRef(null);
  useScrollToTop(scrollRef);

  const today = useToday();
  const festival = findNextFestival(today);
  const isFestivalToday = festival?.date === today;
  const festivalCard = festival && <NextFestivalCard festival={festival} today={today} />;

  return (
    <>
      <ScreenHeader
        title={t('common.appName')}
        titleColor="primary"
        leading={
          <View style={styles.mark}>
            <DeityEmblem size={38} />
          </View>
        }
      >
        <SearchButton />
        <IconButton icon="cog-outline" label={t('settings.title')} onPress={() => navigation.navigate('Settings')} />
      </ScreenHeader>
      <ScrollPage ref={scrollRef}>
        <View style={styles.cards}>
          <PanchangCard />
          {isFestivalToday && festivalCard}
          <ShlokaCard />
          <GroupTiles />
          {!isFestivalToday && festivalCard}
        </View>
        <PrayerRows />
      </ScrollPage>
    </>
  );
}

const styles = StyleSheet.create({ mark: { marginRight: spacing.sm + 2 }, cards: { gap: CARD_GAP } });
