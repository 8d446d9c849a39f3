export type ModerationParamList = {
  AdminRiders: undefined;
  AdminRiderDetail: { userId: string };
  AdminRiderRename: { userId: string; displayName: string };
  AdminJourneyDetail: { journeyId: string };
  AdminJourneyRejection: { journeyId: string; trailKm: number };
  AdminTeams: undefined;
  AdminTeamRename: { teamId: string; name: string };
  AdminReport: undefined;
  AdminAuditLog: undefined;
};
