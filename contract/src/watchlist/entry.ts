import * as v from 'valibot';
import {
  LIMITS,
  clearable,
  emailSchema,
  idSchema,
  instantSchema,
  lineSchema,
  nameSchema,
  textSchema,
} from '../core';

const MOST_ALIASES = 20;

// Matching ignores punctuation, so an entry of nothing else would never hold anyone.
const isMatchable = v.check<string, string>(
  text => /[\p{L}\p{N}]/u.test(text),
  'no_letters',
);
const listedNameSchema = v.pipe(nameSchema, isMatchable);

export const listingSchema = v.object({
  full_name: listedNameSchema,
  aliases: v.optional(
    v.pipe(
      v.array(listedNameSchema),
      v.maxLength(MOST_ALIASES, `too_many:${MOST_ALIASES}`),
    ),
    [],
  ),
  email: clearable(emailSchema),
  id_number: clearable(v.pipe(lineSchema(), isMatchable)),
  reason: v.pipe(textSchema(LIMITS.answer), v.nonEmpty('required')),
});
export type Listing = v.InferOutput<typeof listingSchema>;

export const watchlistEntrySchema = v.object({
  id: idSchema,
  full_name: v.string(),
  aliases: v.array(v.string()),
  email: v.nullable(v.string()),
  /** Masked to its last four characters. */
  id_number: v.nullable(v.string()),
  reason: v.string(),
  created_at: instantSchema,
});
export type WatchlistEntry = v.InferOutput<typeof watchlistEntrySchema>;

/** The details of a visitor that can match an entry. */
export const MATCH_GROUNDS = ['full_name', 'email', 'id_number'] as const;
export type MatchGround = (typeof MATCH_GROUNDS)[number];
