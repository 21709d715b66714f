import { MINUTE, type rollCallEndpoints } from '@anteroom/contract';
import type { Feature, Handlers } from '../feature';
import { listGuestsOnRollCall, sayWhereGuestIs } from './hosts';
import { followArrivals } from './enlist';
import { endForgotten } from './lifecycle';
import { purgeReports } from './purge';
import {
  listOpenRollCalls,
  listRollCalls,
  listRosters,
  showRollCall,
} from './read';
import { syncRollCall } from './sync';

const handlers: Handlers<typeof rollCallEndpoints> = {
  listRosters,
  listOpenRollCalls,
  listRollCalls,
  getRollCall: (ctx, { caller, params }) =>
    showRollCall(ctx, caller, params.id),
  syncRollCall,
  listGuestsOnRollCall,
  sayWhereGuestIs,
};

export const rollCalls: Feature = {
  handlers,
  followVisits: followArrivals,
  sweeps: [
    { name: 'forgotten roll calls', everyMs: 5 * MINUTE, run: endForgotten },
    { name: 'roll call reports', everyMs: 5 * MINUTE, run: purgeReports },
  ],
};
