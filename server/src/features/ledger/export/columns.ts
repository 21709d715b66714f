import { sql, type SqlBool } from 'kysely';
import type { Db } from '../../../platform/database';
import type { ChosenVisits } from './pick';
import type { Words } from './words';

export interface Columns {
  headings: string[];
  hasIdNumber: boolean;
  /** For each wording of a field that was answered, the field's id and its column. */
  answers: Map<number, { fieldId: string; column: number }>;
}

async function findAnswered(
  db: Db,
  orgId: string,
  { ids, where }: ChosenVisits,
) {
  const visits = db
    .selectFrom('visits')
    .where(where ?? sql<SqlBool>`visits.id in (select unnest(${ids}::uuid[]))`);
  const [fields, withIdNumber] = await Promise.all([
    db
      .selectFrom('form_fields')
      .select(['revision', 'id', 'location_id', 'label'])
      .where('org_id', '=', orgId)
      .where(
        'revision',
        'in',
        visits.select(sql<number>`unnest(field_revisions)`.as('revision')),
      )
      .orderBy('position')
      .orderBy('revision')
      .execute(),
    visits
      .innerJoin('visitors', 'visitors.id', 'visits.visitor_id')
      .select('visits.id')
      .where('visitors.org_id', '=', orgId)
      .where('visitors.id_number_encrypted', 'is not', null)
      .limit(1)
      .executeTakeFirst(),
  ]);
  return { fields, hasIdNumber: withIdNumber !== undefined };
}

/** The ten fixed columns, then one for each label under which these visits hold an answer. */
export async function findColumns(
  db: Db,
  orgId: string,
  chosen: ChosenVisits,
  words: Words,
): Promise<Columns> {
  const { fields, hasIdNumber } = await findAnswered(db, orgId, chosen);
  const fixed = [...words.headings, ...(hasIdNumber ? [words.idNumber] : [])];
  const headings = [...fixed];
  const answers: Columns['answers'] = new Map();
  // Locations share a heading, but two fields of one form never do: the second becomes "Notes (2)".
  const owners = new Map<string, string>();

  for (const { revision, id, location_id, label } of fields) {
    const isTaken = (heading: string) =>
      fixed.includes(heading) ||
      (owners.get(location_id + heading) ?? id) !== id;
    let heading = label;
    for (let nth = 2; isTaken(heading); nth++) heading = `${label} (${nth})`;
    owners.set(location_id + heading, id);
    if (!headings.includes(heading)) headings.push(heading);
    answers.set(revision, { fieldId: id, column: headings.indexOf(heading) });
  }
  return { headings, hasIdNumber, answers };
}
