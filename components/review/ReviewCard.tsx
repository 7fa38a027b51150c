import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { dayText } from '@/components/publishing/words';
import { Copy, ListCard, Tag } from '@/components/ui';
import { awaitsVerdict, type ReviewRow } from '@/domain/review';
import type { NameOf } from '@/hooks/review/use-user-names';
import type { VisitSelection } from '@/hooks/review/use-visit-selection';

import { ChooseVisit } from './Selection';
import { StateTag } from './StateTag';
import { firstDifferencesText, joined, lastSeen, nameText, planText } from './words';

interface ReviewCardProps {
  row: ReviewRow;
  nameOf: NameOf;
  selection: VisitSelection;
  onOpen: () => void;
}

export function ReviewCard({ row, nameOf, selection, onOpen }: ReviewCardProps): ReactElement {
  const { t } = useTranslation();
  const { store, plan, differences, outOfStock, overflows, photos } = row;
  const seen = lastSeen(row, nameOf);
  return (
    <ListCard
      testID="review-row"
      leading={plan ? 'send' : 'grid'}
      title={store.name}
      subtitle={joined(nameText(row), planText(row))}
      caption={seen && joined(seen.when, seen.who)}
      trailing={awaitsVerdict(row) && <ChooseVisit row={row} selection={selection} />}
      onPress={onOpen}
    >
      {row.state !== 'due' && <StateTag row={row} />}
      {!!row.alsoAwaiting?.length && (
        <Tag tone="brand" label={t('review.moreToReview', { n: row.alsoAwaiting.length })} />
      )}
      {plan && <Tag icon="calendar" label={t('review.dueOn', { day: dayText(plan.dueOn) })} />}
      {differences !== null && (
        <Tag label={differences ? t('differences.count', { count: differences }) : t('differences.none')} />
      )}
      {!!outOfStock && <Tag tone="caution" label={t('review.counts.outOfStock', { n: outOfStock })} />}
      {!!overflows && <Tag tone="alert" label={t('review.counts.overflows', { count: overflows })} />}
      {!!photos && <Tag icon="camera" label={t('review.counts.photos', { count: photos })} />}
      {!!differences && (
        <Copy variant="caption" ink="neutral" numberOfLines={2} className="w-full">
          {firstDifferencesText(row)}
        </Copy>
      )}
    </ListCard>
  );
}
