import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Copy, Icon, type IconName } from '@/components/ui';
import { colours, STRIP_HEIGHT } from '@/constants/theme';
import { useSyncState, useWaitingReason, type Waiting } from '@/hooks/sync/use-sync-state';

const LOOKS = {
  download: { icon: 'download-cloud', backgroundColor: colours.brand.navy },
  offline: { icon: 'wifi-off', backgroundColor: colours.brand.navy },
  busy: { icon: 'clock', backgroundColor: colours.brand.navy },
  signIn: { icon: 'log-in', backgroundColor: colours.caution.DEFAULT },
  refused: { icon: 'alert-circle', backgroundColor: colours.alert.DEFAULT },
  outdated: { icon: 'alert-circle', backgroundColor: colours.caution.DEFAULT },
  device: { icon: 'alert-circle', backgroundColor: colours.alert.DEFAULT },
} as const satisfies Record<Waiting['reason'] | 'download', { icon: IconName; backgroundColor: string }>;

/** Says what the user is waiting for. It lies in the margin that every header keeps, so it moves and covers nothing. */
export function WaitingStrip(): ReactElement | null {
  const { t } = useTranslation();
  const percent = useSyncState(({ download }) => (download.finished ? null : Math.floor(99 * download.share)));
  const reason = useWaitingReason() ?? (percent === null ? null : 'download');
  if (!reason) return null;
  const { icon, backgroundColor } = LOOKS[reason];
  return (
    <View
      role="status"
      testID="waiting-strip"
      className="absolute left-0 right-0 top-0 flex-row items-center justify-center gap-2 px-2"
      style={{ height: STRIP_HEIGHT, backgroundColor }}
    >
      <Icon name={icon} size={12} ink="inverse" />
      <Copy variant="tag" ink="inverse" numberOfLines={1} maxFontSizeMultiplier={1.2} className="shrink">
        {t(`badge.strip.${reason}`, { percent: percent ?? 0 })}
      </Copy>
    </View>
  );
}
