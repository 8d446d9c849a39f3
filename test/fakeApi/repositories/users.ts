const CASCADING_TABLES = [
  'refreshTokens',
  'memberships',
  'journeys',
  'tombstones',
  'userTotals',
  'memberTotals',
];

export function createUserRepository(tables) {
  function findUser(condition) {
    const user = tables.findRow('users', condition);
    return (
      user && {
        ...user,
        teamId: tables.findRow('memberships', { userId: user.id, leftAt: null })?.teamId ?? null,
      }
    );
  }

  return {
    findById: async (id) => findUser({ id }),
    findByAuthSubject: async (authSubject) => findUser({ authSubject }),
    lockById: async (id) => findUser({ id }) !== null,
    lockAgainstDeletion: async (id) => findUser({ id }) !== null,
    lockForDeletion: async () => {},
    insertIfAbsent: async (user) => {
      if (!findUser({ authSubject: user.authSubject })) tables.insertRow('users', user);
    },
    updateUser: async (user) => void tables.updateRows('users', { id: user.id }, user),
    redactRedrawReasons: async (previousWinnerId, reason) =>
      void tables.updateRows('redraws', { previousWinnerId }, { reason }),
    deleteById: async (userId) => {
      tables.deleteRows('users', { id: userId });
      for (const tableName of CASCADING_TABLES) tables.deleteRows(tableName, { userId });
      // Every other foreign key to users is ON DELETE SET NULL.
      for (const tableName of Object.keys(tables.rowsByTable)) {
        tables.replaceRows(tableName, (rows) =>
          rows.map((row) =>
            Object.fromEntries(
              Object.entries(row).map(([name, value]) => [name, value === userId ? null : value]),
            ),
          ),
        );
      }
    },
  };
}
