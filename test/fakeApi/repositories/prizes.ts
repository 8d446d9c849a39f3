export function createPrizeRepository(tables) {
  const listWithWinners = (condition) =>
    tables.listRows('prizes', condition).map((prize) => {
      const winner = tables.findRow('users', { id: prize.winnerUserId });
      return {
        ...prize,
        winnerName: winner?.displayName ?? null,
        winnerEmail: winner?.email ?? null,
      };
    });

  return {
    findById: async (id) => tables.findRow('prizes', { id }),
    listByMonth: async (month) => listWithWinners({ month }),
    listAwarded: async (firstMonth, userId) =>
      listWithWinners(
        ({ awardedAt, month, winnerUserId }) =>
          awardedAt !== null && (month >= firstMonth || winnerUserId === userId),
      ).sort((left, right) => right.month.localeCompare(left.month)),
    insertPrize: async (prize) => tables.insertRow('prizes', prize),
    updatePrize: async ({ id, month, draw, title, description }) =>
      void tables.updateRows('prizes', { id }, { month, draw, title, description }),
    setWinner: async (id, winnerUserId, awardedAt) =>
      void tables.updateRows('prizes', { id }, { winnerUserId, awardedAt }),
    deleteById: async (id) => tables.deleteRows('prizes', { id }),
  };
}
