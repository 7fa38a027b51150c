import { useEffect, useMemo } from 'react';

import { planOf, type Plan } from '@/domain/layout';
import { useScreenQuery } from '@/hooks/data/use-local-query';
import { useWorkspace } from '@/hooks/session/use-workspace';
import { useHoldings } from '@/hooks/sync/use-holdings';
import { selectPlanogramRows } from '@/services/planograms/planogram-rows.queries';

const TOPICS = ['planograms', 'segments', 'fixtures', 'positions', 'products'] as const;

/** A planogram as it stands, outside the editor. Undefined until all of it is on the device; null if it is gone. */
export function useWholePlan(id: string | null): Plan | null | undefined {
  const { engine } = useWorkspace();
  const isWhole = useHoldings((holdings) => !!id && holdings.hasPlanogram(id));
  // Rows read before it was whole must not pass for all of it.
  const { data, loading } = useScreenQuery(selectPlanogramRows, [(isWhole && id) || '', []], TOPICS);
  useEffect(() => {
    // If this fails, the store's own download brings it later.
    if (id) engine.ensurePlanogram(id).catch(() => null);
  }, [engine, id]);
  const rows = isWhole && !loading ? data : undefined;
  return useMemo(() => rows && planOf(rows), [rows]);
}
