import pLimit from 'p-limit';

import { MIGRATIONS } from './migrations';

async function applyMigrations(connection) {
  const { user_version: storedVersion } = await connection.getFirstAsync('PRAGMA user_version');
  if (storedVersion > MIGRATIONS.length) {
    throw new Error(`Database user_version=${storedVersion} is newer than the supported ${MIGRATIONS.length}`);
  }
  for (let version = storedVersion + 1; version <= MIGRATIONS.length; version++) {
    await connection.withTransactionAsync(() =>
      connection.execAsync(`${MIGRATIONS[version - 1]}; PRAGMA user_version = ${version}`),
    );
  }
}

/**
 * Wraps an expo-sqlite connection, which is opened and migrated on first use; after a failure, the next use tries
 * again. Tasks run one at a time, because `withTransactionAsync` does not keep other queries out of a transaction.
 */
export function createDatabase(openConnection) {
  const runExclusive = pLimit(1);
  let migratedConnection = null;

  async function getConnection() {
    if (!migratedConnection) {
      const connection = await openConnection();
      await connection.execAsync('PRAGMA foreign_keys = ON');
      await applyMigrations(connection);
      migratedConnection = connection;
    }
    return migratedConnection;
  }

  /** Resolves to the result of `task(connection)`. */
  const runQuery = (task) => runExclusive(async () => task(await getConnection()));

  /** Like `runQuery`, and rolls back everything that `task` wrote if it throws. */
  const runTransaction = (task) =>
    runQuery(async (connection) => {
      let result;
      await connection.withTransactionAsync(async () => {
        result = await task(connection);
      });
      return result;
    });

  return { runQuery, runTransaction };
}
