import { randomUUID } from 'node:crypto';

import sharp from 'sharp';
import writeXlsxFile from 'write-excel-file/universal-single-thread';

import { exportSheet, type ExportKind, type ExportScope } from '@/domain/exporting';
import { IMPORTERS, USUAL_HEADERS, type ImportOptions, type Remark, type SheetKind } from '@/domain/importing';
import type { RowTables } from '@/domain/protocol/stamps';
import { describeFault, readTable, unpaced, writeSheet, type ReadOptions, type SheetFormat } from '@/domain/sheets';
import type { Units } from '@/domain/units';
import { exportReaderOf } from '@/services/exporting/export-reader.service';
import { saveImport } from '@/services/importing/save-import.service';
import { readerOf } from '@/services/importing/workspace-reader.service';

import { openDevice } from './device';
import { MemoryServer, MemorySyncApi } from './memory-sync-api';

export type Given = ImportOptions & ReadOptions & { units?: Units; mayAddProducts?: boolean };

export function lines(remarks: Remark[]) {
  return remarks.map(({ place, fault }) => `${place}: ${describeFault(fault)}`);
}

export async function workbookOf(sheets: Record<string, (string | number | null)[][]>) {
  const parts = Object.entries(sheets).map(([sheet, data]) => ({ sheet, data }));
  return Buffer.from(await writeXlsxFile(parts).toArrayBuffer());
}

/** A manager's device that has downloaded `tables`, with the imports and exports of its screens. */
export async function importingDevice(tables: RowTables = {}) {
  const server = new MemoryServer();
  server.seed(tables);
  async function openOne(email: string) {
    const user = server.addUser('manager', email);
    const device = await openDevice(new MemorySyncApi(server, user), user.id);
    await device.sync();
    return device;
  }
  const me = await openOne('me@example.com');
  const reader = readerOf(me);

  async function preview(kind: SheetKind, file: string | Uint8Array, given: Given = {}) {
    const { units = 'cm', mayAddProducts = true } = given;
    const table = await readTable(Buffer.from(file), given, USUAL_HEADERS[kind], unpaced);
    const job = { fileName: 'Combs.csv', table, options: given, units, reader, mayAddProducts, newId: randomUUID };
    const plan = await IMPORTERS[kind](job, unpaced);
    const { refused, adjusted } = plan.report;
    const save = () => saveImport(me, plan, unpaced);
    return { ...plan, ...plan.report, refused: lines(refused), adjusted: lines(adjusted), save };
  }

  return {
    me,
    reader,
    preview,
    openColleague: () => openOne('colleague@example.com'),
    async run(...request: Parameters<typeof preview>) {
      const plan = await preview(...request);
      await plan.save();
      return plan;
    },
    async exported(kind: ExportKind, format: SheetFormat, units: Units = 'cm', scope: ExportScope = {}) {
      const sheet = exportSheet({ ...scope, kind, units, reader: exportReaderOf(me, me.api) });
      return (await writeSheet(sheet, format, unpaced)).bytes;
    },
  };
}

export function aPicture(width: number, height: number, background = '#3b82f6') {
  return sharp({ create: { width, height, channels: 3, background } })
    .png()
    .toBuffer();
}
