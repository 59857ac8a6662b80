import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

/** Holds `{ adapters, stores }`. */
export const AppContext = createContext(null);

export const useAdapters = () => useContext(AppContext).adapters;

const createStoreHook = (storeName) =>
  function useSelectedState(selector) {
    return useStore(useContext(AppContext).stores[storeName], selector);
  };

export const useCatalogUpdate = createStoreHook('catalogUpdate');
export const useCollections = createStoreHook('collections');
export const useDownloads = createStoreHook('downloads');
export const useHolidays = createStoreHook('holidays');
export const useLibrary = createStoreHook('library');
export const useLifecycle = createStoreHook('lifecycle');
export const useNotice = createStoreHook('notice');
export const usePlayback = createStoreHook('playback');
export const useSettings = createStoreHook('settings');
