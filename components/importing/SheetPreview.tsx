import { useMemo, useState, type ReactElement, type ReactNode } from 'react';

import { openQuestionsOf, planColumns, type ImportPlan, type SheetKind, type SourceFile } from '@/domain/importing';
import { FileError, type Fault, type ReadOptions, type Table } from '@/domain/sheets';
import { useImportOptions, useImportPlan, useTable } from '@/hooks/importing/use-sheet-import';

import { ImportAnswers } from './ImportAnswers';
import { ImportColumns } from './ImportColumns';
import { PlannedChanges } from './PlannedChanges';
import { PreviewFrame } from './PreviewFrame';
import { ReadChoices } from './ReadChoices';

const ABOUT_COLUMNS = new Set<Fault['key'] | undefined>(['noUpcColumn', 'noColumn', 'twoColumns', 'noSize']);

interface SheetPreviewProps {
  kind: SheetKind;
  file: SourceFile;
  /** The store that planograms go to unless the user chooses another. */
  storeId?: string;
  onStart: (plan: ImportPlan) => void;
  /** Stands at the top. */
  children: ReactNode;
}

function TablePreview({
  kind,
  file,
  table,
  storeId,
  onStart,
  children,
}: SheetPreviewProps & { table: Table }): ReactElement {
  const [options, change] = useImportOptions(kind, table, storeId);
  const { result: plan, error, percent } = useImportPlan(kind, file.path, table, options);
  const { columns: chosen } = options;
  const columnPlan = useMemo(() => planColumns(kind, table, { columns: chosen }), [kind, table, chosen]);
  const open = useMemo(() => openQuestionsOf(kind, columnPlan), [kind, columnPlan]);
  const stoppedBy = error instanceof FileError ? error.fault.key : undefined;
  return (
    <PreviewFrame
      kind={kind}
      report={plan?.report}
      error={error}
      percent={percent}
      onStart={plan && (() => onStart(plan))}
    >
      {children}
      <ImportAnswers open={open} options={options} stoppedBy={stoppedBy} onChange={change} />
      <ImportColumns
        kind={kind}
        headers={table.headers}
        columns={columnPlan.columns}
        areWanted={[stoppedBy, plan?.report.refused[0]?.fault.key].some((key) => ABOUT_COLUMNS.has(key))}
        onChange={change}
      />
      {plan && <PlannedChanges plan={plan} />}
    </PreviewFrame>
  );
}

/** Reads a CSV or XLSX file, and shows what importing it would do. */
export function SheetPreview({ children, ...props }: SheetPreviewProps): ReactElement {
  const [{ options, sheets }, setReading] = useState({ options: {} as ReadOptions, sheets: [] as string[] });
  const read = useTable(props.kind, props.file, options);
  const known = read.result?.sheets ?? sheets;
  const top = (
    <>
      {children}
      <ReadChoices
        read={read}
        options={options}
        sheets={known}
        onChange={(next) => setReading({ options: next, sheets: known })}
      />
    </>
  );
  if (read.result) {
    return (
      <TablePreview {...props} table={read.result}>
        {top}
      </TablePreview>
    );
  }
  return (
    <PreviewFrame kind={props.kind} error={read.error} percent={read.percent}>
      {top}
    </PreviewFrame>
  );
}
