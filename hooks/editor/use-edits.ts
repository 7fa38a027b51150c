import { t } from 'i18next';

import type { Accepted, EditResult, NewId, Refusal } from '@/domain/editing';
import { itemWithId, type Plan } from '@/domain/layout';
import { hideToast, showToast, useShownToast } from '@/hooks/ui/use-shown-toast';
import { newId } from '@/services/database/new-id.adapter';
import { currentEditor } from '@/services/editor/editor.state';
import { playHaptic } from '@/services/editor/haptics.adapter';
import type { Edit, PlanSession } from '@/services/editor/plan-session.service';

import { noticeText, refusalText } from './edit-texts';
import { editorState, selectAndReveal } from './use-editor';

export type PlanEdit = (plan: Plan, newId: NewId) => EditResult;

function attempt(act: (session: PlanSession) => EditResult | null): EditResult | null {
  const { session } = editorState();
  return session && act(session);
}

/** Tells the user of a refusal or a side effect. */
function report(result: EditResult | null): Accepted | null {
  if (!result) return null;
  if (!result.ok) {
    playHaptic('refused');
    showToast({ kind: 'error', text: refusalText(result.refusal) });
    return null;
  }
  if (result.notice) showToast({ text: noticeText(result.notice) });
  return result;
}

function showSubject(result: Accepted | null): void {
  const { plan } = editorState();
  const item = result && plan && itemWithId(plan, result.changeSet.action.rowId);
  if (item) selectAndReveal(item);
}

function make(edit: PlanEdit): EditResult | null {
  const result = attempt((session) => session.run((plan) => edit(plan, newId)));
  if (result?.ok && ['add', 'duplicate', 'mirror'].includes(result.changeSet.action.verb)) showSubject(result);
  return result;
}

/** Makes one undo step. A refusal shows a toast and gives null. What is added, copied or mirrored comes into view, selected. */
function run(edit: PlanEdit): Accepted | null {
  return report(make(edit));
}

/** Its message says why, in words. */
export class RefusedEdit extends Error {
  constructor(readonly refusal: Refusal) {
    super(refusalText(refusal));
  }
}

/** As `run`, for a form: a refusal is thrown, so that the form shows it and keeps what was typed. */
function submit(edit: PlanEdit): void {
  const result = make(edit);
  if (result && !result.ok) throw new RefusedEdit(result.refusal);
  report(result);
}

function undo(): void {
  showSubject(report(attempt((session) => session.travel('undo'))));
}

function redo(): void {
  showSubject(report(attempt((session) => session.travel('redo'))));
}

/** As `run`, then says `done` in a toast that offers Undo. `done` can be told how many rows changed, which may be none. */
function runWithUndo(edit: PlanEdit, done: string | ((rows: number) => string)): void {
  const step = run(edit)?.changeSet;
  if (!step) return;
  const text = typeof done === 'string' ? done : done(step.changes.length);
  if (step.changes.length === 0) return showToast({ text });
  const toast = { text, action: { label: t('common.undo'), onPress: undo } };
  showToast(toast);
  // After another edit, or in another planogram, its button would take back the wrong step.
  const stop = currentEditor.subscribe(({ history }) => {
    if (history.done.at(-1) === step) return;
    stop();
    if (useShownToast.getState().toast === toast) hideToast();
  });
}

/** Draws an edit while a gesture lasts. Refusals are silent until `endPreview`. */
function preview(edit: Edit): EditResult | null {
  return attempt((session) => session.preview(edit));
}

function endPreview(keep: boolean): void {
  report(editorState().session?.endPreview(keep) ?? null);
}

const EDITS = { run, submit, runWithUndo, undo, redo, preview, endPreview, report };

/** The one way to change the open planogram: `useEdits().run((plan, newId) => addSegment(plan, newId))`. */
export function useEdits(): typeof EDITS {
  return EDITS;
}
