// Runs the library's real JavaScript on a fake of its native module.
import { NativeModules } from 'react-native';
import SQLite from 'react-native-sqlite-storage';
import initSqlJs from 'sql.js';
import { createSqlDatabase } from '../../src/native/sqlDatabase';
import { JourneyRepository } from '../../src/offline/JourneyRepository';
import { migrateDatabase } from '../../src/offline/migrations';
import { RecordingRepository } from '../../src/offline/RecordingRepository';

const PARAMETER_CONVERTERS = {
  android: (sql, value) => (/^\s*(INSERT|UPDATE|DELETE)/.test(sql) ? value : String(value ?? '')),
  ios: (_sql, value) => value,
};

async function createFixture(operatingSystem = 'ios') {
  const connection = new (await initSqlJs()).Database();

  function executeStatement({ sql, params }) {
    const rows = [];
    const values = params.map((value) => PARAMETER_CONVERTERS[operatingSystem](sql, value));
    try {
      connection.each(sql, values, (row) => rows.push(row));
      return { type: 'success', result: { rows } };
    } catch ({ message }) {
      return { type: 'error', result: { message } };
    }
  }

  NativeModules.SQLite = {
    open: jest.fn((_options, onSuccess) => onSuccess()),
    delete: (_options, onSuccess) => onSuccess(),
    // Like both native modules, continues after a failed statement.
    backgroundExecuteSqlBatch: ({ executes }, onSuccess) =>
      setImmediate(() => onSuccess(executes.map(executeStatement))),
  };
  await new Promise((resolve) => SQLite.deleteDatabase('goodspoke.db', resolve));
  return { connection, database: createSqlDatabase(SQLite) };
}

test.each(['android', 'ios'])(
  'runs the repositories with %s parameter binding',
  async (operatingSystem) => {
    const { database } = await createFixture(operatingSystem);
    await migrateDatabase(database);
    const recordings = new RecordingRepository(database);
    const startedAtMs = Date.parse('2027-06-15T08:00:00.123Z');
    const recording = {
      id: 'recording',
      userId: 'user',
      source: 'manual',
      startedAtMs,
      isStopped: false,
    };
    const points = [
      { t: startedAtMs, lat: 50.7012345, lon: -1.2912345, accuracyM: 8, speedMs: null },
    ];
    await recordings.writeRecording(recording, points);
    expect(await recordings.listPoints('recording')).toEqual(points);

    const journeys = new JourneyRepository(database);
    const [older, newer] = ['2027-06-14T08:00:00Z', '2027-06-15T08:00:00Z'].map((startedAt) => ({
      id: startedAt,
      userId: 'user',
      startedAt,
      status: 'pending_upload',
      localDetail: null,
    }));
    await journeys.insertFromRecording('recording', [older, newer]);
    expect(await journeys.listPage('user', null, 1)).toEqual([newer]);
    expect(await journeys.listPage('user', newer, 1)).toEqual([older]);
  },
);

test('rolls back a batch when a statement fails', async () => {
  const { connection, database } = await createFixture();
  connection.run('CREATE TABLE items (id PRIMARY KEY)');
  const insert = ['INSERT INTO items VALUES (?)', [1]];
  await expect(database.executeBatch([insert, insert])).rejects.toThrow('SQLite: UNIQUE');
  expect(await database.queryRows('SELECT id FROM items')).toEqual([]);
});

test('runs no further statement after SQLITE_FULL has ended the transaction', async () => {
  const { connection, database } = await createFixture();
  connection.run(
    "CREATE TABLE items (body); INSERT INTO items VALUES ('original'); PRAGMA max_page_count = 2",
  );
  const batch = [['INSERT INTO items VALUES (?)', ['x'.repeat(100_000)]], ['DELETE FROM items']];
  await expect(database.executeBatch(batch)).rejects.toThrow('SQLite:');
  expect(await database.queryRows('SELECT body FROM items')).toEqual([{ body: 'original' }]);
});

test('rejects a failed open or query, and recovers on the next call', async () => {
  const { database } = await createFixture();
  NativeModules.SQLite.open.mockImplementationOnce((_options, _onSuccess, onError) => onError());
  await expect(database.queryRows('SELECT 1')).rejects.toThrow('Could not open database');
  await expect(database.queryRows('SELECT * FROM items')).rejects.toThrow('no such table');
  expect(await database.queryRows('SELECT 1 AS value')).toEqual([{ value: 1 }]);
});
