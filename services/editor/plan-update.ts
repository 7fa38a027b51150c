import type { RowChange } from '@/domain/editing';
import { rowIn, type Plan } from '@/domain/layout';
import { fieldValue, referencesOf, sameVersion, type Product, type Row, type TableName } from '@/domain/rows';
import type { ChangedRow } from '@/services/database/change-feed.service';

export interface PlanUpdate {
  changes: RowChange[];
  products: Product[];
  /** Rows came or went, and may have brought or taken others that were not announced. */
  needsReload: boolean;
}

function holdsWhatItNames(plan: Plan, table: TableName, row: Row): boolean[] {
  return referencesOf(table).map((reference) => {
    const id = fieldValue(row, reference.field) as string;
    return reference.table === 'stores' ? id === plan.planogram.storeId : rowIn(plan, reference.table, id) !== null;
  });
}

/** What the rows that the local database announced mean for the open plan. */
export function updateFor(plan: Plan, announced: readonly ChangedRow[]): PlanUpdate {
  const update: PlanUpdate = { changes: [], products: [], needsReload: false };
  for (const { table, id, row } of announced) {
    const held = rowIn(plan, table, id);
    if (table === 'stores') {
      update.needsReload ||= id === plan.planogram.storeId;
    } else if (!held) {
      const [parentIsHeld = false] = row && table !== 'planograms' ? holdsWhatItNames(plan, table, row) : [];
      update.needsReload ||= parentIsHeld;
    } else if (!row || holdsWhatItNames(plan, table, row).includes(false)) {
      update.needsReload = true;
    } else if (!sameVersion(table, held, row)) {
      if (table === 'products') update.products.push(row);
      else update.changes.push({ table, id, before: held, after: row } as RowChange);
    }
  }
  return update;
}
