export function createAuditLogRepository(tables) {
  return {
    insertEntry: async (record) =>
      tables.insertRow('auditLog', { ...record, id: tables.listRows('auditLog').length + 1 }),
  };
}
