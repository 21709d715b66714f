import type { Area } from '../../types/routes';

export const deskArea: Area = { routes: [] };
