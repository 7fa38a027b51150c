import { groupBy } from '@/domain/group-by';
import { changedFields, fieldValue, isLive, rowKey, type FieldValues, type Row } from '@/domain/rows';
import { isDeliberate, withPatches } from '@/services/queue/overlay';
import type { ConflictEntry, RefusedChange } from '@/services/queue/queue.types';

import { changesOf, type EntryRows } from './entry-rows.service';

/** One row as an entry would leave it, beside the server's. */
export interface Disagreement {
  /** Oldest first. */
  changes: [RefusedChange, ...RefusedChange[]];
  mine: Row | null;
  theirs: Row | null;
  fields: string[];
}

/** The rows that Apply mine would change, contested ones first. Those that only make room are not among them. */
export function disagreementsIn(rows: EntryRows, entry: ConflictEntry): Disagreement[] {
  const byRow = groupBy(
    changesOf(entry).filter((change) => isDeliberate(change) && !rows.isBroughtBack(change)),
    rowKey,
  );
  return [...new Set([...entry.causes.map(rowKey), ...byRow.keys()])].flatMap((key) => {
    const [first, ...later] = byRow.get(key) ?? [];
    if (!first) return [];
    const theirs = rows.cache.held(first);
    const mine = withPatches(theirs ?? first.row, [first, ...later]);
    const fields = isLive(mine) && isLive(theirs) ? Object.keys(changedFields(first.table, theirs, mine)) : [];
    return fields.length === 0 && isLive(mine) === isLive(theirs)
      ? []
      : [{ changes: [first, ...later], mine, theirs, fields }];
  });
}

/** What a colleague has set on purpose since the user saw the row. */
export function theirEdits({ changes, theirs }: Disagreement): { seen: FieldValues; fields: string[] } {
  const [{ table, row, seen: whole, was }] = changes;
  const seen: FieldValues = Object.assign({}, row, ...changes.map((change) => change.was).reverse(), whole);
  if (!isLive(theirs) || !(was ?? whole)) return { seen, fields: [] };
  const onlyMadeRoom = (field: string): boolean =>
    field in (theirs.gaveWay ?? {}) &&
    [seen[field], row?.gaveWay?.[field]].includes(fieldValue(theirs.gaveWay ?? {}, field));
  return { seen, fields: Object.keys(changedFields(table, seen, theirs)).filter((field) => !onlyMadeRoom(field)) };
}
