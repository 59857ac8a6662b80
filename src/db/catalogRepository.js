const SUMMARY_COLUMNS = [
  'id',
  'category',
  'deityId',
  'titleHi',
  'titleEn',
  'titleRoman',
  'alternativeTitles',
  'firstLineHi',
  'firstLineRoman',
  'audioPath',
  'audioBytes',
  'durationSec',
  'audioCredit',
  'isAudioGenerated',
];
const PRAYER_COLUMNS = [
  ...SUMMARY_COLUMNS,
  'language',
  'catalogVersion',
  'authorHi',
  'authorEn',
  'occasionHi',
  'occasionEn',
  'verseStartsSec',
  'textHi',
  'textRoman',
  'textEn',
];
const DEITY_COLUMNS = ['id', 'nameHi', 'nameEn', 'sortOrder', 'aliases'];

/** Writes all records in one statement, which saves a call into native code for each row. */
function upsertRecords(connection, table, columns, records) {
  const values = columns.map((column) => `value ->> '${column}'`);
  return connection.runAsync(
    `INSERT OR REPLACE INTO ${table} (${columns}) SELECT ${values} FROM json_each(?)`,
    JSON.stringify(records),
  );
}

const readVersion = async (connection) => (await connection.getFirstAsync('SELECT version FROM catalog')).version;

const toSummary = (row) => ({
  ...row,
  alternativeTitles: JSON.parse(row.alternativeTitles),
  isAudioGenerated: row.isAudioGenerated === 1,
});

export const getCatalogVersion = (database) => database.runQuery(readVersion);

/** Returns every prayer without its texts. */
export async function listPrayerSummaries(database) {
  const rows = await database.runQuery((connection) =>
    connection.getAllAsync(`SELECT ${SUMMARY_COLUMNS} FROM prayers`),
  );
  return rows.map(toSummary);
}

export async function findPrayer(database, prayerId) {
  const row = await database.runQuery((connection) =>
    connection.getFirstAsync('SELECT * FROM prayers WHERE id = ?', prayerId),
  );
  return row && { ...toSummary(row), verseStartsSec: JSON.parse(row.verseStartsSec) };
}

export async function listDeities(database) {
  const rows = await database.runQuery((connection) =>
    connection.getAllAsync('SELECT * FROM deities ORDER BY sortOrder, id'),
  );
  return rows.map((row) => ({ ...row, aliases: JSON.parse(row.aliases) }));
}

/**
 * Merges a catalog by id in one transaction, if its version is higher than the stored one.
 * Resolves to `{ isMerged, addedCount }`.
 */
export function saveCatalog(database, { version, prayers, deities, removedPrayerIds }) {
  return database.runTransaction(async (connection) => {
    if (version <= (await readVersion(connection))) return { isMerged: false, addedCount: 0 };
    const countPrayers = async () => (await connection.getFirstAsync('SELECT count(*) AS count FROM prayers')).count;
    const previousCount = await countPrayers();
    await upsertRecords(connection, 'prayers', PRAYER_COLUMNS, prayers);
    const addedCount = (await countPrayers()) - previousCount;
    await upsertRecords(connection, 'deities', DEITY_COLUMNS, deities);
    await connection.runAsync(
      'DELETE FROM prayers WHERE id IN (SELECT value FROM json_each(?))',
      JSON.stringify(removedPrayerIds),
    );
    await connection.runAsync('UPDATE catalog SET version = ?', version);
    return { isMerged: true, addedCount };
  });
}
