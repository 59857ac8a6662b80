import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';

import { useSettings } from '../stores/hooks';
import { useTheme } from '../theme';
import { linking } from './linking';
import { StackScreenFrame } from './ScreenFrame';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator();

// A screen's module is evaluated when the screen is first opened.
const DETAIL_SCREEN_LOADERS = {
  PrayerList: () => require('../screens/PrayerList/PrayerListScreen').PrayerListScreen,
  Reader: () => require('../screens/Reader/ReaderScreen').ReaderScreen,
  Search: () => require('../screens/Search/SearchScreen').SearchScreen,
  FestivalDetail: () => require('../screens/FestivalDetail/FestivalDetailScreen').FestivalDetailScreen,
  FestivalPanchang: () => require('../screens/Panchang/PanchangScreen').PanchangScreen,
  CollectionDetail: () => require('../screens/CollectionDetail/CollectionDetailScreen').CollectionDetailScreen,
  PrayerPicker: () => require('../screens/PrayerPicker/PrayerPickerScreen').PrayerPickerScreen,
  Downloads: () => require('../screens/Downloads/DownloadsScreen').DownloadsScreen,
  Settings: () => require('../screens/Settings/SettingsScreen').SettingsScreen,
  CityPicker: () => require('../screens/CityPicker/CityPickerScreen').CityPickerScreen,
  DeityPicker: () => require('../screens/DeityPicker/DeityPickerScreen').DeityPickerScreen,
  About: () => require('../screens/About/AboutScreen').AboutScreen,
  NotFound: () => require('../components/NotFound').NotFound,
};
const loadPlayerScreen = () => require('../screens/Player/PlayerScreen').PlayerScreen;
const loadOnboardingScreen = () => require('../screens/Onboarding/OnboardingScreen').OnboardingScreen;

export function RootNavigator() {
  const theme = useTheme();
  const isOnboarded = useSettings((state) => state.onboarded);
  const isMotionReduced = useReducedMotion();
  const selectAnimation = (animation) => (isMotionReduced ? 'none' : animation);
  return (
    <NavigationContainer theme={theme.navigation} linking={linking} documentTitle={{ enabled: false }}>
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation: selectAnimation('default') }}
        UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
      >
        {isOnboarded ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Group screenLayout={({ children }) => <StackScreenFrame hasMiniPlayer>{children}</StackScreenFrame>}>
              {Object.entries(DETAIL_SCREEN_LOADERS).map(([name, loadScreen]) => (
                <Stack.Screen key={name} name={name} getComponent={loadScreen} />
              ))}
            </Stack.Group>
            <Stack.Screen
              name="Player"
              getComponent={loadPlayerScreen}
              layout={({ children }) => <StackScreenFrame>{children}</StackScreenFrame>}
              options={{ animation: selectAnimation('slide_from_bottom'), gestureDirection: 'vertical' }}
            />
          </>
        ) : (
          <Stack.Screen
            name="Onboarding"
            getComponent={loadOnboardingScreen}
            layout={({ children }) => <StackScreenFrame hasBackButton={false}>{children}</StackScreenFrame>}
          />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
