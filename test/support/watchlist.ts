import type { Input, Visit } from '@anteroom/contract';
import type { Office } from './office';

export const LISTED = 'Viktor Marlowe';

type OfVisit = Pick<Visit, 'id'>;

/** An office's watchlist, as its administrator works with it. */
export const watchlistOf = ({ admin }: Office) => ({
  list: (given?: Partial<Input<'addToWatchlist'>['body']>) =>
    admin.call('addToWatchlist', {
      body: { full_name: LISTED, reason: 'Trespass notice', ...given },
    }),
  review: ({ id }: OfVisit, decision: 'clear' | 'refuse') =>
    admin.call('decideReview', { params: { id }, body: { decision } }),
  isHeld: async ({ id }: OfVisit) =>
    (await admin.call('getVisit', { params: { id } })).held,
  toReview: async () =>
    (await admin.call('listReviews')).items.map(visit => visit.id),
});
