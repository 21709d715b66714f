import type { Answer } from '@anteroom/contract';
import { wallTime, type Cell, type Sheet } from '../../../platform/sheets';
import type { Context, Member } from '../../context';
import type { Notes } from '../../visits/read';
import { detailsOf } from '../visitor-details';
import { findColumns } from './columns';
import type { ChosenVisits } from './pick';
import { readInBatches, type ExportRow } from './read';
import { WORDS, type Words } from './words';

function answerCell(answer: Answer | undefined, words: Words) {
  if (typeof answer === 'boolean') return answer ? words.yes : words.no;
  return typeof answer === 'object' ? words.signed : (answer ?? null);
}

const timeCell = (epochMs: number | null, timezone: string) =>
  epochMs === null ? null : wallTime(epochMs, timezone);

/** These visits as a sheet in the member's language. The caller has checked that they may see them. */
export async function visitSheet(
  ctx: Context,
  member: Member,
  chosen: ChosenVisits,
): Promise<Sheet> {
  const words = WORDS[member.language];
  const cipher = await ctx.keys.of(ctx.db, member.org_id);
  const columns = await findColumns(ctx.db, member.org_id, chosen, words);

  function cellsOf(row: ExportRow) {
    const visitor = detailsOf(cipher, row);
    const notes =
      row.notes_encrypted && cipher.open<Notes>(row.id, row.notes_encrypted);
    const cells: Cell[] = [
      visitor?.full_name ?? null,
      visitor?.company ?? null,
      visitor?.email ?? null,
      visitor?.phone ?? null,
      row.host_name,
      row.location_name,
      notes?.purpose ?? null,
      words.status[row.status],
      timeCell(row.checked_in_ms, row.timezone),
      timeCell(row.checked_out_ms, row.timezone),
    ];
    if (columns.hasIdNumber) cells.push(visitor?.id_number ?? null);
    while (cells.length < columns.headings.length) cells.push(null);
    for (const revision of row.field_revisions) {
      const place = columns.answers.get(revision);
      if (!place) continue;
      cells[place.column] = answerCell(notes?.answers[place.fieldId], words);
    }
    return cells;
  }

  async function* batches() {
    for await (const rows of readInBatches(ctx.db, chosen.ids))
      yield rows.map(cellsOf);
  }
  return { title: words.title, headings: columns.headings, batches: batches() };
}
