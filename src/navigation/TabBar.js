import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { MiniPlayer } from '../components/MiniPlayer';
import { Touchable } from '../components/Touchable';
import { createThemedStyles, fontFamilies, spacing } from '../theme';

const ICONS = {
  Home: 'home-variant',
  Panchang: 'weather-sunset',
  Prayers: 'book-open-page-variant',
  Festivals: 'calendar-star',
  Collections: 'playlist-music',
};

export function TabBar({ state, navigation, insets }) {
  const { t } = useTranslation();
  const styles = useStyles();

  function selectTab(route) {
    // Scrolling screens listen for tabPress to return to their top.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  }

  return (
    <>
      <MiniPlayer />
      <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
        {state.routes.map((route, index) => {
          const isSelected = index === state.index;
          const color = isSelected ? 'primary' : 'onSurfaceVariant';
          const label = t(`common.tabs.${route.name}`);
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-label={label}
              aria-selected={isSelected}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={label}
              onPress={() => selectTab(route)}
              style={styles.tab}
            >
              <Icon name={ICONS[route.name]} color={color} />
              <AppText
                variant="small"
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={1}
                style={isSelected && styles.selectedLabel}
              >
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { flexDirection: 'row', borderTopWidth: 1, borderColor: colors.outline, backgroundColor: colors.surface },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: spacing.sm, paddingBottom: 6 },
  selectedLabel: { fontFamily: fontFamilies.sansStrong },
}));
