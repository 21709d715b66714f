export type HelpParams = {
  Help: undefined;
};
