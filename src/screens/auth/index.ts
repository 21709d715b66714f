import type { Area } from '../../types/routes';

export const authArea: Area = { routes: [] };
