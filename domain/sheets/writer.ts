import { joinBytes } from './bytes';
import { FileError } from './faults';
import { eachPaced, type Pace } from './pace';
import type { OutCell, OutSheet } from './rows';
import { csvWriter } from './write-csv';
import { workbookWriter } from './xlsx/write-workbook';

export const SHEET_FORMATS = ['xlsx', 'csv'] as const;

export type SheetFormat = (typeof SHEET_FORMATS)[number];

/** A sheet whose rows are made as they are written, so that only the file grows. */
export interface SheetStream extends Omit<OutSheet, 'rows'> {
  eachRow(pace: Pace, take: (row: OutCell[]) => void): Promise<void>;
}

/** A file is put together in memory. */
const MOST_CELLS: Record<SheetFormat, number> = { xlsx: 2_000_000, csv: 30_000_000 };

export function streamOf({ rows, ...sheet }: OutSheet): SheetStream {
  return { ...sheet, eachRow: (pace, take) => eachPaced(rows, pace, take) };
}

/** Text stays text in either format: a spreadsheet runs none of it, and drops no leading zero. */
export async function writeSheet(
  { name, headers, eachRow }: SheetStream,
  format: SheetFormat,
  pace: Pace,
): Promise<{ bytes: Uint8Array; rowCount: number }> {
  const writer = format === 'csv' ? csvWriter() : workbookWriter(name, headers.length);
  let rowCount = 0;
  writer.add(headers);
  await eachRow(pace, (row) => {
    if (++rowCount * headers.length > MOST_CELLS[format]) throw new FileError('tooLargeToExport');
    writer.add(row);
  });
  return { bytes: joinBytes(writer.finish()), rowCount };
}
