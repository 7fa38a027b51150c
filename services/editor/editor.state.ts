import { createStore } from 'zustand/vanilla';

import { findItem, type ItemRef } from '@/domain/layout';

import { LOADING, PlanSession, type PlanStorage, type OpenPlanState } from './plan-session.service';

export type SheetName =
  | 'addFixture'
  | 'addProduct'
  | 'details'
  | 'actions'
  | 'highlight'
  | 'pdf'
  | 'analysis'
  | 'recentEdits'
  | 'menu'
  | 'position'
  | 'count';

export interface EditorState extends OpenPlanState {
  planogramId: string | null;
  session: PlanSession | null;
  /** Until the first download ends, the planogram may be incomplete. */
  readOnly: boolean;
  selection: ItemRef | null;
  /** Each new object asks the canvas to bring that item into view. */
  reveal: ItemRef | null;
  sheet: SheetName | null;
}

const CLOSED = { ...LOADING, planogramId: null, session: null, selection: null, reveal: null, sheet: null };

/** The one planogram that is open. */
export const currentEditor = createStore<EditorState>(() => ({ ...CLOSED, readOnly: true }));

/** Returns the function that closes it. */
export function openEditor(
  planogramId: string,
  storage: PlanStorage,
  onSaveFailed: (error: Error) => void,
): () => void {
  const session = new PlanSession(planogramId, storage, publish, onSaveFailed);

  function publish(update: Partial<OpenPlanState>): void {
    const { session: open, selection } = currentEditor.getState();
    // A closed session still saves what it holds, but draws nothing.
    if (open !== session) return;
    const selectionIsGone = selection && update.plan && !findItem(update.plan, selection);
    currentEditor.setState(selectionIsGone ? { ...update, selection: null } : update);
  }

  currentEditor.setState({ ...CLOSED, planogramId, session });
  const stop = session.start();
  return () => {
    // A button may still be held, and what it has counted is on screen.
    session.endPreview(true);
    stop();
    if (currentEditor.getState().session === session) currentEditor.setState(CLOSED);
  };
}
