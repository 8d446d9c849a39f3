export type TeamParamList = {
  Teams: undefined;
};
