import { anyOf, type Db } from '../../../platform/database';
import type { PickedVisits } from './pick';
import type { Words } from './words';

interface Columns {
  headings: string[];
  /** For each wording of a field that was answered, the field's id and its column. */
  answers: Map<number, { fieldId: string; column: number }>;
}

/** The ten fixed columns, then one for each label under which these visits hold an answer. */
export async function findColumns(
  db: Db,
  orgId: string,
  { revisions, hasIdNumber }: PickedVisits,
  words: Words,
): Promise<Columns> {
  const fields = await db
    .selectFrom('form_fields')
    .select(['revision', 'id', 'location_id', 'label'])
    .where('org_id', '=', orgId)
    .where('revision', '=', anyOf(revisions))
    .orderBy('position')
    .orderBy('revision')
    .execute();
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
  return { headings, answers };
}
