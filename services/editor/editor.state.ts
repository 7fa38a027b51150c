import { createStore } from 'zustand/vanilla';

import { findItem, itemWithId, type ItemRef, type Plan } from '@/domain/layout';

import { LOADING, PlanSession, type PlanStorage, type OpenPlanState } from './plan-session.service';

export type SheetName =
  | 'addFixture'
  | 'replace'
  | 'turn'
  | 'details'
  | 'actions'
  | 'highlight'
  | 'pdf'
  | 'analysis'
  | 'history'
  | 'menu'
  | 'position'
  | 'count'
  | 'steps'
  | 'visitNote'
  | 'finish';

/** With `isClose`, near enough to read its shelf. */
export type Reveal = ItemRef & { isClose?: boolean };

export interface EditorState extends OpenPlanState {
  planogramId: string | null;
  session: PlanSession | null;
  selection: ItemRef | null;
  /** Each new object asks the canvas to bring that item into view. */
  reveal: Reveal | null;
  sheet: SheetName | null;
  /** Whether the product picker is open. Sheets open over it. */
  isPicking: boolean;
  pickerQuery: string;
  /** The controls of a visit are shown. A walk has them before its first mark makes it one. */
  isVisiting: boolean;
  /** The step of a reset that the dock shows, until something else is selected. */
  step: number | null;
  showsDifferences: boolean;
}

const CLOSED = {
  ...LOADING,
  planogramId: null,
  session: null,
  selection: null,
  reveal: null,
  sheet: null,
  isPicking: false,
  pickerQuery: '',
  isVisiting: false,
  step: null,
  showsDifferences: false,
};

/** The one planogram that is open. */
export const currentEditor = createStore<EditorState>(() => CLOSED);

/** A position that is gone leaves its fixture selected, so that the next product takes its place. */
function kept(selection: ItemRef, before: Plan | null, after: Plan): ItemRef | null {
  if (findItem(after, selection)) return selection;
  const fixtureId = before?.rows.positions.get(selection.id)?.fixtureId;
  return fixtureId ? itemWithId(after, fixtureId) : null;
}

/** Returns the function that closes it. */
export function openEditor(
  planogramId: string,
  storage: PlanStorage,
  onSaveFailed: (error: Error) => void,
): () => void {
  const session = new PlanSession(planogramId, storage, publish, onSaveFailed);

  function publish(update: Partial<OpenPlanState>): void {
    const { session: open, selection, plan } = currentEditor.getState();
    // A closed session still saves what it holds, but draws nothing.
    if (open !== session) return;
    currentEditor.setState(
      selection && update.plan ? { ...update, selection: kept(selection, plan, update.plan) } : update,
    );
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
