import { randomUUID } from 'node:crypto';

import { createFakeAudioFiles } from './fakeAudioFiles';
import { createFakePlayer } from './fakePlayer';
import { createSqliteConnection } from './sqliteConnection';

export function createMemoryStorage(entries = {}) {
  const values = new Map(Object.entries(entries));
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
  };
}

function createFakeNetwork(isOnline = true) {
  const listeners = new Set();
  return {
    isOnline: async () => isOnline,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setOnline(nextIsOnline) {
      isOnline = nextIsOnline;
      listeners.forEach((listener) => listener(isOnline));
    },
  };
}

/**
 * A phone's adapters for tests. `settings` are stored on top of `{ onboarded: true }`; null is a fresh install.
 * Any other option replaces the adapter of that name.
 */
export function createTestDevice({ settings = {}, isOnline = true, ...adapters } = {}) {
  const connection = createSqliteConnection();
  return {
    config: { catalogUrl: 'https://catalog.test', holidayFeedUrl: 'https://holidays.test' },
    openDatabase: async () => connection,
    storage: createMemoryStorage(settings ? { settings: JSON.stringify({ onboarded: true, ...settings }) } : {}),
    fetch: jest.fn(async () => ({ ok: false, status: 503 })),
    network: createFakeNetwork(isOnline),
    audioFiles: createFakeAudioFiles(),
    player: createFakePlayer(),
    createUuid: randomUUID,
    shareText: jest.fn(),
    setColorScheme: jest.fn(),
    DatePicker: jest.fn(() => null),
    ...adapters,
  };
}

/** Returns the adapters after the app's process has ended: what was stored remains, and the player is empty. */
export const restartDevice = (device) => ({ ...device, player: createFakePlayer() });
