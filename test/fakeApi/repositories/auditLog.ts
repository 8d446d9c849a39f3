export function createAuditLogRepository(tables) {
  function findUserName(id) {
    const user = tables.findRow('users', { id });
    return user && (user.displayName ?? user.authSubject);
  }

  return {
    insertEntry: async (record) =>
      tables.insertRow('auditLog', { ...record, id: tables.listRows('auditLog').length + 1 }),
    listEntries: async (beforeId, limit) =>
      tables
        .listRows('auditLog', ({ id }) => beforeId === null || id < beforeId)
        .reverse()
        .slice(0, limit)
        .map(({ actorId, ...entry }) => ({
          ...entry,
          actorName: findUserName(actorId),
          subjectName:
            findUserName(entry.subjectUserId) ??
            tables.findRow('teams', { id: entry.details.teamId })?.name ??
            null,
        })),
  };
}
