import { useLocalQuery, type LocalQuery } from '@/hooks/data/use-local-query';
import { selectRecentEdits, type RecentEdit } from '@/services/planograms/recent-edits.queries';

export type { RecentEdit };

export function useRecentEdits(planogramId: string): LocalQuery<RecentEdit[]> {
  return useLocalQuery(
    selectRecentEdits,
    [planogramId],
    ['planograms', 'segments', 'fixtures', 'positions', 'products', 'users', 'queue'],
  );
}
