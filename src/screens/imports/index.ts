import type { Area } from '../../types/routes';

export const importsArea: Area = { routes: [] };
