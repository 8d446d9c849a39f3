/** Named arrays of flat rows. A condition is a predicate or an object of required field values. */
export class MemoryTables {
  rowsByTable = {};

  listRows(tableName, condition = {}) {
    return (this.rowsByTable[tableName] ?? [])
      .filter(toPredicate(condition))
      .map((row) => ({ ...row }));
  }

  findRow(tableName, condition) {
    const row = this.rowsByTable[tableName]?.find(toPredicate(condition));
    return row ? { ...row } : null;
  }

  insertRow(tableName, row) {
    this.replaceRows(tableName, (rows) => [...rows, { ...row }]);
  }

  /** Returns the number of matching rows. */
  updateRows(tableName, condition, fields) {
    const rowCount = this.listRows(tableName, condition).length;
    const isMatch = toPredicate(condition);
    this.replaceRows(tableName, (rows) =>
      rows.map((row) => (isMatch(row) ? { ...row, ...fields } : row)),
    );
    return rowCount;
  }

  upsertRow(tableName, key, fields) {
    if (this.updateRows(tableName, key, fields) === 0) {
      this.insertRow(tableName, { ...key, ...fields });
    }
  }

  deleteRows(tableName, condition) {
    const isMatch = toPredicate(condition);
    this.replaceRows(tableName, (rows) => rows.filter((row) => !isMatch(row)));
  }

  // Copy on write, so that `rowsByTable` serves as a snapshot for rollback.
  replaceRows(tableName, transformRows) {
    this.rowsByTable = {
      ...this.rowsByTable,
      [tableName]: transformRows(this.rowsByTable[tableName] ?? []),
    };
  }
}

function toPredicate(condition) {
  return typeof condition === 'function'
    ? condition
    : (row) => Object.entries(condition).every(([name, value]) => row[name] === value);
}
