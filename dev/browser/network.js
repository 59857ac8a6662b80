const EVENT_NAMES = ['online', 'offline'];

export const browserNetwork = {
  isOnline: async () => navigator.onLine,
  subscribe(listener) {
    const handleChange = () => listener(navigator.onLine);
    EVENT_NAMES.forEach((name) => window.addEventListener(name, handleChange));
    return () => EVENT_NAMES.forEach((name) => window.removeEventListener(name, handleChange));
  },
};
