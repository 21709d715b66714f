import type { Area } from '../../types/routes';

export const manageArea: Area = { routes: [] };
