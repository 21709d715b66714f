import type { ledgerEndpoints } from '@anteroom/contract';
import type { Feature, Handlers } from '../feature';
import { listVisits } from './list';
import { findReturningVisitors } from './returning';

const handlers: Handlers<typeof ledgerEndpoints> = {
  listVisits,
  findReturningVisitors,
};

export const ledger: Feature = { handlers };
