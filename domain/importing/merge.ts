import { added, updated, type RowChange } from '@/domain/editing/change-set';
import { groupBy } from '@/domain/group-by';
import { fieldValue, type Fields, type Row } from '@/domain/rows';
import { eachPaced, inPiecesOf, RowFault, stage, tidy, type Pace } from '@/domain/sheets';
import type { WorkspaceReader } from '@/domain/workspace-reader';

import { faultOf } from './cells';
import type { Field } from './fields';
import type { ImportReport, Step } from './job';

/** An action applies whole or not at all, so it stays small enough for a slow link, and for a phone to keep painting. */
export const ROWS_PER_STEP = 500;

type Listed = 'products' | 'stores';

/** What a row says. An empty cell says nothing. */
export type Entry<T extends Listed> = Partial<Fields<T>>;

/** A list in which each row has a code of its own. */
export interface CodedList<T extends Listed> {
  table: T;
  codeField: Field & keyof Fields<T>;
  keyOf(code: string): string;
  withKeys(reader: WorkspaceReader, keys: string[]): Promise<Row<T>[]>;
  /** Throws a `RowFault` if the entry lacks something. */
  newRow(entry: Entry<T>): Row<T>;
}

/** The fields of `entry` that say something else than `row`. The code is no news, nor is other spacing. */
function newsIn<T extends Listed>({ codeField }: CodedList<T>, entry: Entry<T>, row: object): Partial<Row<T>> {
  const isNews = ([field, value]: [string, unknown]): boolean => {
    const held = fieldValue(row, field);
    return field !== codeField && value !== undefined && value !== held && value !== tidy(String(held));
  };
  return Object.fromEntries(Object.entries(entry).filter(isNews)) as Partial<Row<T>>;
}

export function stepsOf<T extends Listed>(
  list: CodedList<T>,
  keys: string[],
  seen: Row[],
  changes: RowChange[],
): Step[] {
  const [first] = changes;
  if (!first) return [];
  const action = { verb: 'import', table: list.table, rowId: first.id } as const;
  return [{ changeSet: { action, changes }, seen, lookAgain: (reader) => list.withKeys(reader, keys) }];
}

interface FirstEntry<T extends Listed> {
  line: number;
  entry: Entry<T>;
}

/** Gathers a file's entries by their codes, and works out how they change the list. Nothing is ever deleted. */
export class Merge<T extends Listed> {
  private readonly entries = new Map<string, FirstEntry<T>>();

  constructor(
    private readonly list: CodedList<T>,
    private readonly report: ImportReport,
  ) {}

  add(line: number, entry: Entry<T>): void {
    const { codeField: field, keyOf } = this.list;
    const cell = String(entry[field]);
    const first = this.entries.get(keyOf(cell));
    if (!first) this.entries.set(keyOf(cell), { line, entry });
    else if (Object.keys(newsIn(this.list, entry, first.entry)).length === 0) this.report.unchanged++;
    else throw new RowFault('repeated', { field, cell, line: first.line });
  }

  /** Uses the entries up. */
  async into(reader: WorkspaceReader, pace: Pace): Promise<{ steps: Step[]; changes: RowChange<T>[] }> {
    const { list, report } = this;
    const pieces = inPiecesOf(ROWS_PER_STEP, [...this.entries.keys()]);
    const steps: Step[] = [];
    const all: RowChange[] = [];
    for (const [at, keys] of pieces.entries()) {
      const seen = await list.withKeys(reader, keys);
      // Two managers who are offline can each add a row with the same code.
      const stored = groupBy(seen, (row) => list.keyOf(String(fieldValue(row, list.codeField))));
      const changes: RowChange[] = [];
      await eachPaced(keys, stage(pace, at / pieces.length, (at + 1) / pieces.length), (key) => {
        const { line, entry } = this.entries.get(key) as FirstEntry<T>;
        this.entries.delete(key);
        const fault = faultOf(() => changes.push(...this.changesFor(entry, stored.get(key))));
        if (fault) report.refused.push({ place: line, fault });
      });
      steps.push(...stepsOf(list, keys, seen, changes));
      all.push(...changes);
    }
    return { steps, changes: all as RowChange<T>[] };
  }

  private changesFor(entry: Entry<T>, holders: Row<T>[] | undefined): RowChange[] {
    const { list, report } = this;
    if (!holders) {
      const row = list.newRow(entry);
      report.added++;
      return [added(list.table, row)];
    }
    const changes = holders.flatMap((row) => {
      const news = newsIn(list, entry, row);
      return Object.keys(news).length > 0 ? updated(list.table, row, news) : [];
    });
    report[changes.length > 0 ? 'updated' : 'unchanged']++;
    return changes;
  }
}
