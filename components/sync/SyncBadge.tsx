import { router, useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { Tag } from '@/components/ui';
import { useSyncCounts, useSyncState } from '@/hooks/sync/use-sync-state';

/** The state of one planogram, or of all the user's work. */
export function SyncTag({ planogramId, testID }: { planogramId?: string; testID?: string }): ReactElement {
  const { t } = useTranslation();
  const { pending, conflicts } = useSyncCounts(planogramId);
  const isDownloaded = useSyncState((state) => state.download.finished);
  const waiting = t('badge.pending', { count: pending });
  if (conflicts > 0) {
    const label = [t('badge.conflicts', { count: conflicts }), ...(pending > 0 ? [waiting] : [])].join(', ');
    return <Tag testID={testID} tone="alert" icon="alert-triangle" label={label} />;
  }
  if (pending > 0) return <Tag testID={testID} tone="caution" icon="upload-cloud" label={waiting} />;
  if (!isDownloaded) return <Tag testID={testID} tone="brand" icon="download-cloud" label={t('badge.downloading')} />;
  return <Tag testID={testID} tone="good" icon="check" label={t('badge.synced')} />;
}

export function SyncBadge(): ReactElement | null {
  // Screens beneath the open one stay mounted, and need not follow every tap.
  if (!useIsFocused()) return null;
  return (
    <Pressable
      role="link"
      onPress={() => router.navigate('/sync-status')}
      className="min-h-11 justify-center active:opacity-60"
    >
      <SyncTag testID="sync-badge" />
    </Pressable>
  );
}
