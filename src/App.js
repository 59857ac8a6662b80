import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { i18n } from './i18n';
import { RootNavigator } from './navigation/RootNavigator';
import { StartupFailureScreen } from './screens/StartupFailure/StartupFailureScreen';
import { createStores } from './stores/createStores';
import { AppContext, useAdapters, useLifecycle, useSettings } from './stores/hooks';
import { fontAssets } from './theme/fontAssets';
import { themes } from './theme/themes';

// Android can destroy and recreate the view while audio plays on, so the stores outlive the component.
const contextsByAdapters = new WeakMap();

function getContext(adapters) {
  if (!contextsByAdapters.has(adapters)) {
    const stores = createStores(adapters);
    stores.settings.subscribe(({ language }) => language !== i18n.language && i18n.changeLanguage(language));
    contextsByAdapters.set(adapters, { adapters, stores });
  }
  return contextsByAdapters.get(adapters);
}

function ThemedApp() {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const { status, start, handleAppStateChange } = useLifecycle((state) => state);
  const areSettingsLoaded = useSettings((state) => state.isLoaded);
  const themeName = useSettings((state) => state.theme);
  const { setColorScheme } = useAdapters();
  const theme = themes[themeName];
  const { background } = theme.colors;
  const hasFailed = status === 'failed';
  const isVisible = (areFontsLoaded || fontError !== null) && (areSettingsLoaded || hasFailed);

  useEffect(() => {
    start();
    handleAppStateChange(AppState.currentState);
    const subscription = AppState.addEventListener('change', handleAppStateChange);
    return () => subscription.remove();
  }, [start, handleAppStateChange]);

  useEffect(() => {
    setBackgroundColorAsync(background);
    setColorScheme(themeName);
  }, [background, setColorScheme, themeName]);

  useEffect(() => {
    if (isVisible) hideSplashScreen();
  }, [isVisible]);

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: background }}>
      <StatusBar style={theme.dark ? 'light' : 'dark'} />
      <PaperProvider theme={theme}>
        {isVisible && (hasFailed ? <StartupFailureScreen onRetry={start} /> : <RootNavigator />)}
      </PaperProvider>
    </GestureHandlerRootView>
  );
}

/** `adapters` is everything that touches the device or the network; docs/architecture.md lists them. */
export function App({ adapters }) {
  return (
    <AppContext value={getContext(adapters)}>
      <SafeAreaProvider>
        <ThemedApp />
      </SafeAreaProvider>
    </AppContext>
  );
}
