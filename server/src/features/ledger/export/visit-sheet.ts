import type { Answer } from '@anteroom/contract';
import type { Db } from '../../../platform/database';
import { wallTime, type Cell, type Sheet } from '../../../platform/sheets';
import type { Context, Member } from '../../context';
import { findColumns } from './columns';
import type { PickedVisits } from './pick';
import { readInBatches, type ExportRow } from './read';
import { WORDS, type Words } from './words';

function answerCell(answer: Answer | undefined, words: Words) {
  if (typeof answer === 'boolean') return answer ? words.yes : words.no;
  return typeof answer === 'object' ? words.signed : (answer ?? null);
}

const timeCell = (seconds: number | null, timezone: string) =>
  seconds === null ? null : wallTime(1000 * seconds, timezone);

async function locationsById(db: Db, orgId: string) {
  const locations = await db
    .selectFrom('locations')
    .select(['id', 'name', 'timezone'])
    .where('org_id', '=', orgId)
    .execute();
  return new Map(locations.map(location => [location.id, location]));
}

/** These visits as a sheet in the member's language. The caller has checked that they may see them. */
export async function visitSheet(
  ctx: Context,
  { org_id, language }: Member,
  picked: PickedVisits,
): Promise<Sheet> {
  const words = WORDS[language];
  const [cipher, columns, locations] = await Promise.all([
    ctx.keys.of(ctx.db, org_id),
    findColumns(ctx.db, org_id, picked, words),
    locationsById(ctx.db, org_id),
  ]);

  function cellsOf(row: ExportRow) {
    const { visitor, purpose, answers } = row.record;
    const location = locations.get(row.locationId)!;
    const cells: Cell[] = [
      visitor?.full_name ?? null,
      visitor?.company ?? null,
      visitor?.email ?? null,
      visitor?.phone ?? null,
      row.hostName,
      location.name,
      purpose,
      words.status[row.status],
      timeCell(row.checkedInSeconds, location.timezone),
      timeCell(row.checkedOutSeconds, location.timezone),
    ];
    if (picked.hasIdNumber) cells.push(visitor?.id_number ?? null);
    while (cells.length < columns.headings.length) cells.push(null);
    for (const revision of row.fieldRevisions) {
      const place = columns.answers.get(revision);
      if (!place) continue;
      cells[place.column] = answerCell(answers[place.fieldId], words);
    }
    return cells;
  }

  async function* batches() {
    for await (const rows of readInBatches(ctx.db, cipher, picked))
      yield rows.map(cellsOf);
  }
  return { title: words.title, headings: columns.headings, batches: batches() };
}
