function foldSearchText(text) {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/[‘’]/g, "'");
}

const getSortKey = ({ isInfixMatch, searchText, id }) => `${isInfixMatch}\0${searchText}\0${id}`;

function searchRows(rows, getText, { query, cursor }, limit) {
  const foldedQuery = foldSearchText(query);
  return rows
    .map((row) => ({ ...row, searchText: foldSearchText(getText(row)) }))
    .filter(({ searchText }) => searchText.includes(foldedQuery))
    .map((row) => ({ ...row, isInfixMatch: !row.searchText.startsWith(foldedQuery) }))
    .filter((row) => !cursor || getSortKey(row) > getSortKey(cursor))
    .sort((left, right) => (getSortKey(left) < getSortKey(right) ? -1 : 1))
    .slice(0, limit);
}

export function createModerationRepository(tables) {
  function toUserRecord(user, month) {
    const userId = user.id;
    const membership = tables.findRow('memberships', { userId, leftAt: null });
    const total = tables.findRow('userTotals', { userId, period: 'all' });
    return {
      ...user,
      teamName: membership && tables.findRow('teams', { id: membership.teamId }).name,
      monthMeters: tables.findRow('userTotals', { userId, period: month })?.meters ?? 0,
      allTimeMeters: total?.meters ?? 0,
      journeyCount: total?.journeyCount ?? 0,
    };
  }

  function toTeamRecord(team) {
    return {
      ...team,
      captainName: tables.findRow('users', { id: team.captainId }).displayName,
      memberCount: tables.listRows('memberships', { teamId: team.id, leftAt: null }).length,
      allTimeMeters: tables.findRow('teamTotals', { teamId: team.id, period: 'all' })?.meters ?? 0,
    };
  }

  return {
    findUser: async (id, month) => {
      const user = tables.findRow('users', { id });
      return user && toUserRecord(user, month);
    },
    searchUsers: async (options, limit, month) =>
      searchRows(
        tables.listRows('users'),
        (user) => [user.displayName, user.authSubject, user.email].filter(Boolean).join('\n'),
        options,
        limit,
      ).map((user) => toUserRecord(user, month)),
    getTeam: async (id) => toTeamRecord(tables.findRow('teams', { id })),
    searchTeams: async (options, limit) =>
      searchRows(tables.listRows('teams'), (team) => team.name, options, limit).map(toTeamRecord),
  };
}
