import { format } from 'date-fns/format';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Copy, ListCard, Tag } from '@/components/ui';
import { findItem, itemWithId, type Plan } from '@/domain/layout';
import { fixtureName, goTo, placeText } from '@/hooks/analysis/places';
import type { RecentEdit } from '@/hooks/analysis/use-recent-edits';

const ICONS = { segments: 'columns', fixtures: 'layout', positions: 'package' } as const;

function itemName(t: TFunction, edit: RecentEdit): string {
  if (edit.table === 'positions') return edit.productName ?? t('analysis.recent.position');
  return edit.table === 'fixtures' ? fixtureName(edit.row) : t('analysis.recent.segment');
}

function whoAndWhen(t: TFunction, { row, author, queuedAs }: RecentEdit): string[] {
  if (queuedAs !== null || row.updatedAt === null) return [t('analysis.recent.you'), t('analysis.recent.waiting')];
  return [author ?? t('analysis.recent.someone'), format(new Date(row.updatedAt), 'd MMM yyyy, HH:mm')];
}

export function RecentEditCard({ plan, edit }: { plan: Plan; edit: RecentEdit }): ReactElement {
  const { t } = useTranslation();
  const item = itemWithId(plan, edit.row.id);
  const place = item && findItem(plan, item);
  return (
    <ListCard
      testID="recent-edit"
      title={itemName(t, edit)}
      subtitle={whoAndWhen(t, edit).join(' · ')}
      leading={ICONS[edit.table]}
      onPress={place ? () => goTo(item) : undefined}
    >
      {place ? (
        <Copy variant="caption" ink="neutral">
          {placeText(plan, place)}
        </Copy>
      ) : (
        <Tag label={t('analysis.recent.deleted')} tone="alert" />
      )}
    </ListCard>
  );
}
