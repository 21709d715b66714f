import type { Area } from '../../types/routes';

export const invitesArea: Area = { routes: [] };
