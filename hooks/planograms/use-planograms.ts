import { t } from 'i18next';

import { createShelving, type Shelving } from '@/domain/building';
import type { EditResult } from '@/domain/editing';
import { planOf } from '@/domain/layout';
import type { Fields } from '@/domain/rows';
import { useLocalQuery, useScreenQuery, type LocalQuery } from '@/hooks/data/use-local-query';
import { refusalText } from '@/hooks/editor/edit-texts';
import type { PlanEdit } from '@/hooks/editor/use-edits';
import { useWorkspace } from '@/hooks/session/use-workspace';
import { useUnits } from '@/hooks/settings/use-units';
import { findRow } from '@/services/database/rows.queries';
import { selectStoreContents, type StoreContents } from '@/services/stores/stores.queries';

export function useStoreContents(storeId: string): LocalQuery<StoreContents> {
  return useScreenQuery(selectStoreContents, [storeId], ['stores', 'planograms', 'holdings']);
}

export function useStoreName(storeId = ''): string | undefined {
  return useLocalQuery(findRow<'stores'>, ['stores', storeId], ['stores']).data?.name;
}

/** Each rejects with the reason in words. */
interface PlanogramActions {
  create: (fields: Fields<'planograms'>, shelving: Shelving) => Promise<void>;
  change: (id: string, edit: PlanEdit) => Promise<void>;
}

/** Edits of whole planograms, made outside the editor. */
export function usePlanogramActions(): PlanogramActions {
  const { database, engine } = useWorkspace();
  const units = useUnits();

  async function save(result: EditResult): Promise<void> {
    if (!result.ok) throw new Error(refusalText(result.refusal));
    await database.commit(result.changeSet);
  }

  return {
    create: (fields, shelving) => save(createShelving(fields, shelving, database.newId, units)),
    async change(id, edit) {
      await engine.ensurePlanogram(id).catch(() => Promise.reject(new Error(t('keeping.planogramAbsent'))));
      const rows = await database.loadPlanogram(id);
      if (!rows) throw new Error(t('editor.missing'));
      await save(edit(planOf(rows), database.newId));
    },
  };
}
