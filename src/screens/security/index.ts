import type { Area } from '../../types/routes';

export const securityArea: Area = { routes: [] };
