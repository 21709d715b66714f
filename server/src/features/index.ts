import { accounts } from './accounts';
import { alerts } from './alerts';
import { audit } from './audit';
import { forms } from './forms';
import { groups } from './groups';
import { imports } from './imports';
import { invites } from './invites';
import { ledger } from './ledger';
import { locations } from './locations';
import { retention } from './retention';
import { rollCalls } from './roll-calls';
import { staff } from './staff';
import { visits } from './visits';
import { watchlist } from './watchlist';
import type { Feature } from './feature';

export const features: Feature[] = [
  accounts,
  alerts,
  audit,
  forms,
  groups,
  imports,
  invites,
  ledger,
  locations,
  retention,
  rollCalls,
  staff,
  visits,
  watchlist,
];
