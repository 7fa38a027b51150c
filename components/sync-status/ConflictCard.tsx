import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Copy, Notice, Panel } from '@/components/ui';
import type { Conflict } from '@/hooks/sync/use-conflicts';

import { ActionHeading } from './ActionHeading';
import { Comparison } from './Comparison';
import { itemText, listText, placedItemText, timeText } from './words';

interface ConflictCardProps {
  conflict: Conflict;
  onApplyMine: (conflict: Conflict) => Promise<void>;
  onKeepTheirs: (conflict: Conflict) => Promise<void>;
}

function Circumstances({ conflict }: { conflict: Conflict }): ReactElement {
  const { t } = useTranslation();
  const { reason, message, changedBy, changedAt, createdAt, laterActionCount, deleted } = conflict;
  const when = changedAt && timeText(changedAt);
  const notes = [
    when &&
      (changedBy ? t('syncStatus.changedBy', { who: changedBy, when }) : t('syncStatus.changedOnServer', { when })),
    (reason === 'invalid' || reason === 'forbidden' || (reason === 'in_use' && conflict.item.table === 'products')) &&
      message,
    t('syncStatus.changedByMe', { when: timeText(createdAt) }),
    laterActionCount > 0 && t('syncStatus.laterActions', { count: laterActionCount }),
  ];
  return (
    <View className="gap-0.5">
      <Copy variant="label" ink="alert">
        {deleted
          ? t('syncStatus.reasons.deleted', { item: placedItemText(deleted) })
          : t(`syncStatus.reasons.${reason}`)}
      </Copy>
      <Copy variant="note" ink="neutral">
        {notes.filter(Boolean).join('\n')}
      </Copy>
    </View>
  );
}

export function ConflictCard({ conflict, onApplyMine, onKeepTheirs }: ConflictCardProps): ReactElement {
  const { t } = useTranslation();
  const [isChoosing, setIsChoosing] = useState(false);
  const { possible, blocked, overwrites } = conflict.applyMine;
  const opensProduct = !possible && blocked?.reason === 'product_in_use';

  function choose(choice: ConflictCardProps['onApplyMine']): void {
    setIsChoosing(true);
    void choice(conflict).finally(() => setIsChoosing(false));
  }

  return (
    <Panel testID="conflict">
      <ActionHeading action={conflict} />
      <Circumstances conflict={conflict} />
      <Comparison conflict={conflict} />
      {overwrites.length > 0 && (
        <Notice
          tone="caution"
          icon="info"
          text={t('syncStatus.overwrites', { items: listText(overwrites.map(placedItemText)) })}
        />
      )}
      {blocked && (
        <Notice
          tone="caution"
          icon="info"
          text={[
            t(`syncStatus.blocked.${blocked.reason}`, {
              item: itemText(blocked.item),
              planograms: listText(blocked.usedBy.map(({ name }) => name)),
            }),
            ...(possible ? [t('syncStatus.partly')] : []),
          ].join(' ')}
        />
      )}
      <View className="flex-row gap-3">
        <Button
          label={t(opensProduct ? 'syncStatus.openProduct' : 'syncStatus.applyMine')}
          className="flex-1"
          disabled={isChoosing || (!possible && !blocked?.form)}
          onPress={() => choose(onApplyMine)}
        />
        <Button
          label={t('syncStatus.keepTheirs')}
          kind="outline"
          className="flex-1"
          disabled={isChoosing}
          onPress={() => choose(onKeepTheirs)}
        />
      </View>
    </Panel>
  );
}
