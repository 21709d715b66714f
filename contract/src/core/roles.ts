export const ROLES = ['admin', 'receptionist', 'host'] as const;
export type Role = (typeof ROLES)[number];

export const ADMINS = ['admin'] as const;
export const DESK = ['admin', 'receptionist'] as const;

/** As much of a signed-in user as the rules need. */
export interface Actor {
  id: string;
  role: Role;
  location_ids: string[];
}

export const runsDesk = (actor: Actor, locationId: string) =>
  actor.role === 'admin' ||
  (actor.role === 'receptionist' && actor.location_ids.includes(locationId));
