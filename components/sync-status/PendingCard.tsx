import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Panel, Copy } from '@/components/ui';
import type { PendingAction } from '@/hooks/sync/use-pending-actions';

import { ActionHeading } from './ActionHeading';
import { fieldLabel, timeText, valueText } from './words';

export function PendingCard({ action }: { action: PendingAction }): ReactElement {
  const { t } = useTranslation();
  const { fields, rowCount, attempts, createdAt } = action;
  const notes = [
    timeText(createdAt),
    rowCount > 1 && t('syncStatus.rows', { count: rowCount }),
    attempts > 0 && t('syncStatus.attempts', { count: attempts }),
  ];
  return (
    <Panel testID="pending-action">
      <ActionHeading action={action} />
      <View className="gap-0.5">
        {fields.map(({ field, from, to }) => (
          <Copy key={field} variant="note">
            {t('syncStatus.fieldChange', {
              field: fieldLabel(field),
              from: valueText(field, from),
              to: valueText(field, to),
            })}
          </Copy>
        ))}
        <Copy variant="caption" ink="neutral">
          {notes.filter(Boolean).join(' · ')}
        </Copy>
      </View>
    </Panel>
  );
}
