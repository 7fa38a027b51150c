import { t } from 'i18next';

import type { Plan } from '@/domain/layout';
import { amend, publish, type Amendment, type Publication } from '@/domain/publishing';
import type { PublishedPlan } from '@/domain/rows';
import { useLocalQuery, type LocalQuery } from '@/hooks/data/use-local-query';
import { useWorkspace } from '@/hooks/session/use-workspace';
import { findRow } from '@/services/database/rows.queries';
import { selectNumbers } from '@/services/publishing/publishing.queries';

export function usePublishedPlan(id: string): LocalQuery<PublishedPlan | null> {
  return useLocalQuery(findRow<'publishedPlans'>, ['publishedPlans', id], ['publishedPlans']);
}

/** The numbers published from one planogram, the newest first. */
export function useNumbers(sourceId: string): PublishedPlan[] | undefined {
  return useLocalQuery(selectNumbers, [sourceId], ['publishedPlans']).data;
}

interface Publishing {
  publish: (plan: Plan, publication: Publication) => Promise<void>;
  amend: (planId: string, patch: Amendment) => Promise<void>;
}

export function usePublishing(): Publishing {
  const { database } = useWorkspace();
  return {
    async publish(plan, publication) {
      const earlier = await database.read((sql) => selectNumbers(sql, plan.planogram.id));
      await database.commit(publish(plan, publication, earlier, database.newId));
    },
    async amend(planId, patch) {
      const plan = await database.read((sql) => findRow(sql, 'publishedPlans', planId));
      if (!plan) throw new Error(t('publishing.missing'));
      await database.commit(amend(plan, patch));
    },
  };
}
