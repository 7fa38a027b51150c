import { router, useIsFocused, useSegments } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Copy, IconButton, Tag } from '@/components/ui';
import { useHoldings } from '@/hooks/sync/use-holdings';
import { useSyncCounts, useWaitingReason } from '@/hooks/sync/use-sync-state';
import { useIsNarrow } from '@/hooks/ui/use-is-narrow';
import { oncePerTap } from '@/hooks/ui/use-tap-shield';

/** The state of one planogram, or of all the user's work. */
export function SyncTag({ planogramId, testID }: { planogramId?: string; testID?: string }): ReactElement {
  const { t } = useTranslation();
  const { pending, conflicts } = useSyncCounts(planogramId);
  const isDownloaded = useHoldings((holdings) =>
    planogramId ? holdings.hasPlanogram(planogramId) : holdings.isSettled,
  );
  const isNarrow = useIsNarrow();
  const waiting = t('badge.pending', { count: pending });
  if (conflicts > 0) {
    const undecided = t('badge.conflicts', { count: conflicts });
    const label = pending > 0 && !isNarrow ? `${undecided}, ${waiting}` : undecided;
    return <Tag testID={testID} tone="alert" icon="alert-triangle" label={label} />;
  }
  if (pending > 0) return <Tag testID={testID} tone="caution" icon="upload-cloud" label={waiting} />;
  if (!isDownloaded) return <Tag testID={testID} tone="brand" icon="download-cloud" label={t('badge.downloading')} />;
  return <Tag testID={testID} tone="good" icon="check" label={t('badge.synced')} />;
}

/** Shows only once the server has ended the session. */
function RenewButton(): ReactElement | null {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  if (useWaitingReason() !== 'signIn') return null;
  const signIn = (): void => router.push('/sign-in');
  if (isNarrow) return <IconButton kind="primary" icon="log-in" label={t('account.signIn')} onPress={signIn} />;
  return (
    <Pressable role="button" onPress={oncePerTap(signIn)} className="min-h-11 justify-center active:opacity-60">
      <View className="rounded-full bg-brand px-3 py-1.5">
        <Copy variant="label" ink="inverse">
          {t('account.signIn')}
        </Copy>
      </View>
    </Pressable>
  );
}

/** Leads to Sync status: its tab, or from a screen without tabs, a visit that Back ends. */
export function SyncBadge(): ReactElement | null {
  const isInTabs = useSegments().some((segment) => segment === '(tabs)');
  // Screens beneath the open one stay mounted, and need not follow every tap.
  if (!useIsFocused()) return null;
  return (
    <>
      <RenewButton />
      <Pressable
        role="link"
        onPress={() => router.navigate(isInTabs ? '/(app)/(tabs)/sync-status' : '/(app)/(visit)/sync-status')}
        className="min-h-11 shrink justify-center active:opacity-60"
      >
        <SyncTag testID="sync-badge" />
      </Pressable>
    </>
  );
}
