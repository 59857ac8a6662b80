import { findPrayer, listDeities, listPrayerSummaries } from '../db/catalogRepository';
import { addHistoryEntry, deleteHistory, listRecentPrayerIds } from '../db/historyRepository';

const indexById = (records) => new Map(records.map((record) => [record.id, record]));

export function createLibraryService(database) {
  return {
    /** Resolves to the prayers without their texts, and the deities that have a prayer. */
    async loadCatalog() {
      const prayers = await listPrayerSummaries(database);
      const usedDeityIds = new Set(prayers.map(({ deityId }) => deityId));
      const deities = (await listDeities(database)).filter(({ id }) => usedDeityIds.has(id));
      return { prayers, prayersById: indexById(prayers), deities, deitiesById: indexById(deities) };
    },
    loadPrayer: (prayerId) => findPrayer(database, prayerId),
    loadRecentPrayerIds: () => listRecentPrayerIds(database),
    recordOpening: (prayerId) => addHistoryEntry(database, prayerId, Date.now()),
    clearHistory: () => deleteHistory(database),
  };
}
