import { parseISO, subDays } from 'date-fns';

import { useScreenQuery } from '@/hooks/data/use-local-query';
import { useWorkspace } from '@/hooks/session/use-workspace';
import { PlanogramSummaries, SUMMARY_TOPICS, type PlanogramSummary } from '@/services/planograms/summaries.service';

const DAYS_A_PHOTO_IS_NEW = 7;

export function useSummary(planogramId: string, today: string): PlanogramSummary | null | undefined {
  const { select } = PlanogramSummaries.of(useWorkspace().database);
  const photosSince = subDays(parseISO(today), DAYS_A_PHOTO_IS_NEW).toISOString();
  return useScreenQuery(select, [planogramId, photosSince], SUMMARY_TOPICS).data;
}
