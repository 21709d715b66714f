import type { Area } from '../../types/routes';

export const hostArea: Area = { routes: [] };
