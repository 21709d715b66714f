import type { Area } from '../../types/routes';

export const helpArea: Area = { routes: [] };
