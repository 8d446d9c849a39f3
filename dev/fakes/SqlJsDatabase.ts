import type { SqlDatabase, SqlStatement } from '@goodspoke/mobile/src/platform/storage';
import { Emitter } from '@goodspoke/mobile/src/utils/Emitter';
import type { Database } from 'sql.js';

/** Runs the app's SQL on SQLite compiled to WebAssembly. */
export class SqlJsDatabase implements SqlDatabase {
  readonly writes = new Emitter();
  isDiskFull = false;

  constructor(private readonly connection: Database) {}

  async queryRows<Row>(text: string, values: (string | number)[] = []): Promise<Row[]> {
    await Promise.resolve();
    // Bind as strings, as Android does.
    const [result] = this.connection.exec(text, values.map(String));
    return (
      result?.values.map(
        (row) => Object.fromEntries(result.columns.map((name, index) => [name, row[index]])) as Row,
      ) ?? []
    );
  }

  async executeBatch(statements: SqlStatement[]): Promise<void> {
    await Promise.resolve();
    if (this.isDiskFull) throw new Error('SQLite: database or disk is full');
    this.connection.run('BEGIN');
    try {
      for (const [text, values] of statements) this.connection.run(text, values);
      this.connection.run('COMMIT');
    } catch (error) {
      this.connection.run('ROLLBACK');
      throw error;
    }
    this.writes.emit();
  }
}
