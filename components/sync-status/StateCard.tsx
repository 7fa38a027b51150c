import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Button, Panel, Copy, IconSquare, Meter, type IconName } from '@/components/ui';
import { typeScale, type Tone } from '@/constants/theme';
import { useHasNetwork } from '@/hooks/session/use-has-network';
import { useSyncNow, useSyncState, useWaitingReason, type SyncState, type Waiting } from '@/hooks/sync/use-sync-state';

import { timeText } from './words';

const LOOKS = {
  downloading: { icon: 'download-cloud', tone: 'brand' },
  conflicts: { icon: 'alert-triangle', tone: 'alert' },
  offline: { icon: 'cloud-off', tone: 'caution' },
  waiting: { icon: 'clock', tone: 'caution' },
  sending: { icon: 'upload-cloud', tone: 'brand' },
  done: { icon: 'check', tone: 'good' },
} as const satisfies Record<string, { icon: IconName; tone: Tone }>;

type Headline = keyof typeof LOOKS;

const NOTE_LINES = 3;

function headlineOf({ conflicts, download, pending }: SyncState, reason: Waiting['reason'] | null): Headline {
  if (conflicts.total > 0) return 'conflicts';
  if (reason) return reason === 'offline' ? 'offline' : 'waiting';
  if (!download.finished) return 'downloading';
  return pending.total > 0 ? 'sending' : 'done';
}

/** Keeps its height whatever it says, so the buttons below stay put while the signal comes and goes. */
function StateNote({ headline }: { headline: Headline }): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const hasNetwork = useHasNetwork();
  const reason = useWaitingReason();
  const waiting = useSyncState((state) => state.waiting);
  const hint = headline === 'conflicts' || headline === 'downloading' ? headline : 'running';

  function explain(held: Waiting['reason']): string {
    const message = waiting?.message ?? '';
    if (held === 'offline' && hasNetwork) return t('syncStatus.waiting.unreachable');
    if (held !== 'busy' || !waiting?.retryAfterMs) return t(`syncStatus.waiting.${held}`, { message });
    return t('syncStatus.waiting.paused', { pause: formatDistanceStrict(0, waiting.retryAfterMs) });
  }

  return (
    // Larger letters need both taller lines and more of them.
    <View className="justify-center" style={{ minHeight: NOTE_LINES * typeScale.sm[1] * fontScale ** 2 }}>
      <Copy variant="note" ink={reason ? 'caution' : 'neutral'} testID="sync-note">
        {reason ? explain(reason) : t(`syncStatus.hints.${hint}`)}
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
  const { lastSyncAt, download } = state;
  const headline = headlineOf(state, useWaitingReason());

  function sync(): void {
    setIsAsked(true);
    void syncNow().finally(() => setIsAsked(false));
  }

  return (
    <Panel>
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
      <StateNote headline={headline} />
      {!download.finished && <Meter label={t('syncStatus.download')} share={download.share} />}
      <Button label={t('syncStatus.syncNow')} icon="refresh-cw" kind="tinted" busy={isAsked} onPress={sync} />
    </Panel>
  );
}
