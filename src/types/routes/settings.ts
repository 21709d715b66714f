export type SettingsParams = {
  Settings: undefined;
  Profile: undefined;
  Password: undefined;
  Notifications: undefined;
};
