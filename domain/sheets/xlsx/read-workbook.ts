import { FileError } from '@/domain/sheets/faults';
import { eachPaced, stage, type Pace } from '@/domain/sheets/pace';
import type { SheetRow } from '@/domain/sheets/rows';
import { listZip } from '@/domain/sheets/zip';

import { sharedStringsListener, Worksheet, type Shared } from './cells';
import { Dates, type FirstYear } from './dates';
import { readXml, unescaped, type XmlListener } from './xml';

const MOST_UNPACKED_MEGABYTES = 200;

type Read = (path: string, listener: XmlListener) => Promise<void>;

async function readTabs(read: Read): Promise<{ tabs: { name: string; id?: string }[]; countsFrom: FirstYear }> {
  const tabs: { name: string; id?: string }[] = [];
  let countsFrom: FirstYear = 1900;
  await read('xl/workbook.xml', {
    open(element, attributes) {
      const { name = '', date1904, ...others } = attributes();
      if (element === 'workbookPr' && (date1904 === '1' || date1904 === 'true')) countsFrom = 1904;
      if (element !== 'sheet') return;
      tabs.push({ name: unescaped(name), id: Object.entries(others).find(([key]) => key.endsWith(':id'))?.[1] });
    },
  });
  return { tabs, countsFrom };
}

/** Worksheets by the id that their tab has, and other files by their kind, such as `styles`. */
async function readPaths(read: Read): Promise<Map<string | undefined, string>> {
  const paths = new Map<string | undefined, string>();
  await read('xl/_rels/workbook.xml.rels', {
    open(_, attributes) {
      const { Id: id, Type: type = '', Target: target = '' } = attributes();
      const kind = type.slice(type.lastIndexOf('/') + 1);
      paths.set(kind === 'worksheet' ? id : kind, target.startsWith('/') ? target.slice(1) : `xl/${target}`);
    },
  });
  return paths;
}

/** Each sheet, with the rows that hold anything, all as long as its longest. */
export async function readWorkbook(archive: Uint8Array, pace: Pace): Promise<{ name: string; rows: SheetRow[] }[]> {
  const files = listZip(archive, MOST_UNPACKED_MEGABYTES);
  const total = [...files.values()].reduce((sum, { size }) => sum + size, 1);
  let done = 0;
  const read: Read = (path, listener) => {
    const file = files.get(path);
    if (!file) throw new FileError('damaged');
    // Or many tabs that name one sheet would get round the limit.
    files.delete(path);
    return readXml(file, listener, stage(pace, done / total, (done += file.size) / total));
  };

  const { tabs, countsFrom } = await readTabs(read);
  const paths = await readPaths(read);
  const shared: Shared = { strings: [], dates: new Dates(countsFrom), cellCount: 0 };
  const lookUps = { styles: shared.dates.stylesListener, sharedStrings: sharedStringsListener(shared.strings) };
  for (const [kind, listener] of Object.entries(lookUps)) {
    const path = paths.get(kind) ?? `xl/${kind}.xml`;
    if (files.has(path)) await read(path, listener);
  }

  const sheets = [];
  for (const { name, id } of tabs) {
    const path = paths.get(id);
    // A tab that holds only a chart has none.
    if (!path) continue;
    const sheet = new Worksheet(shared);
    await read(path, sheet);
    await eachPaced(sheet.rows, stage(pace, done / total, done / total), (row) => {
      const missing = sheet.width - row.cells.length;
      if (missing > 0) row.cells = row.cells.concat(Array<string>(missing).fill(''));
    });
    sheets.push({ name, rows: sheet.rows });
  }
  return sheets;
}
