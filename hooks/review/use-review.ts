import { t } from 'i18next';
import { useState } from 'react';

import {
  REVIEW_PAGE,
  visitsSheet,
  withVerdicts,
  type AwaitingRow,
  type ReviewQuery,
  type ReviewReply,
  type ReviewRow,
  type ReviewSort,
} from '@/domain/review';
import type { SheetMaker } from '@/hooks/exporting/use-sheet-export';
import { useToday } from '@/hooks/publishing/use-today';
import { useWorkspace } from '@/hooks/session/use-workspace';
import { selectRows } from '@/services/database/rows.queries';
import { selectHeldAwaiting, selectHeldReview, selectVerdictsOn } from '@/services/review/held-review.queries';
import { fetchAwaiting, fetchExport, fetchReview } from '@/services/review/review-api.service';

import { useReport, type Report } from './use-report';
import { useVerdictsOn } from './use-verdicts';

const SOURCES = { fetch: fetchReview, held: selectHeldReview };

const FIRST: Omit<ReviewQuery, 'today'> = {
  view: 'all',
  search: '',
  sort: 'state',
  order: 'ascending',
  offset: 0,
  limit: REVIEW_PAGE,
};

/** The others are counts or times, of which the highest matter most. */
const RISING: ReviewSort[] = ['state', 'store', 'planogram', 'due'];

export interface Review extends Report<ReviewReply> {
  query: ReviewQuery;
  /** With the verdicts that this device has given since. */
  rows: ReviewRow[];
  /** How many pass the filter, loaded or not. */
  total: number;
  /** Whether there is nothing to filter or export, as far as is known yet. */
  isBlank: boolean;
  filter: (patch: Partial<Pick<ReviewQuery, 'view' | 'search' | 'planId'>>) => void;
  /** Choosing the same again turns the order round. */
  sortBy: (sort: ReviewSort) => void;
  loadMore: () => void;
  /** Of all rows that pass the filter, loaded or not. */
  listAwaiting: () => Promise<AwaitingRow[]>;
  makeSheet: SheetMaker;
}

export function useReview(): Review {
  const { http, database, engine } = useWorkspace();
  const [chosen, setChosen] = useState(FIRST);
  const query = { ...chosen, today: useToday() };
  const report = useReport(SOURCES, query);
  const loaded = report.data?.rows ?? [];
  const verdicts = useVerdictsOn(
    loaded.flatMap(({ visit, alsoAwaiting = [] }) => (visit ? [visit.id, ...alsoAwaiting] : [])),
  );
  const total = report.data?.counts[query.view] ?? 0;
  const change = (patch: Partial<ReviewQuery>): void =>
    setChosen((last) => ({ ...last, limit: REVIEW_PAGE, ...patch }));

  return {
    ...report,
    query,
    total,
    isBlank:
      !query.search &&
      !query.planId &&
      (report.data ? !report.loading && report.data.counts.all === 0 : query.view === 'all'),
    rows: loaded.map((row) => withVerdicts(row, verdicts)),
    filter: change,
    sortBy(sort) {
      const isRising = sort === query.sort ? query.order === 'descending' : RISING.includes(sort);
      change({ sort, order: isRising ? 'ascending' : 'descending' });
    },
    loadMore() {
      if (!report.loading && total > query.limit) change({ limit: query.limit * 2 });
    },
    async listAwaiting() {
      const rows = await (report.trouble
        ? database.read((sql) => selectHeldAwaiting(sql, query))
        : fetchAwaiting(http, query));
      const answered = await database.read((sql) =>
        selectVerdictsOn(
          sql,
          rows.flatMap(({ visitIds }) => visitIds),
        ),
      );
      return rows.map((row) => ({ ...row, visitIds: row.visitIds.filter((id) => !answered.has(id)) }));
    },
    async makeSheet(pace) {
      // The file is to hold this device's answers, as the list does.
      await engine.sync();
      const rows = await fetchExport(http, query, total, pace);
      if (rows.length < total) {
        report.reload();
        throw new Error(t('review.exportChanged'));
      }
      return visitsSheet(rows, await database.read((sql) => selectRows(sql, 'users', '')));
    },
  };
}
