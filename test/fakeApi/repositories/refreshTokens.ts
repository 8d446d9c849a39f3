export function createRefreshTokenRepository(tables) {
  return {
    insertToken: async (record) => tables.insertRow('refreshTokens', record),
    extendExpiry: async (tokenHash, now, expiresAt) =>
      tables.updateRows(
        'refreshTokens',
        (token) => token.tokenHash === tokenHash && token.expiresAt > now,
        { expiresAt },
      ) > 0,
    deleteSuperseded: async (familyId, usedTokenHash) =>
      tables.deleteRows(
        'refreshTokens',
        (token) =>
          token.familyId === familyId &&
          ![token.tokenHash, token.parentHash].includes(usedTokenHash),
      ),
    deleteFamily: async (familyId) => tables.deleteRows('refreshTokens', { familyId }),
    deleteExpired: async (userId, now) =>
      tables.deleteRows(
        'refreshTokens',
        (token) => token.userId === userId && token.expiresAt <= now,
      ),
  };
}
