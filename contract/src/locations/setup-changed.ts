/** The socket event that makes an app read its profile, locations and forms again. */
export const SETUP_CHANGED = 'setup.changed';
