import { useCallback, useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import {
  IMPORTERS,
  USUAL_HEADERS,
  type ImportOptions,
  type ImportPlan,
  type SheetKind,
  type SourceFile,
} from '@/domain/importing';
import { checkFileSize, readTable, type Pace, type ReadOptions, type Table } from '@/domain/sheets';
import { useMayEditProducts } from '@/hooks/catalogue/use-product';
import { useWorkspace } from '@/hooks/session/use-workspace';
import { useUnits } from '@/hooks/settings/use-units';
import type { Topic } from '@/services/database/change-feed.service';
import { columnChoices, headersKey, rememberColumns } from '@/services/importing/column-choices.state';
import { readerOf } from '@/services/importing/workspace-reader.service';

import { usePaced, type Paced } from './use-paced';

export function useTable(kind: SheetKind, file: SourceFile, options: ReadOptions): Paced<Table> {
  const read = useCallback(
    async (pace: Pace) => {
      checkFileSize(file.size);
      return readTable(await file.read(), options, USUAL_HEADERS[kind], pace);
    },
    [kind, file, options],
  );
  return usePaced(read);
}

/** The columns that the user chooses are kept for the next file with these headers. */
export function useImportOptions(
  kind: SheetKind,
  { headers }: Table,
  storeId: string | undefined,
): [ImportOptions, (change: ImportOptions) => void] {
  const key = headersKey(kind, headers);
  const columns = useStore(columnChoices, ({ choices }) => choices.find(([other]) => other === key)?.[1]);
  const [answers, setAnswers] = useState<ImportOptions>({ storeId });
  const options = useMemo(() => ({ ...answers, columns }), [answers, columns]);

  function change({ columns: chosen, ...rest }: ImportOptions): void {
    if (chosen) rememberColumns(key, { ...columns, ...chosen });
    setAnswers({ ...answers, ...rest });
  }

  return [options, change];
}

/** Edits inside a planogram are too many to follow. The save looks for those itself. */
const FOLLOWED: Record<SheetKind, Topic[]> = {
  products: ['products'],
  stores: ['stores'],
  planograms: ['products', 'planograms'],
};

/** What importing `table` would do. It is worked out again whenever the rows that it builds on change. */
export function useImportPlan(
  kind: SheetKind,
  fileName: string,
  table: Table,
  options: ImportOptions,
): Paced<ImportPlan> {
  const workspace = useWorkspace();
  const units = useUnits();
  const mayAddProducts = useMayEditProducts();
  const [reader, setReader] = useState(() => readerOf(workspace));
  const { newId } = workspace.database;

  useEffect(
    () =>
      workspace.database.subscribe(({ origin, topics }) => {
        // The plan itself waits for its stores, and would start again for each piece of them.
        const isNews = (topic: Topic): boolean =>
          topics.has(topic) && !(origin === 'download' && topic === 'planograms');
        if (origin !== 'acknowledged' && FOLLOWED[kind].some(isNews)) setReader(readerOf(workspace));
      }),
    [workspace, kind],
  );

  const plan = useCallback(
    (pace: Pace) => IMPORTERS[kind]({ fileName, table, options, units, reader, mayAddProducts, newId }, pace),
    [kind, fileName, table, options, units, reader, mayAddProducts, newId],
  );
  return usePaced(plan);
}
