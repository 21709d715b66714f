import { isDeepStrictEqual } from 'node:util';
import {
  checkEntry,
  missingFields,
  pathOfField,
  type CheckedInput,
  type VisitorDetails,
} from '@anteroom/contract';
import { invalidInput, valid } from '../../platform/http';
import { fieldsAsAsked, fieldsForEntry } from '../forms/fields';
import type { Claim } from './change';
import { revisionsOf } from './create';

export type Correction = CheckedInput<'correctVisit'>['body'];

/** Lays a correction over a visit's entry. Untouched answers keep their old wording and are not checked again. */
export async function mergeEntry(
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
