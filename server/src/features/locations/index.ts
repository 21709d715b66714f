import type { locationEndpoints } from '@anteroom/contract';
import type { Feature, Handlers } from '../feature';
import { createLocation, deleteLocation, updateLocation } from './edit';
import { findLocation, locationsOf } from './find';
import { visitCounts } from './visit-counts';

const handlers: Handlers<typeof locationEndpoints> = {
  listLocations: async (ctx, { caller }) => ({
    items: await locationsOf(ctx.db, caller.org_id),
    next_cursor: null,
  }),
  getLocation: async (ctx, { caller: { org_id }, params: { id } }) => ({
    ...(await findLocation(ctx.db, org_id, id)),
    ...(await visitCounts(ctx.db, { org_id, location_id: id })),
  }),
  createLocation,
  updateLocation,
  deleteLocation,
};

export const locations: Feature = { handlers };
