import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Copy, LoadFailure, Loading, MenuRow, Sheet } from '@/components/ui';
import { useConflictGroups, type ConflictGroup } from '@/hooks/sync/use-conflicts';

type Entries = ConflictGroup['entries'];

interface DecideAllSheetProps {
  onApplyMine: (entries: Entries) => void;
  onKeepTheirs: (entries: Entries) => void;
  onClose: () => void;
}

/** Picks a planogram, or all, and asks one question about its conflicts. */
export function DecideAllSheet({ onApplyMine, onKeepTheirs, onClose }: DecideAllSheetProps): ReactElement {
  const { t } = useTranslation();
  const { data: groups, error, reload } = useConflictGroups();
  const [picked, setPicked] = useState<{ label: string; entries: Entries } | null>(null);
  const all = { label: t('syncStatus.many.all'), entries: groups?.flatMap(({ entries }) => entries) ?? [] };
  const chosen = picked ?? (groups?.length === 1 ? all : null);

  function renderContent(): ReactElement {
    if (error) return <LoadFailure error={error} onRetry={reload} />;
    if (!groups) return <Loading />;
    if (chosen) {
      return (
        <>
          <Copy>{t('syncStatus.many.question', { count: chosen.entries.length })}</Copy>
          <View className="flex-row gap-3">
            <Button label={t('syncStatus.many.mine')} className="flex-1" onPress={() => onApplyMine(chosen.entries)} />
            <Button
              label={t('syncStatus.many.theirs')}
              kind="outline"
              className="flex-1"
              onPress={() => onKeepTheirs(chosen.entries)}
            />
          </View>
        </>
      );
    }
    const parts = groups.map(({ planogram, store, entries }) => ({
      label: planogram ? [store?.name, planogram.name].filter(Boolean).join(' › ') : t('syncStatus.many.elsewhere'),
      entries,
    }));
    return (
      <View>
        {[all, ...parts].map((part, at) => (
          <MenuRow
            key={at}
            icon={part === all ? 'layers' : 'layout'}
            label={part.label}
            hint={t('badge.conflicts', { count: part.entries.length })}
            onPress={() => setPicked(part)}
          />
        ))}
      </View>
    );
  }

  return (
    <Sheet title={t('syncStatus.many.title')} subtitle={picked?.label} onClose={onClose}>
      {renderContent()}
    </Sheet>
  );
}
