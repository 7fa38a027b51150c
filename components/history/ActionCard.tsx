import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProductImage } from '@/components/catalogue/ProductImage';
import { timeText } from '@/components/sync-status/words';
import { Button, Copy, ListCard, type IconName } from '@/components/ui';
import { valuesOf, type RecordedChange } from '@/domain/history/entries';
import { itemWithId, type Plan } from '@/domain/layout';
import type { TableName } from '@/domain/rows';
import { goTo, showPlanogramDetails } from '@/hooks/analysis/places';
import type { ListedAction } from '@/hooks/history/use-history';
import { canTakeBack } from '@/hooks/history/use-take-back';

import { THUMBNAIL_SIZE } from './PhotoThumbnail';
import { changeLines, subjectText, whereText, type Names } from './words';

const ICONS: Partial<Record<TableName, IconName>> = {
  segments: 'columns',
  fixtures: 'layout',
  positions: 'package',
  attachments: 'paperclip',
};

interface ActionCardProps {
  action: ListedAction;
  names: Names;
  author: string;
  isBusy: boolean;
  onTakeBack: () => void;
}

function opener(plan: Plan, { table, rowId }: RecordedChange): (() => void) | undefined {
  if (table === 'planograms') return showPlanogramDetails;
  const item = itemWithId(plan, rowId);
  return item ? () => goTo(item) : undefined;
}

/** Every planogram has segments and fixtures, so it is no news that they were added or deleted with it. */
function isStructureOf(subject: RecordedChange, { table }: RecordedChange): boolean {
  return subject.table === 'planograms' && !(subject.before && subject.after) && table !== 'positions';
}

export function ActionCard({ action, names, author, isBusy, onTakeBack }: ActionCardProps): ReactElement | null {
  const { t } = useTranslation();
  const [subject, ...others] = action.changes;
  if (!subject) return null;
  const product = names.products.get(valuesOf(subject).productId);
  const lines = changeLines(names, subject);
  const told = new Set(
    others
      .filter((change) => !isStructureOf(subject, change))
      .map((change) => `${subjectText(names, change)} · ${changeLines(names, change).join(', ')}`),
  );
  const untold = action.changeCount - 1 - told.size;
  const notes = [...told, ...(untold > 0 ? [t('history.moreChanges', { count: untold })] : [])];
  const when = action.source === 'unsent' ? t('history.waiting') : timeText(action.editedAt);
  const hasMore = lines.length > 0 || canTakeBack(action);
  return (
    <ListCard
      testID="history-entry"
      title={subjectText(names, subject)}
      subtitle={whereText(names.plan, subject)}
      caption={`${when} · ${author}`}
      leading={product ? <ProductImage product={product} size={THUMBNAIL_SIZE} /> : (ICONS[subject.table] ?? 'info')}
      onPress={opener(names.plan, subject)}
      below={
        hasMore && (
          <View className="min-h-11 flex-row flex-wrap items-center justify-end gap-x-2 border-t border-line pl-4 pr-1">
            <View className="min-w-48 flex-1 gap-0.5 py-2">
              {lines.map((line) => (
                <Copy key={line} variant="label" ink={subject.after ? 'plain' : 'alert'}>
                  {line}
                </Copy>
              ))}
              {notes.map((note, at) => (
                <Copy key={at} variant="caption" ink="neutral" numberOfLines={2}>
                  {note}
                </Copy>
              ))}
            </View>
            {canTakeBack(action) && (
              <Button label={t('history.takeBack.action')} kind="quiet" busy={isBusy} onPress={onTakeBack} />
            )}
          </View>
        )
      }
    />
  );
}
