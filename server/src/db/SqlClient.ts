import { DatabaseError, type Pool, type ClientBase, type QueryResult } from 'pg';
import { createDatabaseUnavailableError } from '../errors';

// SQLSTATE classes: connection exception, insufficient resources, operator intervention.
const UNAVAILABLE_SQLSTATE_PATTERN = /^(08|53|57)/;

function isStatementError(error: unknown): boolean {
  return (
    error instanceof DatabaseError &&
    error.severity !== 'FATAL' &&
    !UNAVAILABLE_SQLSTATE_PATTERN.test(error.code ?? '')
  );
}

export function toColumnName(fieldName: string): string {
  return fieldName.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}

/** Builds `table.snake_case AS "camelCase", ...`. Both arguments must be constants, never input. */
export function buildSelectList(tableName: string, fieldNames: readonly string[]): string {
  return fieldNames.map((name) => `${tableName}.${toColumnName(name)} AS "${name}"`).join(', ');
}

/** Runs parameterised SQL on the pool or in a transaction. Connection failures become 503 errors. */
export class SqlClient {
  constructor(private readonly connection: Pool | ClientBase) {}

  async queryRows<Row>(text: string, values: unknown[] = []): Promise<Row[]> {
    return (await this.runQuery(text, values)).rows as Row[];
  }

  async queryFirstRow<Row>(text: string, values: unknown[] = []): Promise<Row | null> {
    return (await this.queryRows<Row>(text, values))[0] ?? null;
  }

  /** For statements that always return a row. */
  async queryRequiredRow<Row>(text: string, values: unknown[] = []): Promise<Row> {
    const row = await this.queryFirstRow<Row>(text, values);
    if (row === null) throw new Error(`query returned 0 rows, expected 1: ${text}`);
    return row;
  }

  /** Returns the number of affected rows. */
  async executeStatement(text: string, values: unknown[] = []): Promise<number> {
    return (await this.runQuery(text, values)).rowCount ?? 0;
  }

  /** Inserts `fieldNames` of `record`. All arguments except `record` must be constants. */
  insertRecord<Row>(
    tableName: string,
    fieldNames: readonly (keyof Row & string)[],
    record: Row,
    conflictClause = '',
  ): Promise<number> {
    const placeholders = fieldNames.map((_name, index) => `$${index + 1}`).join(', ');
    return this.executeStatement(
      `INSERT INTO ${tableName} (${fieldNames.map(toColumnName).join(', ')}) VALUES (${placeholders}) ${conflictClause}`,
      fieldNames.map((name) => record[name]),
    );
  }

  private async runQuery(text: string, values: unknown[]): Promise<QueryResult> {
    try {
      return await this.connection.query(text, values);
    } catch (error) {
      throw isStatementError(error) ? error : createDatabaseUnavailableError(error);
    }
  }
}
