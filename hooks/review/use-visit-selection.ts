import { t } from 'i18next';
import { useState } from 'react';

import { awaitsVerdict, type ReviewRow } from '@/domain/review';
import { showFailure, showToast } from '@/hooks/ui/use-shown-toast';

import { useGiveVerdict } from './use-verdicts';

export interface VisitSelection {
  count: number;
  /** How many of the listed visits await an answer. */
  total: number;
  has: (row: ReviewRow) => boolean;
  set: (row: ReviewRow, isChosen: boolean) => void;
  setAll: (isChosen: boolean) => void;
  accept: () => void;
}

/** It goes by visit, so a newer one that arrives in a chosen row is not accepted unseen. Only listed rows count. */
export function useVisitSelection(rows: ReviewRow[]): VisitSelection {
  const give = useGiveVerdict();
  const [ids, setIds] = useState<ReadonlySet<string | undefined>>(new Set());
  const awaiting = new Map(
    rows.flatMap((row) => (row.visit && awaitsVerdict(row) ? [[row.visit.id, row.store.id] as const] : [])),
  );
  const chosen = [...awaiting].filter(([id]) => ids.has(id)).map(([visitId, storeId]) => ({ visitId, storeId }));

  async function accept(): Promise<void> {
    await give(chosen, { verdict: 'accepted', note: '' });
    setIds(new Set());
    showToast({ text: t('review.accepted', { count: chosen.length }) });
  }

  return {
    count: chosen.length,
    total: awaiting.size,
    has: ({ visit }) => ids.has(visit?.id),
    set: ({ visit }, isChosen) =>
      setIds((last) => new Set(isChosen ? [...last, visit?.id] : [...last].filter((id) => id !== visit?.id))),
    setAll: (isChosen) => setIds(new Set(isChosen ? awaiting.keys() : [])),
    accept: () => void accept().catch(showFailure),
  };
}
