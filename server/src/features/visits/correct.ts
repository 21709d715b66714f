import { isDeepStrictEqual } from 'node:util';
import {
  checkEntry,
  missingFields,
  pathOfField,
  type CheckedInput,
  type VisitorDetails,
} from '@anteroom/contract';
import { Refusal, invalidInput, valid } from '../../platform/http';
import type { Context } from '../context';
import type { Handler } from '../feature';
import { fieldsAsAsked, fieldsForEntry } from '../forms/fields';
import { searchTermsOf } from '../ledger/search-terms';
import { screenAgain } from '../watchlist/screening';
import { claimVisit, moveVisits, resealRecord, type Claim } from './change';
import { revisionsOf } from './create';
import { showVisit } from './read';
import {
  readVisitor,
  isSameVisitor,
  removeUnusedVisitors,
  sealVisitor,
  storedDetails,
} from './visitors';

type Correction = CheckedInput<'correctVisit'>['body'];

/** Lays a correction over a visit's entry. Untouched answers keep their old wording and are not checked again. */
async function mergeEntry(
  { trx, row, visit }: Claim,
  known: VisitorDetails,
  correction: Correction,
) {
  const asked = await fieldsAsAsked(
    trx,
    visit.location_id,
    row.field_revisions,
  );
  const { signed_texts } = correction;
  const isSignedAnew = (id: string) =>
    asked.some(
      field =>
        field.id === id &&
        id in signed_texts &&
        signed_texts[id] !== field.text,
    );
  const changed = Object.fromEntries(
    Object.entries(correction.answers).filter(
      ([id, answer]) =>
        isSignedAnew(id) || !isDeepStrictEqual(answer, visit.answers[id]),
    ),
  );
  const kept = Object.fromEntries(
    Object.entries(visit.answers).filter(([id]) => !(id in changed)),
  );
  const visitor = { ...known, ...correction.visitor };
  // Details that were read and sent back carry the mask, not the number.
  if (visitor.id_number === visit.visitor?.id_number)
    visitor.id_number = known.id_number;
  const fields = await fieldsForEntry(trx, visit.location_id, {
    answers: changed,
    signed_texts,
  });
  const given = valid(
    checkEntry(
      fields.map(field => ({ ...field, required: false })),
      { visitor, answers: changed },
    ),
  );
  const entry = { ...given, answers: { ...kept, ...given.answers } };

  // A required answer may still be owed, but one that was given can't be taken away.
  const owed = missingFields(fields, {
    visitor: known,
    answers: visit.answers,
  });
  const missing = missingFields(fields, entry);
  const emptied = missing.filter(field => !owed.includes(field));
  if (emptied.length > 0) {
    throw invalidInput(
      Object.fromEntries(
        emptied.map(field => [pathOfField(field), 'required']),
      ),
    );
  }

  return {
    ...entry,
    isComplete: missing.length === 0,
    revisions: [
      ...revisionsOf(asked, kept),
      ...revisionsOf(fields, given.answers),
    ],
  };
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

/** Applies details and answers to a locked, open visit: the desk's correction, or the guest's own form. */
export async function amendVisit(
  ctx: Context,
  claim: Claim,
  correction: Correction,
  step: { event: 'corrected' | 'filled_ahead'; actorId: string | null },
) {
  const { trx, cipher, visit } = claim;
  // Only finished visits are purged, so an open one has its visitor.
  const visitorId = visit.visitor_id!;
  const known = await readVisitor(trx, cipher, visitorId);
  const { visitor, answers, isComplete, revisions } = await mergeEntry(
    claim,
    known,
    correction,
  );
  const isSame = isSameVisitor(known, visitor);
  const purpose = correction.purpose ?? visit.purpose;

  const which = { ids: [visit.id], from: [visit.status] };
  await moveVisits(ctx, trx, which, {
    ...step,
    set: {
      ...resealRecord(claim, {
        visitor: storedDetails(visitor),
        purpose,
        answers,
      }),
      ...(!isSame && (await storeApart(claim, visitor))),
      field_revisions: revisions,
      details_missing: visit.details_missing && !isComplete,
    },
  });
  if (isSame) return;
  await removeUnusedVisitors(trx, [visitorId]);
  await screenAgain(ctx, trx, visit);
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
    await amendVisit(ctx, claim, body, {
      event: 'corrected',
      actorId: caller.id,
    });
    return showVisit(ctx, trx, caller, params.id);
  });
