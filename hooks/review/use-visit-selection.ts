import { t } from 'i18next';
import { useState } from 'react';

import { awaitsVerdict, type ReviewRow } from '@/domain/review';
import { showFailure, showToast } from '@/hooks/ui/use-shown-toast';

import type { Review } from './use-review';
import { useGiveVerdict } from './use-verdicts';

export interface VisitSelection {
  count: number;
  /** How many of the listed visits await an answer. */
  total: number;
  /** How many more pass the filter, in rows that are not loaded. */
  unlisted: number;
  has: (row: ReviewRow) => boolean;
  set: (row: ReviewRow, isChosen: boolean) => void;
  setAll: (isChosen: boolean) => void;
  accept: () => void;
}

/** It goes by visit, so a newer one that arrives in a chosen row is not accepted unseen. Only listed rows count. */
export function useVisitSelection({ rows, data, query }: Review): VisitSelection {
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
    unlisted:
      data && (query.view === 'all' || query.view === 'toReview')
        ? data.counts.toReview - data.rows.filter(awaitsVerdict).length
        : 0,
    has: ({ visit }) => ids.has(visit?.id),
    set: ({ visit }, isChosen) =>
      setIds((last) => new Set(isChosen ? [...last, visit?.id] : [...last].filter((id) => id !== visit?.id))),
    setAll: (isChosen) => setIds(new Set(isChosen ? awaiting.keys() : [])),
    accept: () => void accept().catch(showFailure),
  };
}
