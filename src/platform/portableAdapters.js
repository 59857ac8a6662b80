import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { openDatabaseAsync } from 'expo-sqlite';
import { fetch } from 'expo/fetch';

/** The adapters whose libraries run on every platform. `expo/fetch` can stream a response body. */
export const portableAdapters = {
  openDatabase: () => openDatabaseAsync('nityadeep.db'),
  storage: AsyncStorage,
  fetch,
  createUuid: randomUUID,
};
