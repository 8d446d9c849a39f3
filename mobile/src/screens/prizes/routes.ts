export type PrizeParamList = {
  Prizes: undefined;
};
