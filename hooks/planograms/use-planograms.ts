import { t } from 'i18next';

import { createPlanogram, type EditResult } from '@/domain/editing';
import { planOf } from '@/domain/layout';
import type { Fields } from '@/domain/rows';
import { useScreenQuery, type LocalQuery } from '@/hooks/data/use-local-query';
import { refusalText } from '@/hooks/editor/edit-texts';
import type { PlanEdit } from '@/hooks/editor/use-edits';
import { useWorkspace } from '@/hooks/session/use-workspace';
import { selectStoreContents, type StoreContents } from '@/services/stores/stores.queries';

export type { ListedPlanogram } from '@/services/stores/stores.queries';

const TOPICS = ['stores', 'planograms', 'segments', 'fixtures', 'positions'] as const;

export function useStoreContents(storeId: string): LocalQuery<StoreContents> {
  return useScreenQuery(selectStoreContents, [storeId], TOPICS);
}

/** Each rejects with the reason in words. */
interface PlanogramActions {
  create: (fields: Fields<'planograms'>, segmentCount: number) => Promise<void>;
  change: (id: string, edit: PlanEdit) => Promise<void>;
}

/** Edits of whole planograms, made outside the editor. */
export function usePlanogramActions(): PlanogramActions {
  const { database, engine } = useWorkspace();

  async function save(result: EditResult): Promise<void> {
    if (!result.ok) throw new Error(refusalText(result.refusal));
    await database.commit(result.changeSet);
  }

  return {
    create: (fields, segmentCount) => save(createPlanogram(fields, database.newId, segmentCount)),
    async change(id, edit) {
      if (!engine.state.getState().download.finished) throw new Error(refusalText({ code: 'readOnly' }));
      const rows = await database.loadPlanogram(id);
      if (!rows) throw new Error(t('editor.missing'));
      await save(edit(planOf(rows), database.newId));
    },
  };
}
