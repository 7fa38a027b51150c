import { itemShowing, keyOf, nextOpen, routeOf, type SubjectKey } from '@/domain/visits';
import { editorState, openSheet, select, selectAndReveal } from '@/hooks/editor/use-editor';
import { currentEditor } from '@/services/editor/editor.state';

import { visitState } from './use-visit';

export function showStep(step: number): void {
  const { plan } = editorState();
  const difference = visitState().steps[step];
  if (!plan || !difference) return;
  const item = itemShowing(plan, difference);
  currentEditor.setState({ step, selection: null, reveal: item && { ...item, isClose: item.kind !== 'segment' } });
}

function show(stop: SubjectKey): void {
  if (typeof stop === 'number') showStep(stop);
  else selectAndReveal({ kind: 'position', id: stop });
}

/** The next step after a step, or position after a position, that has no mark. Without `from`, the first position. */
function nextStop(from: SubjectKey | null): SubjectKey | null {
  const { plan } = editorState();
  const { steps, marks } = visitState();
  const isOpen = (stop: SubjectKey): boolean => !marks.has(stop);
  if (typeof from === 'number') return nextOpen([...steps.keys()], from, isOpen);
  return plan && nextOpen(routeOf(plan), from, isOpen);
}

/** After the last, it offers to finish. */
export function goOnFrom(from: SubjectKey): void {
  const stop = nextStop(from);
  if (stop !== null) return show(stop);
  select(null);
  openSheet('finish');
}

/** Where the user stopped: a reset's steps come before the walk. Null once all is marked. */
function resumeStop(): SubjectKey | null {
  const marked = visitState().findings.flatMap((finding) => {
    const key = keyOf(finding);
    return key !== null && visitState().marks.get(key) === finding.kind ? key : [];
  });
  const lastStep = marked.findLast((key) => typeof key === 'number') ?? -1;
  return nextStop(lastStep) ?? nextStop(marked.findLast((key) => typeof key === 'string') ?? null);
}

/** Starts the walk, or goes on where the visit stopped. With all marked, it starts from the top. */
export function goOn(): void {
  const { plan } = editorState();
  const stop = resumeStop() ?? (plan && routeOf(plan)[0]) ?? null;
  currentEditor.setState({ isVisiting: true });
  if (stop !== null) show(stop);
}

export function leaveVisit(): void {
  currentEditor.setState({ isVisiting: false, step: null });
}

/** When the selected position is deleted during a visit, by whoever, the next one that is left takes its place. */
export function goOnAfterDeletes(): () => void {
  return currentEditor.subscribe(({ plan, isVisiting }, { plan: before, selection }) => {
    const isGone = isVisiting && selection?.kind === 'position' && plan && !plan.rows.positions.has(selection.id);
    if (!isGone || !before?.rows.positions.has(selection.id)) return;
    const next = nextOpen(routeOf(before), selection.id, (id) => plan.rows.positions.has(id));
    // A sheet that is open on the deleted position would act on the next one.
    if (next && !editorState().sheet) show(next);
  });
}
