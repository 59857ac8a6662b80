const MAX_ENTRY_COUNT = 200;

export function addHistoryEntry(database, prayerId, openedAt) {
  return database.runTransaction(async (connection) => {
    await connection.runAsync('INSERT INTO history (prayerId, openedAt) VALUES (?, ?)', prayerId, openedAt);
    await connection.runAsync(
      'DELETE FROM history WHERE id NOT IN (SELECT id FROM history ORDER BY id DESC LIMIT ?)',
      MAX_ENTRY_COUNT,
    );
  });
}

/** Returns each opened prayer's id once, most recent first. */
export async function listRecentPrayerIds(database) {
  const rows = await database.runQuery((connection) =>
    connection.getAllAsync('SELECT prayerId FROM history GROUP BY prayerId ORDER BY max(id) DESC'),
  );
  return rows.map(({ prayerId }) => prayerId);
}

export const deleteHistory = (database) =>
  database.runQuery((connection) => connection.runAsync('DELETE FROM history'));
