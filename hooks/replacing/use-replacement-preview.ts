import { useEffect, useState } from 'react';

import { MAX_PREVIEWS_PER_CALL, type Placement, type ReplacementPreview } from '@/domain/replacing';
import { troubleText } from '@/hooks/history/use-server-pages';
import { useWorkspace } from '@/hooks/session/use-workspace';
import { fetchPlacements, fetchPreviews } from '@/services/catalogue/replacing.service';

export type PreviewedUse = Placement & ReplacementPreview;

interface Previewing {
  /** Null until every planogram has been looked at. */
  uses: PreviewedUse[] | null;
  share: number;
  trouble: string | null;
}

const STARTING: Previewing = { uses: null, share: 0, trouble: null };

export function hasProblems({ misfits, kept }: ReplacementPreview): boolean {
  return misfits.length + kept.length > 0;
}

/** What replacing a product would do in each planogram that places it. Those with problems come first. */
export function useReplacementPreview(oldId: string, newId: string): Previewing & { reload: () => void } {
  const workspace = useWorkspace();
  const [state, setState] = useState(STARTING);
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    async function load(): Promise<void> {
      const placements = await fetchPlacements(workspace, oldId);
      const uses: PreviewedUse[] = [];
      for (let from = 0; from < placements.length && isCurrent; from += MAX_PREVIEWS_PER_CALL) {
        setState({ ...STARTING, share: from / placements.length });
        const batch = placements.slice(from, from + MAX_PREVIEWS_PER_CALL);
        const planogramIds = batch.map(({ planogramId }) => planogramId);
        const previews = await fetchPreviews(workspace.http, { oldId, newId, planogramIds });
        for (const placement of batch) {
          const preview = previews.find(({ planogramId }) => planogramId === placement.planogramId);
          if (preview) uses.push({ ...placement, ...preview });
        }
      }
      uses.sort((one, other) => Number(hasProblems(other)) - Number(hasProblems(one)));
      if (isCurrent) setState({ uses, share: 1, trouble: null });
    }
    load().catch((error: Error) => isCurrent && setState({ ...STARTING, trouble: troubleText(error) }));
    return () => void (isCurrent = false);
  }, [workspace, oldId, newId, attempt]);

  function reload(): void {
    setState(STARTING);
    setAttempt(attempt + 1);
  }

  return { ...state, reload };
}
