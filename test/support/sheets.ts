import ExcelJS from 'exceljs';
import Papa from 'papaparse';

// Neither library has a part in writing the files.

export function readCsv(text: string) {
  const { data, errors } = Papa.parse<string[]>(text, {
    delimiter: ',',
    newline: '\r\n',
    skipEmptyLines: true,
  });
  if (errors[0]) throw new Error(errors[0].message);
  return data;
}

export async function readXlsx(file: ArrayBuffer) {
  const { worksheets } = await new ExcelJS.Workbook().xlsx.load(file);
  const [sheet] = worksheets;
  if (!sheet) throw new Error('The workbook has no sheet');
  const width = sheet.columnCount;
  const rows = (sheet.getRows(1, sheet.rowCount) ?? []).map(row =>
    Array.from({ length: width }, (_, at) => row.getCell(at + 1).value),
  );
  return { sheet, rows };
}
