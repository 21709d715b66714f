import type { Area } from '../../types/routes';

export const settingsArea: Area = { routes: [] };
