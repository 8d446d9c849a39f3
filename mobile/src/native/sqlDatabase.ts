import type SQLite from 'react-native-sqlite-storage';
import type { SqlDatabase, SqlStatement, SqlValue } from '../platform/storage';

type ErrorCallback = (error: { message?: string }) => void;

/** The library reports failures as plain objects. */
function promisifyCall<Result>(
  startCall: (onSuccess: (result: Result) => void, onError: ErrorCallback) => void,
): Promise<Result> {
  return new Promise((resolve, reject) =>
    startCall(resolve, (error) => reject(new Error(`SQLite: ${error.message}`))),
  );
}

/**
 * Sends each statement only after the previous one has succeeded. `sqlBatch` continues after a
 * failure, and SQLITE_FULL can end the transaction, so its later statements would be committed.
 */
function executeSequentially(
  transaction: SQLite.Transaction,
  statements: SqlStatement[],
  index = 0,
): void {
  const statement = statements[index];
  if (!statement) return;
  const [text, values] = statement;
  transaction.executeSql(text, values, () =>
    executeSequentially(transaction, statements, index + 1),
  );
}

/** Uses callbacks: in promise mode the library loses statements and hides open failures. */
export function createSqlDatabase(sqlite: typeof SQLite): SqlDatabase {
  let connectionPromise: Promise<SQLite.SQLiteDatabase> | null = null;

  function getConnection(): Promise<SQLite.SQLiteDatabase> {
    connectionPromise ??= promisifyCall<SQLite.SQLiteDatabase>((onSuccess, onError) =>
      // On iOS, the `default` location is excluded from backups.
      sqlite.openDatabase({ name: 'goodspoke.db', location: 'default' }, onSuccess, onError),
    ).catch((error: unknown) => {
      connectionPromise = null;
      throw error;
    });
    return connectionPromise;
  }

  return {
    queryRows: async <Row>(text: string, values: SqlValue[] = []) => {
      const connection = await getConnection();
      return promisifyCall<Row[]>((onSuccess, onError) =>
        connection.readTransaction(
          (transaction) =>
            transaction.executeSql(text, values, (_transaction, { rows }) =>
              onSuccess(rows.raw() as Row[]),
            ),
          onError,
        ),
      );
    },
    executeBatch: async (statements) => {
      const connection = await getConnection();
      await promisifyCall((onSuccess, onError) =>
        connection.transaction(
          (transaction) => executeSequentially(transaction, statements),
          onError,
          onSuccess,
        ),
      );
    },
  };
}
