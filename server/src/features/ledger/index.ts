import type { ledgerEndpoints } from '@anteroom/contract';
import type { Feature, Handlers } from '../feature';
import { getDashboard } from './dashboard';
import { deleteVisit } from './delete';
import { countExport, exportVisits } from './export/handlers';
import { listVisits } from './list';
import { findReturningVisitors } from './returning';
import { revealIdNumber } from './reveal-id-number';

const handlers: Handlers<typeof ledgerEndpoints> = {
  listVisits,
  findReturningVisitors,
  getDashboard,
  deleteVisit,
  revealIdNumber,
  countExport,
  exportVisits,
};

export const ledger: Feature = { handlers };
