import type { Area } from '../../types/routes';

export const rollCallArea: Area = { routes: [] };
