export { useDeskLocation } from './useDeskLocation';
export { useLocations } from './useLocations';
export { usePreferences } from './usePreferences';
export { useOptionalUser, useUser } from './useUser';
