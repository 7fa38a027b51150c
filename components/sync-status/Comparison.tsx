import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Copy } from '@/components/ui';
import type { Conflict, RowDifference } from '@/hooks/sync/use-conflicts';

import { fieldLabel, placedItemText, valueText } from './words';

function Line({ label, mine, theirs }: { label: string; mine: string; theirs: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="group"
      aria-label={t('syncStatus.compared', { label, mine, theirs })}
      className="flex-row gap-2"
    >
      <Copy variant="note" ink="neutral" className="flex-1">
        {label}
      </Copy>
      <Copy variant="label" ink="brand" className="flex-1">
        {mine}
      </Copy>
      <Copy variant="label" className="flex-1">
        {theirs}
      </Copy>
    </View>
  );
}

function Difference({ item, mine, theirs, fields, theirEdits }: RowDifference): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-1 border-t border-line pt-2">
      <Copy variant="label">{placedItemText(item)}</Copy>
      {mine !== theirs && (
        <Line
          label={t('syncStatus.state')}
          mine={t(`syncStatus.states.${mine}`)}
          theirs={t(`syncStatus.states.${theirs}`)}
        />
      )}
      {fields.map(({ field, ...values }) => (
        <Line
          key={field}
          label={fieldLabel(field)}
          mine={valueText(field, values.mine)}
          theirs={valueText(field, values.theirs)}
        />
      ))}
      {theirEdits.map(({ field, from, to }) => (
        <Copy key={field} variant="note" ink="neutral">
          {t('syncStatus.theirEdit', {
            field: fieldLabel(field),
            from: valueText(field, from),
            to: valueText(field, to),
          })}
        </Copy>
      ))}
    </View>
  );
}

/** Mine beside theirs, for whatever differs. */
export function Comparison({ conflict }: { conflict: Conflict }): ReactElement | null {
  const { t } = useTranslation();
  const { differences, differenceCount } = conflict;
  if (differences.length === 0) return null;
  return (
    <View className="gap-2 rounded-input bg-page p-3">
      <View className="flex-row gap-2" aria-hidden>
        <View className="flex-1" />
        <Copy variant="tag" ink="brand" className="flex-1">
          {t('syncStatus.mine')}
        </Copy>
        <Copy variant="tag" className="flex-1">
          {t('syncStatus.theirs')}
        </Copy>
      </View>
      {differences.map((difference) => (
        <Difference key={difference.item.id} {...difference} />
      ))}
      {differenceCount > differences.length && (
        <Copy variant="note" ink="neutral">
          {t('syncStatus.moreDifferences', { count: differenceCount - differences.length })}
        </Copy>
      )}
    </View>
  );
}
