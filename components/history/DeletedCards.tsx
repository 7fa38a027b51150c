import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { timeText } from '@/components/sync-status/words';
import { Button, Copy, ListCard, Panel } from '@/components/ui';
import type { DeletedItem, MassDeletion } from '@/domain/history/deletions';
import { ask } from '@/hooks/ui/use-question';

interface RestorableProps {
  author: string;
  disabled: boolean;
  onRestore: () => void;
}

export function MassDeletionCard({
  deletion,
  author,
  disabled,
  onRestore,
}: RestorableProps & { deletion: MassDeletion }): ReactElement {
  const { t } = useTranslation();
  const what = (['planograms', 'stores'] as const)
    .filter((table) => deletion[table] > 0)
    .map((table) => t(`history.deleted.${table}`, { count: deletion[table] }))
    .join(t('history.deleted.and'));

  async function confirm(): Promise<void> {
    const question = {
      title: t('history.deleted.restoreAllTitle', { what }),
      message: t('history.deleted.restoreAllMessage'),
      confirmLabel: t('history.deleted.restore'),
    };
    if (await ask(question)) onRestore();
  }

  return (
    <Panel className="mb-3">
      <View className="gap-0.5">
        <Copy variant="strong">{t('history.deleted.mass', { author, what })}</Copy>
        <Copy variant="note" ink="neutral">
          {[...new Set([deletion.from, deletion.to].map(timeText))].join(' – ')}
        </Copy>
      </View>
      <Button label={t('history.deleted.restoreAll')} icon="rotate-ccw" disabled={disabled} onPress={confirm} />
    </Panel>
  );
}

export function DeletedCard({
  item,
  author,
  disabled,
  onRestore,
}: RestorableProps & { item: DeletedItem }): ReactElement {
  const { t } = useTranslation();
  const { table, name, store, editedAt } = item;
  const storeName = store?.deleted ? t('history.deleted.withStore', { name: store.name }) : store?.name;
  return (
    <ListCard
      testID="deleted-item"
      leading={table === 'stores' ? 'map-pin' : 'layout'}
      title={name}
      subtitle={table === 'stores' ? t('syncStatus.kinds.stores') : storeName}
      below={
        <View className="flex-row items-center gap-2 border-t border-line pl-4 pr-1">
          <Copy variant="note" ink="neutral" className="flex-1 py-2">
            {`${timeText(editedAt)} · ${author}`}
          </Copy>
          <Button
            label={t('history.deleted.restore')}
            aria-label={t('history.deleted.restoreNamed', { name })}
            kind="quiet"
            icon="rotate-ccw"
            disabled={disabled}
            onPress={onRestore}
          />
        </View>
      }
    />
  );
}
