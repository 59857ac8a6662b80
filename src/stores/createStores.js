import { createDatabase } from '../db/database';
import { createCatalogUpdateStore } from './catalogUpdateStore';
import { createCollectionsStore } from './collectionsStore';
import { createDownloadsStore } from './downloadsStore';
import { createHolidaysStore } from './holidaysStore';
import { createLibraryStore } from './libraryStore';
import { createLifecycleStore } from './lifecycleStore';
import { createNoticeStore } from './noticeStore';
import { createPlaybackStore } from './playbackStore';
import { createSettingsStore } from './settingsStore';

/** Connects the stores to the adapters and to each other. Nothing is read until `lifecycle.start()`. */
export function createStores({ config, openDatabase, storage, fetch, network, audioFiles, player, createUuid }) {
  const database = createDatabase(openDatabase);
  const noticeStore = createNoticeStore();
  const settingsStore = createSettingsStore({ storage, noticeStore });
  const libraryStore = createLibraryStore({ database, noticeStore });
  const downloadsStore = createDownloadsStore({ config, database, audioFiles, network, libraryStore, noticeStore });
  const stores = {
    notice: noticeStore,
    settings: settingsStore,
    library: libraryStore,
    downloads: downloadsStore,
    collections: createCollectionsStore({ database, createUuid, noticeStore }),
    catalogUpdate: createCatalogUpdateStore({ config, database, storage, fetch, network, libraryStore }),
    holidays: createHolidaysStore({ config, storage, fetch, network }),
    playback: createPlaybackStore({
      config,
      player,
      storage,
      network,
      settingsStore,
      libraryStore,
      downloadsStore,
      noticeStore,
    }),
  };
  return { ...stores, lifecycle: createLifecycleStore({ database, stores }) };
}
