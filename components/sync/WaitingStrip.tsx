import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Copy, Icon } from '@/components/ui';
import { useSession } from '@/hooks/session/use-session';
import { useSyncState } from '@/hooks/sync/use-sync-state';

/** Says why nothing is being sent. It stands above the screens, so it covers no control. */
export function WaitingStrip(): ReactElement | null {
  const { t } = useTranslation();
  const session = useSession();
  const isOnline = useSyncState((state) => state.online);
  if (!isOnline) {
    return (
      <View role="status" className="flex-row items-center justify-center gap-2 bg-brand-navy px-4 py-1">
        <Icon name="wifi-off" size={13} ink="inverse" />
        <Copy variant="tag" ink="inverse" className="shrink">
          {t('badge.offline')}
        </Copy>
      </View>
    );
  }
  if (session.status !== 'open' || !session.needsSignIn) return null;
  return (
    <Pressable
      role="link"
      onPress={() => router.push('/sign-in')}
      className="min-h-11 flex-row items-center justify-center gap-2 bg-caution-tint px-4 active:opacity-60"
    >
      <Icon name="log-in" size={16} ink="caution" />
      <Copy variant="label" ink="caution" className="shrink">
        {t('badge.signInAgain')}
      </Copy>
    </Pressable>
  );
}
