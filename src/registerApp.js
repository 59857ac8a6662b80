import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { App } from './App';

/** Registers the root component, and holds the splash screen until `App` hides it. */
export function registerApp(adapters) {
  preventAutoHideAsync();
  registerRootComponent(() => <App adapters={adapters} />);
}
