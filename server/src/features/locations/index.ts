import type { locationEndpoints } from '@anteroom/contract';
import type { Feature, Handlers } from '../feature';

const handlers: Handlers<typeof locationEndpoints> = {
  listLocations: async (ctx, { caller }) => ({
    items: await ctx.db
      .selectFrom('locations')
      .selectAll()
      .where('org_id', '=', caller.org_id)
      .orderBy('name')
      .execute(),
    next_cursor: null,
  }),
};

export const locations: Feature = { handlers };
