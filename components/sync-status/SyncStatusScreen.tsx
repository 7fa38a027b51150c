import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FileCard } from '@/components/attachments/FileCard';
import { pathText } from '@/components/attachments/words';
import { SyncBadge } from '@/components/sync/SyncBadge';
import { Button, CardList, Copy, LoadFailure, Loading, Placeholder, Screen, SectionTitle } from '@/components/ui';
import { useUnsentFiles, type UnsentFile } from '@/hooks/attachments/use-attachments';
import { useUnits } from '@/hooks/settings/use-units';
import { useConflicts, type Conflict } from '@/hooks/sync/use-conflicts';
import { usePendingActions, type PendingAction } from '@/hooks/sync/use-pending-actions';
import { useSyncCounts, useSyncNow } from '@/hooks/sync/use-sync-state';

import { ConflictCard } from './ConflictCard';
import { PendingCard } from './PendingCard';
import { StateCard } from './StateCard';
import { useResolution } from './use-resolution';

type Entry =
  | { id: 'state' }
  | { id: string; title: string }
  | { id: string; label: string; onPress: () => void }
  | Conflict
  | PendingAction
  | UnsentFile;

function section(id: string, title: string, entries: Entry[] = []): Entry[] {
  return entries.length > 0 ? [{ id, title }, ...entries] : [];
}

export function SyncStatusScreen({ onBack }: { onBack?: () => void }): ReactElement {
  const { t } = useTranslation();
  const conflicts = useConflicts();
  const pending = usePendingActions();
  const files = useUnsentFiles();
  const counts = useSyncCounts();
  const syncNow = useSyncNow();
  const { sheet, decideAll, ...choices } = useResolution();
  const units = useUnits();
  const entryCount = counts.conflicts - files.stranded.length;
  const button = (id: string, label: string, onPress: () => void): Entry => ({ id, label, onPress });

  const entries: Entry[] = [
    { id: 'state' },
    ...section('conflicts', t('syncStatus.conflicts', { count: counts.conflicts }), [
      ...(entryCount > 1 ? [button('decide-all', t('syncStatus.many.title'), decideAll)] : []),
      ...(conflicts.data ?? []),
      ...(conflicts.data && conflicts.data.length < entryCount
        ? [button('more', t('syncStatus.showMore'), conflicts.showMore)]
        : []),
      ...files.stranded,
    ]),
    ...section('pending', t('syncStatus.pending', { count: counts.pending }), [
      ...files.pending,
      ...(pending.data ?? []),
    ]),
  ];

  function renderEntry(entry: Entry): ReactElement {
    if ('title' in entry) return <SectionTitle>{entry.title}</SectionTitle>;
    if ('onPress' in entry) return <Button kind="tinted" label={entry.label} onPress={entry.onPress} />;
    if ('attachment' in entry) return <FileCard file={entry} where={pathText(entry)} />;
    if ('applyMine' in entry) return <ConflictCard conflict={entry} {...choices} />;
    return 'attempts' in entry ? <PendingCard action={entry} /> : <StateCard />;
  }

  function renderFooter(): ReactElement | null {
    const failed = [conflicts, pending, files].find(({ error }) => error);
    if (failed?.error) return <LoadFailure error={failed.error} onRetry={failed.reload} />;
    if (!conflicts.data || !pending.data || !files.data) return <Loading />;
    const unlisted = counts.pending - pending.data.length - files.pending.length;
    if (unlisted > 0) {
      return (
        <Copy variant="note" ink="neutral" className="text-center">
          {t('syncStatus.unlisted', { count: unlisted })}
        </Copy>
      );
    }
    if (counts.pending + counts.conflicts > 0) return null;
    return (
      <Placeholder icon="inbox" title={t('syncStatus.nothingPending')} message={t('syncStatus.nothingPendingHint')} />
    );
  }

  return (
    <Screen title={t('syncStatus.title')} onBack={onBack} actions={<SyncBadge />}>
      <CardList
        key={units}
        data={entries}
        keyExtractor={(entry) => ('applyMine' in entry ? `conflict-${entry.id}` : entry.id)}
        renderCard={renderEntry}
        onRefresh={syncNow}
        ListFooterComponent={renderFooter()}
      />
      {sheet}
    </Screen>
  );
}
