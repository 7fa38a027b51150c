import { useIsFocused } from 'expo-router';
import { useEffect, useRef } from 'react';

import { itemWithId } from '@/domain/layout';
import { useWorkspace } from '@/hooks/session/use-workspace';
import { useHoldings } from '@/hooks/sync/use-holdings';
import { openEditor, type EditorState } from '@/services/editor/editor.state';

import { sayNotSaved } from './say-not-saved';
import { editorState, selectAndReveal, useEditor } from './use-editor';

/** Keeps the planogram open while its screen is mounted, and goes to `itemId` once it is drawn. */
export function useOpenPlanogram(planogramId: string, itemId?: string): EditorState['status'] | 'absent' {
  const { database, engine } = useWorkspace();
  const isFocused = useIsFocused();
  const close = useRef<() => void>(null);

  const isHere = useHoldings((holdings) => holdings.hasPlanogram(planogramId));
  const isUnknown = useHoldings(() => engine.isUnknown(planogramId));
  // A restore, or the loss of its store, can take it away again.
  useEffect(() => engine.openPlanogram(planogramId), [engine, planogramId, isHere]);

  // Under another screen it stays open, with its undo history, unless that screen opens a planogram too.
  useEffect(() => {
    if (!isFocused || !isHere || (close.current && editorState().planogramId === planogramId)) return;
    close.current?.();
    close.current = openEditor(planogramId, database, sayNotSaved);
  }, [isFocused, isHere, planogramId, database]);
  useEffect(
    () => () => {
      close.current?.();
      close.current = null;
    },
    [isHere],
  );

  const status = useEditor((state) => (state.planogramId === planogramId ? state.status : 'loading'));
  useEffect(() => {
    const { plan } = editorState();
    const item = status === 'ready' && plan && itemId && itemWithId(plan, itemId);
    if (item) selectAndReveal(item, true);
  }, [status, itemId]);

  if (isHere) return status;
  return isUnknown ? 'missing' : 'absent';
}
