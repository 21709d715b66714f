import {
  endpoints,
  type ErrorReply,
  type Input,
  type Reply,
} from '@anteroom/contract';
import ExcelJS from 'exceljs';
import * as v from 'valibot';
import type { Person } from './office';

type Upload = 'previewStaffImport' | 'importStaff' | 'readGuestFile';
export type FileContent = string | Buffer;

export function formWith(content: FileContent) {
  const body = new FormData();
  body.append('file', new Blob([new Uint8Array(Buffer.from(content))]), 'list');
  return body;
}

const post = (person: Person, name: Upload, content: FileContent, query = {}) =>
  person.send(name, { query, body: formWith(content) });

/** The reply to a file that must be accepted. */
export async function upload<Name extends Upload>(
  person: Person,
  name: Name,
  content: FileContent,
  query?: Input<'importStaff'>['query'],
) {
  const response = await post(person, name, content, query);
  if (!response.ok) throw new Error(`${name}: ${await response.text()}`);
  return v.parse(endpoints[name].reply, await response.json()) as Reply<Name>;
}

export async function refusedUpload(
  person: Person,
  name: Upload,
  content: FileContent,
) {
  const response = await post(person, name, content);
  return {
    status: response.status,
    ...((await response.json()) as ErrorReply),
  };
}

/** An XLSX file with these sheets. */
export async function workbookOf(...sheets: ExcelJS.CellValue[][][]) {
  const workbook = new ExcelJS.Workbook();
  for (const rows of sheets) {
    const sheet = workbook.addWorksheet();
    rows.forEach((values, index) => (sheet.getRow(index + 1).values = values));
  }
  return Buffer.from(await workbook.xlsx.writeBuffer());
}

export const csvOf = (rows: string[][], delimiter = ',', newline = '\n') =>
  rows.map(cells => cells.join(delimiter) + newline).join('');
