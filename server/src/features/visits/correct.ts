import type { VisitorDetails } from '@anteroom/contract';
import { sql } from 'kysely';
import { Refusal } from '../../platform/http';
import type { Context } from '../context';
import type { Handler } from '../feature';
import { searchTermsOf } from '../ledger/search-terms';
import { screenAgain } from '../watchlist/screening';
import { claimVisit, moveVisits, resealRecord, type Claim } from './change';
import { mergeEntry, type Correction } from './merge-entry';
import { showVisit } from './read';
import {
  isSameVisitor,
  readVisitor,
  removeUnusedVisitors,
  sealVisitor,
  storedDetails,
} from './visitors';

type Alike = [Claim, ...Claim[]];

/** The dates of a series mostly have one visitor and one set of answers, and can be amended together. */
function groupAlike(claims: Claim[]) {
  const groups = new Map<string, Alike>();
  for (const claim of claims) {
    const { row, visit } = claim;
    const key = JSON.stringify([
      row.visitor_id,
      row.status,
      row.details_missing,
      row.field_revisions,
      visit.answers,
    ]);
    const group = groups.get(key);
    if (group) group.push(claim);
    else groups.set(key, [claim]);
  }
  return groups.values();
}

/** Changed details get a visitor row of their own, so that no other visit is rewritten. */
async function storeApart(
  { trx, cipher, visit }: Claim,
  visitor: VisitorDetails,
) {
  const sealed = sealVisitor(cipher, visit.org_id, visitor);
  await trx.insertInto('visitors').values(sealed).execute();
  return {
    visitor_id: sealed.id,
    search_terms: searchTermsOf(cipher, visitor),
  };
}

interface Step {
  event: 'corrected' | 'filled_ahead';
  actorId: string | null;
}

async function amendAlike(
  ctx: Context,
  claims: Alike,
  correction: Correction,
  step: Step,
) {
  const [first] = claims;
  const { trx, cipher, visit } = first;
  // Only finished visits are purged, so an open one has its visitor.
  const visitorId = visit.visitor_id!;
  const known = await readVisitor(trx, cipher, visitorId);
  const { visitor, answers, isComplete, revisions } = await mergeEntry(
    first,
    known,
    correction,
  );
  const isSame = isSameVisitor(known, visitor);

  const ids = claims.map(claim => claim.visit.id);
  const sealed = claims.map(claim =>
    resealRecord(claim, {
      visitor: storedDetails(visitor),
      purpose: correction.purpose ?? claim.visit.purpose,
      answers,
    }),
  );
  const records = sealed.map(each => each.record_encrypted);
  const drawings = sealed.map(each => each.drawings_encrypted);
  await sql`update visits set record_encrypted = record, drawings_encrypted = drawings
    from unnest(${ids}::uuid[], ${records}::bytea[], ${drawings}::bytea[]) sealed (id, record, drawings)
    where visits.id = sealed.id`.execute(trx);
  const which = { ids, from: [visit.status] };
  await moveVisits(ctx, trx, which, {
    ...step,
    set: {
      ...(!isSame && (await storeApart(first, visitor))),
      field_revisions: revisions,
      details_missing: visit.details_missing && !isComplete,
    },
  });
  if (isSame) return;
  await removeUnusedVisitors(trx, [visitorId]);
  await screenAgain(ctx, trx, visit.org_id, ids);
}

/** Applies details and answers to locked, open visits: the desk's correction, or the guest's own form. */
export async function amendVisits(
  ctx: Context,
  claims: Claim[],
  correction: Correction,
  step: Step,
) {
  for (const alike of groupAlike(claims)) {
    await amendAlike(ctx, alike, correction, step);
  }
}

/** An invitation's address changes only together with its code. */
function refuseReaddressing(
  { visit }: Claim,
  { visitor: { email } }: Correction,
) {
  if (visit.status !== 'invited') return;
  if (email === undefined || email === visit.visitor?.email) return;
  throw new Refusal('wrong_status', {
    message: "An invited guest's e-mail address is changed on their invitation",
  });
}

export const correctVisit: Handler<'correctVisit'> = (
  ctx,
  { caller, params, body },
) =>
  ctx.db.transaction().execute(async trx => {
    const claim = await claimVisit(ctx, trx, caller, params.id, 'correct');
    refuseReaddressing(claim, body);
    await amendVisits(ctx, [claim], body, {
      event: 'corrected',
      actorId: caller.id,
    });
    return showVisit(ctx, trx, caller, params.id);
  });
