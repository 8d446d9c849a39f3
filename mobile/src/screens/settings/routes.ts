export type SettingsParamList = {
  Settings: undefined;
  ProfileEditor: undefined;
};
