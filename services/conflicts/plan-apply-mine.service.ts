import { rowKey } from '@/domain/rows';
import type { Sql } from '@/services/database/sql.types';
import { selectPlanogramsPlacing } from '@/services/planograms/planogram-rows.queries';
import type { ConflictEntry } from '@/services/queue/queue.types';

import { dormantPartOf } from './agreed-work';
import { changesOf, type EntryRows } from './entry-rows.service';
import { Reapplication, type Block, type Correction } from './reapplication';
import type { Replay } from './replay';

/** The rows of which the server would say the same again, unless they are corrected. */
async function standingRefusals(sql: Sql, entry: ConflictEntry, correction?: Correction): Promise<Map<string, Block>> {
  const changes = changesOf(entry);
  const blocks: Block[] = [];
  for (const { reason, table, rowId } of entry.causes) {
    if ((reason !== 'code_taken' && reason !== 'invalid') || rowId === correction?.rowId) continue;
    if (changes.some((change) => change.rowId === rowId && change.op === 'upsert'))
      blocks.push({ reason, ref: { table, rowId } });
  }
  const deletes = changes.filter(({ op }) => op === 'delete');
  const leaving = deletes.filter(({ table }) => table === 'positions').map(({ rowId }) => rowId);
  for (const { table, rowId } of deletes) {
    const planograms = table === 'products' ? await selectPlanogramsPlacing(sql, rowId, leaving) : [];
    const usedBy = planograms.map(({ id, name }) => ({ id, name }));
    if (usedBy.length > 0) blocks.push({ reason: 'product_in_use', ref: { table, rowId }, usedBy });
  }
  return new Map(blocks.map((block) => [rowKey(block.ref), block]));
}

/** Plays an entry into `replay`. */
export async function planApplyMine(
  sql: Sql,
  rows: EntryRows,
  replay: Replay,
  entry: ConflictEntry,
  correction?: Correction,
): Promise<Reapplication> {
  return new Reapplication(rows, replay, entry, await standingRefusals(sql, entry, correction), correction);
}

/** The entry with only what could not be applied, or what may have to be later. */
export function remainderOf(rows: EntryRows, entry: ConflictEntry, { rest }: Reapplication): ConflictEntry[] {
  const [dormant] = dormantPartOf(rows, entry);
  if (rest.length === 0) return dormant ? [dormant] : [];
  return [{ ...entry, actions: [...rest, ...(dormant?.actions ?? [])] }];
}
