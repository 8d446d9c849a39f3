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

// PostgreSQL truncates names to 63 bytes.
const STATEMENT_NAME_PREFIX_LENGTH = 40;
// Statement texts are built from constants, so the map stays small.
const statementNames = new Map<string, string>();

/** Executions send only the name, so it starts like the text to stay recognisable on the wire. */
function getStatementName(text: string): string {
  const name =
    statementNames.get(text) ??
    `${text.trim().slice(0, STATEMENT_NAME_PREFIX_LENGTH)} #${statementNames.size}`;
  statementNames.set(text, name);
  return name;
}

export function toColumnName(fieldName: string): string {
  return fieldName.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}

/** Builds `table.snake_case AS "camelCase", ...`. Both arguments must be constants, never input. */
export function buildSelectList(tableName: string, fieldNames: readonly string[]): string {
  return fieldNames.map((name) => `${tableName}.${toColumnName(name)} AS "${name}"`).join(', ');
}

/**
 * Runs parameterised SQL on the pool or in a transaction, preparing each statement once per
 * connection. Connection failures become 503 errors.
 */
export class SqlClient {
  /** Null outside a transaction. */
  private deferredStatements: [text: string, values: unknown[]][] | null = null;

  constructor(private readonly connection: Pool | ClientBase) {}

  async beginTransaction(): Promise<void> {
    this.deferredStatements = [];
    await this.executeStatement('BEGIN');
  }

  async commitTransaction(): Promise<void> {
    const statements = this.deferredStatements ?? [];
    await Promise.all(statements.map(([text, values]) => this.executeStatement(text, values)));
    await this.executeStatement('COMMIT');
  }

  /**
   * Defers the statement to one pipelined batch just before COMMIT, so that its locks are held
   * briefly. The transaction's reads do not see its effect. Outside a transaction it runs at once.
   */
  async executeAtCommit(text: string, values: unknown[]): Promise<void> {
    if (this.deferredStatements) this.deferredStatements.push([text, values]);
    else await this.executeStatement(text, values);
  }

  async queryRows<Row>(text: string, values: unknown[] = []): Promise<Row[]> {
    return (await this.runQuery(text, values)).rows as Row[];
  }

  /** Plans on every call, for a statement whose generic plan is slow for some values. */
  async queryRowsUnprepared<Row>(text: string, values: unknown[]): Promise<Row[]> {
    return (await this.runQuery(text, values, false)).rows as Row[];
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

  // A text without values can hold several statements, as pg-boss's do, and then cannot be prepared.
  private async runQuery(
    text: string,
    values: unknown[],
    isPrepared = values.length > 0,
  ): Promise<QueryResult> {
    try {
      const name = isPrepared ? getStatementName(text) : undefined;
      return await this.connection.query({ name, text, values });
    } catch (error) {
      throw isStatementError(error) ? error : createDatabaseUnavailableError(error);
    }
  }
}
