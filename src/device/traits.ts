/** Plain facts that screens read, so that none asks for the platform. */
export interface Traits {
  /** False where the app is served by the one server that it talks to. */
  canChangeServer: boolean;
  /** Others may sit down at it, so a sign-in is short unless asked otherwise. */
  isShared: boolean;
  appVersion: string;
}
