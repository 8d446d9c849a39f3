export type ModerationParamList = {
  AdminRiders: undefined;
  AdminRiderDetail: { userId: string };
  AdminTeams: undefined;
  AdminReport: undefined;
  AdminAuditLog: undefined;
};
