import NetInfo from '@react-native-community/netinfo';

// isConnected is null until it is known; attempting the request is then the better guess.
const isConnected = (state) => state.isConnected !== false;

export function createNetwork() {
  // By default NetInfo polls a Google address to test reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    isOnline: async () => isConnected(await NetInfo.fetch()),
    /** Calls `listener(isOnline)` on changes, and returns the function that unsubscribes. */
    subscribe: (listener) => NetInfo.addEventListener((state) => listener(isConnected(state))),
  };
}
