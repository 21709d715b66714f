import {
  checkEntry,
  pathOfField,
  type Answer,
  type DraftEntry,
  type Problems,
  type SignedTexts,
} from '@anteroom/contract';
import type { Db } from '../../../platform/database';
import type { Context } from '../../context';
import { currentFields, type FieldRevision } from '../../forms/fields';
import { amendVisits } from '../../visits/correct';
import { claimDates } from '../change';
import type { Invitation } from '../invitation';
import type { Pass } from './pass';

/** A form's values, by the names of its inputs. */
export type Posted = Partial<Record<string, string>>;

export const readPosted = (body: unknown): Posted =>
  Object.fromEntries(
    Object.entries(typeof body === 'object' && body ? body : {}).filter(
      ([, value]) => typeof value === 'string',
    ),
  );

export const drawingName = (field: FieldRevision) => `drawing.${field.id}`;
export const wordingName = (field: FieldRevision) => `wording.${field.id}`;

/** Who is invited is the host's to say, so a guest changes neither the name nor the address. */
export async function questionsFor(db: Db, invitation: Invitation) {
  if (invitation.toCome.length === 0) return [];
  const fields = await currentFields(db, invitation.location.id);
  return fields.filter(
    ({ ocr_key }) => ocr_key !== 'full_name' && ocr_key !== 'email',
  );
}

function answerTo(field: FieldRevision, posted: Posted): Answer {
  const text = posted[pathOfField(field)]?.trim() ?? '';
  if (field.type === 'checkbox') return text !== '';
  const drawing = posted[drawingName(field)];
  // A stray touch of the pad draws no line, and signs nothing.
  return drawing?.includes('L') ? { drawing } : text;
}

function entryOf(questions: FieldRevision[], posted: Posted) {
  const visitor: DraftEntry['visitor'] = {};
  const answers: Record<string, Answer> = {};
  const signed_texts: SignedTexts = {};
  for (const field of questions) {
    const answer = answerTo(field, posted);
    if (answer === '') continue;
    if (field.type === 'signature-acknowledge')
      signed_texts[field.id] = field.text;
    if (field.ocr_key === 'none') answers[field.id] = answer;
    else if (typeof answer === 'string') visitor[field.ocr_key] = answer;
  }
  return { visitor, answers, signed_texts };
}

/** Puts a guest's answers on every date that they have to come, or gives the problems with them. */
export async function fillAhead(
  ctx: Context,
  { id, guest, questions }: Pass,
  posted: Posted,
): Promise<Problems | undefined> {
  const entry = entryOf(questions, posted);
  const problems: Problems = {
    ...checkEntry(questions, {
      visitor: { ...guest, ...entry.visitor },
      answers: entry.answers,
    }).problems,
  };
  // No one is held to a text that changed while they were reading it.
  for (const field of questions) {
    const isSigned = field.id in entry.signed_texts;
    if (isSigned && posted[wordingName(field)] !== String(field.revision)) {
      problems[pathOfField(field)] = 'reworded';
    }
  }
  if (Object.keys(problems).length > 0) return problems;

  await ctx.db.transaction().execute(async trx => {
    const step = { event: 'filled_ahead', actorId: null } as const;
    await amendVisits(ctx, await claimDates(ctx, trx, id), entry, step);
    await trx
      .updateTable('invites')
      .set({ filled_ahead: true })
      .where('id', '=', id)
      .execute();
  });
  return undefined;
}
