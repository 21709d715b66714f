import type { Area } from '../../types/routes';

export const ledgerArea: Area = { routes: [] };
