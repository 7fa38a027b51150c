import { foldCase, newRow, storeFields } from '@/domain/rows';
import { FileError, RowFault, stage } from '@/domain/sheets';

import { Cells } from './cells';
import { emptyReport, importPlan, type Importer, type ImportJob } from './job';
import { Merge, type CodedList } from './merge';

function storeListOf({ newId }: ImportJob, hasNames: boolean): CodedList<'stores'> {
  return {
    table: 'stores',
    codeField: 'code',
    keyOf: foldCase,
    async withKeys(reader, keys) {
      const wanted = new Set(keys);
      return (await reader.stores()).filter(({ code }) => wanted.has(foldCase(code)));
    },
    newRow({ code = '', name, city = '' }) {
      if (hasNames && !name) throw new RowFault('missing', { field: 'name' });
      return newRow<'stores'>(newId(), { code, name: name ?? code, city });
    },
  };
}

export const importStores: Importer = async (job, pace) => {
  const cells = new Cells('stores', job);
  if (!cells.has('code')) throw new FileError('noColumn', { field: 'code' });
  const report = emptyReport();
  const merge = new Merge(storeListOf(job, cells.has('name')), report);

  await cells.each(stage(pace, 0, 0.5), report.refused, (row) => {
    const [code, name, city] = (['code', 'name', 'city'] as const).map((field) =>
      cells.checked(row, field, storeFields.shape[field]),
    );
    if (!code) throw new RowFault('missing', { field: 'code' });
    merge.add(row.line, { code, name, city });
  });
  const { steps, changes } = await merge.into(job.reader, stage(pace, 0.5, 1));
  return importPlan(report, { steps, stores: changes.flatMap(({ after }) => after ?? []) });
};
