import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { ScreenFrame } from './ScreenFrame';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator();

const SCREEN_LOADERS = {
  Home: () => require('../screens/Home/HomeScreen').HomeScreen,
  Panchang: () => require('../screens/Panchang/PanchangScreen').PanchangScreen,
  Prayers: () => require('../screens/Prayers/PrayersScreen').PrayersScreen,
  Festivals: () => require('../screens/Festivals/FestivalsScreen').FestivalsScreen,
  Collections: () => require('../screens/Collections/CollectionsScreen').CollectionsScreen,
};

export function TabNavigator() {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <ScreenFrame>{children}</ScreenFrame>}
      tabBar={(props) => <TabBar {...props} />}
    >
      {Object.entries(SCREEN_LOADERS).map(([name, loadScreen]) => (
        <Tab.Screen key={name} name={name} getComponent={loadScreen} />
      ))}
    </Tab.Navigator>
  );
}
