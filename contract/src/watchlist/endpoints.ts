import * as v from 'valibot';
import {
  ADMINS,
  idParams,
  lineSchema,
  listOf,
  pageQuery,
  type EndpointTable,
  type ErrorTable,
} from '../core';
import { onVisit, visitSchema } from '../visits';
import { MATCH_GROUNDS, listingSchema, watchlistEntrySchema } from './entry';

const onEntry = {
  path: '/watchlist/{id}',
  access: ADMINS,
  params: idParams,
} as const;

export const watchlistEndpoints = {
  listWatchlist: {
    method: 'GET',
    path: '/watchlist',
    summary: 'The watchlist in order of name',
    access: ADMINS,
    query: v.object({ q: v.optional(lineSchema()), ...pageQuery }),
    reply: listOf(watchlistEntrySchema),
  },
  addToWatchlist: {
    method: 'POST',
    path: '/watchlist',
    summary: 'List a person, and hold the open visits that match',
    access: ADMINS,
    body: listingSchema,
    reply: watchlistEntrySchema,
    status: 201,
  },
  getWatchlistEntry: {
    ...onEntry,
    method: 'GET',
    summary: 'One entry',
    reply: watchlistEntrySchema,
  },
  changeWatchlistEntry: {
    ...onEntry,
    method: 'PUT',
    summary: 'Rewrite an entry. An ID number that is left out stays as it is',
    body: listingSchema,
    reply: watchlistEntrySchema,
  },
  removeFromWatchlist: {
    ...onEntry,
    method: 'DELETE',
    summary: 'Remove an entry. The visits that it holds still need a review',
  },
  listReviews: {
    method: 'GET',
    path: '/reviews',
    summary:
      'Held visits that wait for a review, people in the building first. A series is listed once',
    access: ADMINS,
    reply: listOf(visitSchema),
  },
  getReview: {
    method: 'GET',
    path: '/visits/{id}/review',
    summary: 'The entries that a visit matches, and by which details',
    access: ADMINS,
    params: idParams,
    reply: v.object({
      matches: v.array(
        v.object({
          entry: watchlistEntrySchema,
          grounds: v.array(v.picklist(MATCH_GROUNDS)),
        }),
      ),
    }),
  },
  decideReview: {
    ...onVisit,
    path: '/visits/{id}/review',
    summary:
      'Clear or refuse a held visit, with the other dates of its series. The first decision wins',
    access: ADMINS,
    body: v.object({ decision: v.picklist(['clear', 'refuse']) }),
  },
} satisfies EndpointTable;

export const watchlistErrors = {} satisfies ErrorTable;
