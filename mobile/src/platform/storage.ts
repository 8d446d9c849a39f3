export type SqlValue = string | number | null;
export type SqlStatement = [text: string, values?: SqlValue[]];

/** Avoid UPSERT and RETURNING, which the SQLite of older Android versions lacks. */
export interface SqlDatabase {
  /** Android binds `values` as strings, so compare them only with typed columns and never pass null. */
  queryRows<Row>(text: string, values?: (string | number)[]): Promise<Row[]>;
  /** Runs `statements` in one transaction, which rolls back on failure. */
  executeBatch(statements: SqlStatement[]): Promise<void>;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

/** Holds one secret in the keychain or keystore. */
export interface SecureStorage {
  readSecret(): Promise<string | null>;
  writeSecret(secret: string): Promise<void>;
  deleteSecret(): Promise<void>;
}
