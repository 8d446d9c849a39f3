import { get as readIndexedValue, set as writeIndexedValue } from 'idb-keyval';
import initSqlJs from 'sql.js';
import sqlWasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import { FakeStorage, type StorageContent } from '../../fakes/FakeStorage';
import { SqlJsDatabase } from '../../fakes/SqlJsDatabase';

/** Each save copies the whole database, so writes are coalesced. */
const SAVE_DELAY_MS = 200;

export function readLocalValue<Value>(key: string): Value | undefined {
  return (JSON.parse(localStorage.getItem(key) ?? 'null') as Value | null) ?? undefined;
}

export function writeLocalValue(key: string, value: unknown): void {
  localStorage.setItem(key, JSON.stringify(value));
}

export function openBrowserStorage(): FakeStorage {
  const storage = new FakeStorage(readLocalValue<StorageContent>('storage'));
  storage.writes.subscribe(() => writeLocalValue('storage', storage.content));
  return storage;
}

export async function openBrowserDatabase(): Promise<{
  database: SqlJsDatabase;
  saveDatabase: () => Promise<void>;
}> {
  const { Database } = await initSqlJs({ locateFile: () => sqlWasmUrl });
  const connection = new Database(await readIndexedValue<Uint8Array>('database'));
  const database = new SqlJsDatabase(connection);
  let saveTimerId: number | undefined;

  function saveDatabase(): Promise<void> {
    clearTimeout(saveTimerId);
    saveTimerId = undefined;
    return writeIndexedValue('database', connection.export());
  }

  database.writes.subscribe(
    () => (saveTimerId ??= window.setTimeout(() => void saveDatabase(), SAVE_DELAY_MS)),
  );
  return { database, saveDatabase };
}

/** Two tabs would overwrite each other's database, so a tab holds this lock until it closes. */
export async function lockBrowserStorage(onBlocked: () => void): Promise<void> {
  if ((await navigator.locks.query()).held?.length) onBlocked();
  await new Promise<void>((resolve) => {
    void navigator.locks.request('storage', () => new Promise(() => resolve()));
  });
}
