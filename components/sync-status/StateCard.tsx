import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Card, Copy, IconSquare, Meter, Notice, type IconName } from '@/components/ui';
import type { Tone } from '@/constants/theme';
import { useSyncNow, useSyncState, type SyncState } from '@/hooks/sync/use-sync-state';

import { timeText } from './words';

const LOOKS = {
  downloading: { icon: 'download-cloud', tone: 'brand' },
  conflicts: { icon: 'alert-triangle', tone: 'alert' },
  offline: { icon: 'cloud-off', tone: 'caution' },
  waiting: { icon: 'clock', tone: 'caution' },
  sending: { icon: 'upload-cloud', tone: 'brand' },
  done: { icon: 'check', tone: 'good' },
} as const satisfies Record<string, { icon: IconName; tone: Tone }>;

function headlineOf({ conflicts, online, waiting, download, pending }: SyncState): keyof typeof LOOKS {
  if (conflicts.total > 0) return 'conflicts';
  if (!online || waiting?.reason === 'offline') return 'offline';
  if (waiting) return 'waiting';
  if (!download.finished) return 'downloading';
  return pending.total > 0 ? 'sending' : 'done';
}

function DownloadProgress({ rows, total }: SyncState['download']): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-2">
      <Meter label={t('syncStatus.download')} share={total ? rows / total : 0} />
      <Copy variant="note" ink="neutral">
        {total
          ? t('syncStatus.downloaded', { rows: rows.toLocaleString(), total: total.toLocaleString() })
          : t('syncStatus.downloadStarting')}
      </Copy>
    </View>
  );
}

export function StateCard(): ReactElement {
  const { t } = useTranslation();
  const state = useSyncState((all) => all);
  const syncNow = useSyncNow();
  // Only a sync that the user asked for spins, or the button would flicker with every background one.
  const [isAsked, setIsAsked] = useState(false);
  const { lastSyncAt, download, online, waiting } = state;
  const headline = headlineOf(state);
  const reason = waiting?.reason ?? (online ? null : 'offline');

  function sync(): void {
    setIsAsked(true);
    void syncNow().finally(() => setIsAsked(false));
  }

  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <IconSquare name={LOOKS[headline].icon} tone={LOOKS[headline].tone} />
        <View className="flex-1">
          <Copy variant="strong" aria-live="polite">
            {t(`syncStatus.headlines.${headline}`)}
          </Copy>
          <Copy variant="note" ink="neutral">
            {lastSyncAt ? t('syncStatus.lastSync', { when: timeText(lastSyncAt) }) : t('syncStatus.neverSynced')}
          </Copy>
        </View>
      </View>
      {reason && (
        <Notice
          tone="caution"
          icon="info"
          text={t(`syncStatus.waiting.${reason}`, { message: waiting?.message ?? '' })}
        />
      )}
      {!download.finished && <DownloadProgress {...download} />}
      <Button label={t('syncStatus.syncNow')} icon="refresh-cw" kind="tinted" busy={isAsked} onPress={sync} />
    </Card>
  );
}
