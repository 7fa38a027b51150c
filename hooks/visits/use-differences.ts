import { useEffect } from 'react';

import { differencesBetween } from '@/domain/compare';
import { plannedFacings } from '@/domain/visits';
import { editorState } from '@/hooks/editor/use-editor';
import { usePublishedLayout } from '@/hooks/publishing/use-published-layout';
import { currentEditor } from '@/services/editor/editor.state';
import { currentVisit } from '@/services/visits/visit.state';

import { useVisit } from './use-visit';

/** Comparing two plans waits for a pause in the edits, and so never delays a tap. */
const PAUSE_MS = 350;

/** Keeps the visit's `differences` and `plannedFacings` up to date while it is mounted. */
export function useDifferences(): void {
  const published = usePublishedLayout(useVisit((state) => state.planId)).layout?.plan;

  useEffect(() => {
    if (!published) return;
    let timer: ReturnType<typeof setTimeout> | undefined;
    const compare = (): void => {
      const { plan } = editorState();
      const differences = plan && differencesBetween(published, plan);
      currentVisit.setState({
        differences,
        plannedFacings: differences ? plannedFacings(plan, differences) : new Map(),
      });
    };
    compare();
    const stop = currentEditor.subscribe(({ plan }, before) => {
      if (plan === before.plan) return;
      clearTimeout(timer);
      timer = setTimeout(compare, PAUSE_MS);
    });
    return () => {
      stop();
      clearTimeout(timer);
      currentVisit.setState({ differences: null, plannedFacings: new Map() });
    };
  }, [published]);
}

export function showDifferences(showsDifferences: boolean): void {
  currentEditor.setState({ showsDifferences });
}
