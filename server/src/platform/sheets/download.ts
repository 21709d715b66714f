import {
  EXPORT_MIME_TYPES,
  EXPORT_ROW_LIMIT,
  errors,
  type ExportFormat,
} from '@anteroom/contract';
import type { FastifyReply } from 'fastify';
import { Refusal } from '../http';
import { writeCsv } from './csv';
import type { Sheet } from './sheet';
import { writeXlsx } from './xlsx';

const WRITERS = { csv: writeCsv, xlsx: writeXlsx };

/** An export is refused whole, never cut short. */
export function refuseOverRowLimit(count: number) {
  if (count <= EXPORT_ROW_LIMIT) return;
  const [, rule] = errors.export_too_large;
  throw new Refusal('export_too_large', {
    message: `${rule}; this one has ${count}`,
    values: { count, limit: EXPORT_ROW_LIMIT },
  });
}

/** The sheet as a streamed file, for a handler to return. `name` is plain ASCII, without an extension. */
export function sheetDownload(
  reply: FastifyReply,
  { name, format }: { name: string; format: ExportFormat },
  sheet: Sheet,
) {
  const charset = format === 'csv' ? '; charset=utf-8' : '';
  reply
    .type(EXPORT_MIME_TYPES[format] + charset)
    .header('content-disposition', `attachment; filename="${name}.${format}"`);
  return WRITERS[format](sheet);
}
