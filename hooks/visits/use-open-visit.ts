import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { editorState, useEditor } from '@/hooks/editor/use-editor';
import { useWorkspace } from '@/hooks/session/use-workspace';
import { showFailure } from '@/hooks/ui/use-shown-toast';
import { currentEditor } from '@/services/editor/editor.state';
import { followVisit, type OpenVisit } from '@/services/visits/visit.state';

import { goOn, goOnAfterDeletes, leaveVisit } from './route';

/** Follows the user's visit to the planogram once that has loaded, and opens where the visit stopped. */
export function useOpenVisit(planogramId: string, hasLoaded: boolean): void {
  const { database } = useWorkspace();
  const isFocused = useIsFocused();
  const session = useEditor((state) => state.session);

  useEffect(() => {
    if (!isFocused || !hasLoaded) return;
    let shownId: string | null | undefined;

    function next({ visitId }: OpenVisit): void {
      if (visitId === shownId) return;
      const { selection, isVisiting } = editorState();
      if (!visitId) {
        if (shownId) leaveVisit();
      } else if (shownId === undefined && !isVisiting && !selection) goOn();
      else currentEditor.setState({ isVisiting: true });
      shownId = visitId;
    }

    const stops = [followVisit(database, planogramId, { next, error: showFailure }), goOnAfterDeletes()];
    return () => stops.forEach((stop) => stop());
  }, [database, planogramId, session, isFocused, hasLoaded]);
}
