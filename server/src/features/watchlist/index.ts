import type { watchlistEndpoints } from '@anteroom/contract';
import type { Feature, Handlers } from '../feature';
import { loadAhead } from './cache';
import { decideReview } from './decide';
import {
  addToWatchlist,
  changeWatchlistEntry,
  removeFromWatchlist,
} from './edit';
import { finishChecks } from './open-visits';
import { findEntry, listWatchlist } from './read';
import { getReview, listReviews } from './reviews';
import { screenReturns } from './screening';

const handlers: Handlers<typeof watchlistEndpoints> = {
  listWatchlist,
  addToWatchlist,
  getWatchlistEntry: (ctx, { caller, params }) =>
    findEntry(ctx, caller.org_id, params.id),
  changeWatchlistEntry,
  removeFromWatchlist,
  listReviews,
  getReview,
  decideReview,
};

export const watchlist: Feature = {
  handlers,
  sweeps: [finishChecks, loadAhead],
  followVisits: screenReturns,
};
