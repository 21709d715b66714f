export type PermissionName = 'camera' | 'notifications';

/** `askable` can show the system's prompt; `blocked` needs its settings. */
export type PermissionStatus =
  'granted' | 'askable' | 'blocked' | 'unavailable';

export interface Permissions {
  status(name: PermissionName): Promise<PermissionStatus>;
  request(name: PermissionName): Promise<PermissionStatus>;
  /** Absent where an app can't open the system's settings. */
  openSettings?(name: PermissionName): Promise<void>;
}
