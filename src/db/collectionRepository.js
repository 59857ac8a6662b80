/** Returns `[{ id, name, prayerIds }]`, oldest first. */
export function listCollections(database) {
  return database.runQuery(async (connection) => {
    const rows = await connection.getAllAsync('SELECT id, name FROM collections ORDER BY createdAt, rowid');
    const items = await connection.getAllAsync('SELECT collectionId, prayerId FROM collectionItems ORDER BY position');
    const collectionsById = new Map(rows.map((row) => [row.id, { ...row, prayerIds: [] }]));
    items.forEach(({ collectionId, prayerId }) => collectionsById.get(collectionId).prayerIds.push(prayerId));
    return [...collectionsById.values()];
  });
}

/** Inserts the collection, or replaces its name and items, in one transaction. */
export function saveCollection(database, { id, name, nameKey, prayerIds, savedAt }) {
  return database.runTransaction(async (connection) => {
    await connection.runAsync(
      `INSERT INTO collections (id, name, nameKey, createdAt, updatedAt) VALUES (?, ?, ?, ?, ?)
       ON CONFLICT (id) DO UPDATE SET name = excluded.name, nameKey = excluded.nameKey, updatedAt = excluded.updatedAt`,
      id,
      name,
      nameKey,
      savedAt,
      savedAt,
    );
    await connection.runAsync('DELETE FROM collectionItems WHERE collectionId = ?', id);
    await connection.runAsync(
      'INSERT INTO collectionItems (collectionId, prayerId, position) SELECT ?, value, key FROM json_each(?)',
      id,
      JSON.stringify(prayerIds),
    );
  });
}

export const deleteCollection = (database, collectionId) =>
  database.runQuery((connection) => connection.runAsync('DELETE FROM collections WHERE id = ?', collectionId));
