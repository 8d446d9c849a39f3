export type GuideParamList = {
  AdminGuide: undefined;
};
