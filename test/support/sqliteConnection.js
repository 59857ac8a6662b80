import Database from 'better-sqlite3';

/** Real SQLite behind the part of expo-sqlite's async interface that the app uses. */
export function createSqliteConnection(fileName = ':memory:') {
  const sqlite = new Database(fileName);
  return {
    execAsync: async (sql) => void sqlite.exec(sql),
    runAsync: async (sql, ...parameters) => sqlite.prepare(sql).run(...parameters),
    getAllAsync: async (sql, ...parameters) => sqlite.prepare(sql).all(...parameters),
    getFirstAsync: async (sql, ...parameters) => sqlite.prepare(sql).get(...parameters) ?? null,
    async withTransactionAsync(task) {
      sqlite.exec('BEGIN');
      try {
        await task();
        sqlite.exec('COMMIT');
      } catch (error) {
        sqlite.exec('ROLLBACK');
        throw error;
      }
    },
  };
}
