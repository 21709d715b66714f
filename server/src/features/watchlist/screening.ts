import type { VisitorDetails } from '@anteroom/contract';
import type { Db } from '../../platform/database';
import type { Context } from '../context';

/** Which of these visitors the organisation's watchlist names. No list can be kept yet. */
export async function screenVisitors(
  _ctx: Context,
  _trx: Db,
  _orgId: string,
  visitors: VisitorDetails[],
): Promise<boolean[]> {
  return visitors.map(() => false);
}
