import type SQLite from 'react-native-sqlite-storage';
import type { SqlDatabase, SqlValue } from '../platform/storage';

type ErrorCallback = (error: { message?: string }) => void;

/** The callback forms, which the library's published types omit or misstate. */
interface Connection {
  executeSql(
    text: string,
    values: SqlValue[],
    onSuccess: (result: SQLite.ResultSet) => void,
    onError: ErrorCallback,
  ): void;
  sqlBatch(statements: [string, SqlValue[]][], onSuccess: () => void, onError: ErrorCallback): void;
}

/** The library reports failures as plain objects. */
function promisifyCall<Result>(
  startCall: (onSuccess: (result: Result) => void, onError: ErrorCallback) => void,
): Promise<Result> {
  return new Promise((resolve, reject) =>
    startCall(resolve, (error) => reject(new Error(`SQLite: ${error.message}`))),
  );
}

/** Uses callbacks: in promise mode the library loses statements and hides open failures. */
export function createSqlDatabase(sqlite: typeof SQLite): SqlDatabase {
  let connectionPromise: Promise<Connection> | null = null;

  function getConnection(): Promise<Connection> {
    connectionPromise ??= promisifyCall<Connection>((onSuccess, onError) =>
      sqlite.openDatabase(
        { name: 'goodspoke.db', location: 'default' },
        (database) => onSuccess(database as unknown as Connection),
        onError,
      ),
    ).catch((error: unknown) => {
      connectionPromise = null;
      throw error;
    });
    return connectionPromise;
  }

  return {
    queryRows: async <Row>(text: string, values: SqlValue[] = []) => {
      const connection = await getConnection();
      const result = await promisifyCall<SQLite.ResultSet>((onSuccess, onError) =>
        connection.executeSql(text, values, onSuccess, onError),
      );
      return result.rows.raw() as Row[];
    },
    executeBatch: async (statements) => {
      const connection = await getConnection();
      await promisifyCall<void>((onSuccess, onError) =>
        connection.sqlBatch(
          statements.map(([text, values = []]) => [text, values]),
          onSuccess,
          onError,
        ),
      );
    },
  };
}
