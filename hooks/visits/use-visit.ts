import { useStore } from 'zustand';

import { currentVisit, type VisitState } from '@/services/visits/visit.state';

/** The user's visit to the open planogram. Nothing in it changes with a tap on − or +. */
export function useVisit<T>(pick: (state: VisitState) => T): T {
  return useStore(currentVisit, pick);
}

/** For event handlers. */
export function visitState(): VisitState {
  return currentVisit.getState();
}
