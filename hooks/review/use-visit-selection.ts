import { t } from 'i18next';
import { useState } from 'react';

import { awaitingIn, rowKeyOf, type AwaitingRow, type ReviewRow } from '@/domain/review';
import { showFailure, showToast } from '@/hooks/ui/use-shown-toast';

import type { Review } from './use-review';
import { useGiveVerdict } from './use-verdicts';

export interface VisitSelection {
  count: number;
  /** How many visits await an answer in the rows that pass the filter, loaded or not. */
  total: number;
  has: (row: ReviewRow) => boolean;
  set: (row: ReviewRow, isChosen: boolean) => void;
  setAll: (isChosen: boolean) => void;
  accept: () => void;
}

function countAwaiting(rows: readonly ReviewRow[]): number {
  return new Set(rows.flatMap(awaitingIn)).size;
}

/** It goes by visit, so a newer one that arrives in a chosen row is not accepted unseen. Another filter ends it. */
export function useVisitSelection({ rows, data, query, listAwaiting }: Review): VisitSelection {
  const give = useGiveVerdict();
  const filter = JSON.stringify([query.view, query.search, query.planId]);
  const [selection, setSelection] = useState({ filter, rows: [] as AwaitingRow[] });
  if (selection.filter !== filter) setSelection({ filter, rows: [] });
  const change = (next: (last: AwaitingRow[]) => AwaitingRow[]): void =>
    setSelection((last) => (last.filter === filter ? { filter, rows: next(last.rows) } : last));

  // A colleague may have answered a visit since it was chosen. Its row then says so, or has left the list.
  const listed = new Map(rows.map((row) => [rowKeyOf(row), awaitingIn(row)]));
  const isAllListed = rows.length >= (data?.counts[query.view] ?? 0);
  const storeOf = new Map(
    selection.rows.flatMap((row) => {
      const awaiting = listed.get(rowKeyOf(row)) ?? (isAllListed ? [] : row.visitIds);
      return row.visitIds.filter((id) => awaiting.includes(id)).map((id) => [id, row.store.id] as const);
    }),
  );

  async function accept(): Promise<void> {
    const chosen = [...storeOf].map(([visitId, storeId]) => ({ visitId, storeId }));
    await give(chosen, { verdict: 'accepted', note: '' });
    change(() => []);
    showToast({ text: t('review.accepted', { count: chosen.length }) });
  }

  return {
    count: storeOf.size,
    total: data ? data.awaiting - countAwaiting(data.rows) + countAwaiting(rows) : 0,
    has: (row) => awaitingIn(row).some((id) => storeOf.has(id)),
    set: (row, isChosen) =>
      change((last) => [
        ...last.filter((other) => rowKeyOf(other) !== rowKeyOf(row)),
        ...(isChosen ? [{ ...row, visitIds: awaitingIn(row) }] : []),
      ]),
    setAll(isChosen) {
      change(() => (isChosen ? rows.map((row) => ({ ...row, visitIds: awaitingIn(row) })) : []));
      if (isChosen && !isAllListed)
        listAwaiting().then((all) => change((last) => (last.length > 0 ? all : last)), showFailure);
    },
    accept: () => void accept().catch(showFailure),
  };
}
