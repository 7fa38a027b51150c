import { isInsidePlanogram } from '@/domain/protocol/ledger';
import type { PulledTables } from '@/domain/protocol/wire';
import { TABLE_NAMES } from '@/domain/rows';
import type { LocalDatabase } from '@/services/database/local-database.service';
import type { Transaction } from '@/services/database/sql.types';
import { readStoredRows } from '@/services/database/stored-rows.queries';

/**
 * The rows that were added and deleted again between two pulls. Once stored, their tombstones look like those of rows
 * that the user had, so this is asked before.
 */
export async function selectUnseenDeletes(
  tx: Transaction,
  { journal }: LocalDatabase,
  tables: PulledTables,
): Promise<string[]> {
  if (journal.conflicts.size === 0) return [];
  const tombstones = TABLE_NAMES.filter(isInsidePlanogram).flatMap((table) =>
    (tables[table] ?? []).filter(({ deleted }) => deleted).map(({ id }) => ({ table, rowId: id })),
  );
  return [...(await readStoredRows(tx, tombstones)).values()].flatMap(({ rowId, visible }) => (visible ? [] : rowId));
}

/** Keeps Apply mine from bringing these rows back with what they lay in. */
export function leaveDeleted(tx: Transaction, { journal }: LocalDatabase, rowIds: string[]): Promise<void> {
  const entries = rowIds.length > 0 ? [...journal.conflicts.values()].filter(({ restored }) => !restored) : [];
  return journal.saveConflicts(
    tx,
    entries.map((entry) => ({ ...entry, deletedToo: [...(entry.deletedToo ?? []), ...rowIds] })),
  );
}
