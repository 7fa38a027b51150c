import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { timeText } from '@/components/sync-status/words';
import { ListCard, Tag } from '@/components/ui';
import { findItem, itemWithId, type Plan } from '@/domain/layout';
import { fixtureName, goTo, placeText, showPlanogramDetails } from '@/hooks/analysis/places';
import type { RecentEdit } from '@/hooks/analysis/use-recent-edits';

const ICONS = { planograms: 'info', segments: 'columns', fixtures: 'layout', positions: 'package' } as const;

function itemName(t: TFunction, edit: RecentEdit): string {
  if (edit.table === 'planograms') return edit.row.name;
  if (edit.table === 'positions') return edit.productName ?? t('analysis.recent.position');
  return edit.table === 'fixtures' ? fixtureName(edit.row) : t('analysis.recent.segment');
}

function whenAndWho(t: TFunction, { row, author, queuedAs }: RecentEdit): string[] {
  if (queuedAs !== null || row.updatedAt === null) return [t('analysis.recent.waiting'), t('analysis.recent.you')];
  return [timeText(row.updatedAt), author ?? t('analysis.recent.someone')];
}

/** Where the edited row is and how to get there. Null if it has been deleted. */
function whereabouts(t: TFunction, plan: Plan, edit: RecentEdit): { text: string; open: () => void } | null {
  if (edit.table === 'planograms') return { text: t('editor.planogramDetails'), open: showPlanogramDetails };
  const item = itemWithId(plan, edit.row.id);
  const place = item && findItem(plan, item);
  return place ? { text: placeText(plan, place), open: () => goTo(item) } : null;
}

export function RecentEditCard({ plan, edit }: { plan: Plan; edit: RecentEdit }): ReactElement {
  const { t } = useTranslation();
  const place = whereabouts(t, plan, edit);
  return (
    <ListCard
      testID="recent-edit"
      title={itemName(t, edit)}
      subtitle={place?.text}
      caption={whenAndWho(t, edit).join(' · ')}
      leading={ICONS[edit.table]}
      onPress={place?.open}
    >
      {!place && <Tag label={t('analysis.recent.deleted')} tone="alert" />}
    </ListCard>
  );
}
