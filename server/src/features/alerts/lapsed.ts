import { HOUR } from '@anteroom/contract';
import type { Sweep } from '../feature';
import { KINDS } from './kinds';

const LONGEST_MS = Math.max(...Object.values(KINDS).map(kind => kind.lastsMs));

export const removeLapsed: Sweep = {
  name: 'lapsed alerts',
  everyMs: HOUR,
  async run(ctx) {
    await ctx.db
      .deleteFrom('alerts')
      .where('raised_at', '<', new Date(ctx.clock.now().getTime() - LONGEST_MS))
      .execute();
  },
};
