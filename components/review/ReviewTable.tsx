import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { dayText } from '@/components/publishing/words';
import { Copy, type Ink } from '@/components/ui';
import { Table, type Column } from '@/components/ui/Table';
import { rowKeyOf, type ReviewRow, type ReviewSort } from '@/domain/review';
import type { Review } from '@/hooks/review/use-review';
import type { NameOf } from '@/hooks/review/use-user-names';
import type { VisitSelection } from '@/hooks/review/use-visit-selection';

import { ChooseAll, ChooseVisit } from './Selection';
import { StateTag } from './StateTag';
import { firstDifferencesText, lastSeen, nameText, planText } from './words';

function Lines({ first, second, isName }: { first?: string; second?: string; isName?: boolean }): ReactElement {
  return (
    <View className="flex-1">
      <Copy variant={isName ? 'label' : 'note'} numberOfLines={1}>
        {first}
      </Copy>
      {second ? (
        <Copy variant="caption" ink="neutral" numberOfLines={1}>
          {second}
        </Copy>
      ) : null}
    </View>
  );
}

function Count({ value, ink = 'plain' }: { value: number | null; ink?: Ink }): ReactElement {
  const { t } = useTranslation();
  return (
    <Copy variant={value ? 'label' : 'note'} ink={value ? ink : 'neutral'}>
      {value ?? t('review.unknown')}
    </Copy>
  );
}

function State({ row }: { row: ReviewRow }): ReactElement {
  const { t } = useTranslation();
  const more = row.alsoAwaiting?.length;
  return (
    <View className="items-start">
      <StateTag row={row} />
      {more ? (
        <Copy variant="caption" ink="neutral" numberOfLines={1}>
          {t('review.moreToReview', { n: more })}
        </Copy>
      ) : null}
    </View>
  );
}

function Differences({ row }: { row: ReviewRow }): ReactElement {
  return (
    <View className="flex-1 flex-row items-center gap-2">
      <Count value={row.differences} />
      <Copy variant="caption" ink="neutral" numberOfLines={2} className="flex-1">
        {firstDifferencesText(row)}
      </Copy>
    </View>
  );
}

interface ReviewTableProps {
  review: Review;
  nameOf: NameOf;
  selection: VisitSelection;
  empty: ReactElement;
  onOpen: (row: ReviewRow) => void;
}

type ReviewColumn = Column<ReviewRow, ReviewSort>;

export function ReviewTable({ review, nameOf, selection, ...rest }: ReviewTableProps): ReactElement {
  const { t } = useTranslation();
  const { rows, query, sortBy, loadMore } = review;
  const sorted: Record<ReviewSort, Omit<ReviewColumn, 'title'>> = {
    store: {
      width: { share: 3 },
      opens: true,
      cell: ({ store }) => <Lines isName first={store.name} second={store.code} />,
    },
    planogram: { width: { share: 3 }, cell: (row) => <Lines first={nameText(row)} second={planText(row)} /> },
    state: { width: 104, cell: (row) => <State row={row} /> },
    due: { width: 112, cell: ({ plan }) => (plan ? dayText(plan.dueOn) : '') },
    visit: {
      width: 124,
      cell: (row) => <Lines first={lastSeen(row, nameOf)?.when} second={lastSeen(row, nameOf)?.who} />,
    },
    differences: { width: { share: 2.8 }, cell: (row) => <Differences row={row} /> },
    outOfStock: { width: 52, atRight: true, cell: (row) => <Count value={row.outOfStock} ink="caution" /> },
    overflows: { width: 78, atRight: true, cell: (row) => <Count value={row.overflows} ink="alert" /> },
    photos: { width: 60, atRight: true, cell: (row) => <Count value={row.photos} /> },
  };
  const columns: ReviewColumn[] = [
    {
      title: t('review.views.toReview'),
      width: 28,
      atRight: true,
      heading: <ChooseAll selection={selection} />,
      cell: (row) => <ChooseVisit row={row} selection={selection} />,
    },
    ...(Object.keys(sorted) as ReviewSort[]).map((sort) => ({
      ...sorted[sort],
      sort,
      title: t(`review.columns.${sort}`),
    })),
  ];
  return (
    <Table
      label={t('navigation.review')}
      columns={columns}
      data={rows}
      keyExtractor={rowKeyOf}
      sorting={{ sort: query.sort, order: query.order, onSort: sortBy }}
      onEndReached={loadMore}
      {...rest}
    />
  );
}
