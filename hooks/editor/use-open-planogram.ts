import { useIsFocused } from 'expo-router';
import { t } from 'i18next';
import { useEffect, useRef } from 'react';

import { itemWithId } from '@/domain/layout';
import { useWorkspace } from '@/hooks/session/use-workspace';
import { useSyncState } from '@/hooks/sync/use-sync-state';
import { showToast } from '@/hooks/ui/use-shown-toast';
import { currentEditor, openEditor, type EditorState } from '@/services/editor/editor.state';

import { editorState, selectAndReveal, useEditor } from './use-editor';

function sayNotSaved({ message }: Error): void {
  showToast({ kind: 'error', text: t('common.saveFailed', { reason: message }) });
}

/** Keeps the planogram in the editor store while its screen is mounted, and goes to `itemId` once it is drawn. */
export function useOpenPlanogram(planogramId: string, itemId?: string): EditorState['status'] {
  const { database } = useWorkspace();
  const isFocused = useIsFocused();
  const close = useRef<() => void>(null);

  // Under another screen it stays open, with its undo history, unless that screen opens a planogram too.
  useEffect(() => {
    if (!isFocused || (close.current && editorState().planogramId === planogramId)) return;
    close.current?.();
    close.current = openEditor(planogramId, database, sayNotSaved);
  }, [isFocused, planogramId, database]);
  useEffect(
    () => () => {
      close.current?.();
      close.current = null;
    },
    [],
  );

  const readOnly = useSyncState(({ download }) => !download.finished);
  useEffect(() => currentEditor.setState({ readOnly }), [readOnly]);

  const status = useEditor((state) => (state.planogramId === planogramId ? state.status : 'loading'));
  useEffect(() => {
    const { plan } = editorState();
    const item = status === 'ready' && plan && itemId && itemWithId(plan, itemId);
    if (item) selectAndReveal(item);
  }, [status, itemId]);

  return status === 'missing' && readOnly ? 'loading' : status;
}
