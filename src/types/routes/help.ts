export type HelpParams = {
  Help: { topic?: string } | undefined;
};
