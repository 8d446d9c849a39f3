export type AdminParamList = {
  AdminHome: undefined;
};
