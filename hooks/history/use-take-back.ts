import { t } from 'i18next';
import { useState } from 'react';

import { accept } from '@/domain/editing/result';
import { productIdsOf, type RecordedChange, type WholeAction } from '@/domain/history/entries';
import { takeBack, type TakingBack } from '@/domain/history/take-back';
import type { Plan } from '@/domain/layout';
import type { Product } from '@/domain/rows';
import { closeSheet, editorState } from '@/hooks/editor/use-editor';
import { useEdits } from '@/hooks/editor/use-edits';
import { useWorkspace } from '@/hooks/session/use-workspace';
import { ask } from '@/hooks/ui/use-question';
import { showToast } from '@/hooks/ui/use-shown-toast';
import { fetchAction, readRowsOf } from '@/services/history/history.service';

import type { ListedAction } from './use-history';
import { troubleText } from './use-server-pages';

/** A deleted file is gone for good, and an upload is taken back by deleting its file. */
export function canTakeBack({ source, changes }: ListedAction): boolean {
  return source !== 'held' && changes.some(({ table }) => table !== 'attachments');
}

function deletesPlanogram({ changes }: TakingBack): boolean {
  return changes.some(({ table, after }) => table === 'planograms' && !after);
}

async function isAgreed(outcome: TakingBack): Promise<boolean> {
  const question = deletesPlanogram(outcome) ? 'deletesAll' : outcome.isChangedSince && 'changedSince';
  if (!question) return true;
  return ask({
    title: t(`history.takeBack.${question}.title`),
    message: t(`history.takeBack.${question}.message`),
    confirmLabel: t(`history.takeBack.${question}.confirm`),
    destructive: true,
  });
}

/** `busyId` is the action that is being taken back. */
export function useTakeBack(planogramId: string): { busyId: string | null; start: (action: ListedAction) => void } {
  const workspace = useWorkspace();
  const edits = useEdits();
  const [busyId, setBusyId] = useState<string | null>(null);

  function openPlan(): Plan | null {
    const { plan } = editorState();
    return plan?.planogram.id === planogramId ? plan : null;
  }

  async function undo(action: WholeAction, { table, rowId }: RecordedChange): Promise<void> {
    const held = await readRowsOf(workspace.database, action);
    const plan = openPlan();
    if (!plan) return;
    const outcome = takeBack(plan, action, held);
    if (typeof outcome === 'string') return showToast({ kind: 'error', text: t(`history.takeBack.${outcome}`) });
    if (!(await isAgreed(outcome)) || !openPlan()) return;

    const products = action.changes.flatMap(productIdsOf).flatMap((id) => held({ table: 'products', rowId: id }) ?? []);
    // It is made on the rows that were asked about, so a colleague's edit during the question still conflicts.
    const edit = { ...accept({ verb: 'takeBack', table, rowId }, outcome.changes), products: products as Product[] };
    if (!deletesPlanogram(outcome)) return edits.runWithUndo(() => edit, t('history.takeBack.done'));
    closeSheet();
    edits.run(() => edit);
  }

  async function start(action: ListedAction): Promise<void> {
    const [subject] = action.changes;
    if (busyId || !subject) return;
    setBusyId(action.id);
    try {
      await undo(
        action.source === 'unsent' ? action.whole : await fetchAction(workspace, planogramId, action.id),
        subject,
      );
    } catch (error) {
      showToast({ kind: 'error', text: troubleText(error as Error) });
    } finally {
      setBusyId(null);
    }
  }

  return { busyId, start: (action) => void start(action) };
}
