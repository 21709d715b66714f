import type { Area } from '../../types/routes';

export const groupsArea: Area = { routes: [] };
