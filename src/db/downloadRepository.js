/** Returns `[{ prayerId, audioPath, fileName, state, bytes }]` in the order in which they were requested. */
export const listDownloads = (database) =>
  database.runQuery((connection) =>
    connection.getAllAsync('SELECT prayerId, audioPath, fileName, state, bytes FROM downloads ORDER BY rowid'),
  );

/** Inserts or updates each download. */
export const saveDownloads = (database, downloads, updatedAt) =>
  database.runQuery((connection) =>
    connection.runAsync(
      // SQLite needs the WHERE clause to tell ON CONFLICT from the ON of a join.
      `INSERT INTO downloads (prayerId, audioPath, fileName, state, bytes, updatedAt)
       SELECT value ->> 'prayerId', value ->> 'audioPath', value ->> 'fileName', value ->> 'state', value ->> 'bytes', ?
       FROM json_each(?) WHERE true
       ON CONFLICT (prayerId) DO UPDATE SET state = excluded.state, bytes = excluded.bytes, updatedAt = excluded.updatedAt`,
      updatedAt,
      JSON.stringify(downloads),
    ),
  );

export const deleteDownloads = (database, prayerIds) =>
  database.runQuery((connection) =>
    connection.runAsync(
      'DELETE FROM downloads WHERE prayerId IN (SELECT value FROM json_each(?))',
      JSON.stringify(prayerIds),
    ),
  );
