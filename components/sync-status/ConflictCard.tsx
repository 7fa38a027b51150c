import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Panel, Copy, Notice } from '@/components/ui';
import type { Conflict } from '@/hooks/sync/use-conflicts';

import { ActionHeading } from './ActionHeading';
import { Comparison } from './Comparison';
import { itemText, listText, timeText } from './words';

interface ConflictCardProps {
  conflict: Conflict;
  onApplyMine: (conflict: Conflict) => Promise<void>;
  onKeepTheirs: (conflict: Conflict) => Promise<void>;
}

function Circumstances({ conflict }: { conflict: Conflict }): ReactElement {
  const { t } = useTranslation();
  const { reason, message, changedBy, changedAt, createdAt, laterActionCount, differences } = conflict;
  const wasDeleted = reason === 'stale' && differences[0]?.theirs === 'deleted';
  const when = changedAt && timeText(changedAt);
  const notes = [
    when &&
      (changedBy ? t('syncStatus.changedBy', { who: changedBy, when }) : t('syncStatus.changedOnServer', { when })),
    (reason === 'invalid' || reason === 'forbidden') && message,
    t('syncStatus.changedByMe', { when: timeText(createdAt) }),
    laterActionCount > 0 && t('syncStatus.laterActions', { count: laterActionCount }),
  ];
  return (
    <View className="gap-0.5">
      <Copy variant="label" ink="alert">
        {t(`syncStatus.reasons.${wasDeleted ? 'deleted' : reason}`)}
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
  const block = conflict.applyMine.possible ? null : conflict.applyMine;
  const opensProduct = block?.reason === 'product_in_use';

  function choose(choice: ConflictCardProps['onApplyMine']): void {
    setIsChoosing(true);
    void choice(conflict).finally(() => setIsChoosing(false));
  }

  return (
    <Panel testID="conflict">
      <ActionHeading action={conflict} />
      <Circumstances conflict={conflict} />
      <Comparison conflict={conflict} />
      {block && (
        <Notice
          tone="caution"
          icon="info"
          text={t(`syncStatus.blocked.${block.reason}`, {
            item: itemText(block.item),
            planograms: listText(block.usedBy.map(({ name }) => name)),
          })}
        />
      )}
      <View className="flex-row gap-3">
        <Button
          label={t(opensProduct ? 'syncStatus.openProduct' : 'syncStatus.applyMine')}
          className="flex-1"
          disabled={isChoosing || block?.form === null}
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
