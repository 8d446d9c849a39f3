import { ALL_TIME_PERIOD } from '@goodspoke/server/src/db/TotalRepository';

const CASCADING_TABLES = ['memberships', 'teamTotals', 'memberTotals'];

export function readDistances(tables, tableName, key, month) {
  const getMeters = (period) => tables.findRow(tableName, { ...key, period })?.meters ?? 0;
  return { monthMeters: getMeters(month), allTimeMeters: getMeters(ALL_TIME_PERIOD) };
}

export function createTeamRepository(tables) {
  const findById = async (id) => tables.findRow('teams', { id });
  const findByJoinCode = async (joinCode) => tables.findRow('teams', { joinCode });

  return {
    findById,
    findByNameKey: async (nameKey) => tables.findRow('teams', { nameKey }),
    findByJoinCode,
    lockById: findById,
    lockByJoinCode: findByJoinCode,
    lockByIds: async (teamIds) =>
      tables
        .listRows('teams', (team) => teamIds.includes(team.id))
        .map((team) => team.id)
        .sort(),
    lockNameKey: async () => {},
    insertTeam: async (record) => tables.insertRow('teams', record),
    updateTeam: async (record) => void tables.updateRows('teams', { id: record.id }, record),
    deleteById: async (teamId) => {
      tables.deleteRows('teams', { id: teamId });
      for (const tableName of CASCADING_TABLES) tables.deleteRows(tableName, { teamId });
      tables.updateRows('journeys', { teamId }, { teamId: null });
    },
    getDistances: async (teamId, month) => readDistances(tables, 'teamTotals', { teamId }, month),
  };
}
