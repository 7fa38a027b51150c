import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SignInAgain } from '@/components/auth/SignInAgain';
import { UnitsSetting } from '@/components/settings/UnitsSetting';
import { TeamMenuRows } from '@/components/team/TeamMenuRows';
import { Panel, ListCard, MenuRow, Screen, ScreenBody } from '@/components/ui';
import { displayName } from '@/domain/rows';
import { useSession } from '@/hooks/session/use-session';
import { useCurrentUser } from '@/hooks/session/use-workspace';
import { useSyncCounts } from '@/hooks/sync/use-sync-state';
import { ask } from '@/hooks/ui/use-question';
import { showFailure } from '@/hooks/ui/use-shown-toast';

export function AccountScreen(): ReactElement {
  const { t } = useTranslation();
  const { signOut } = useSession();
  const user = useCurrentUser();
  const { pending, conflicts } = useSyncCounts();

  async function leave(): Promise<void> {
    const count = pending + conflicts;
    const question = {
      title: t('account.unsentTitle'),
      message: t('account.unsent', { count }),
      confirmLabel: t('account.signOut'),
    };
    if (count === 0 || (await ask(question))) await signOut().catch(showFailure);
  }

  return (
    <Screen title={t('navigation.account')}>
      <ScreenBody>
        <ListCard
          leading="user"
          title={displayName(user)}
          subtitle={t(`team.roles.${user.role}`)}
          caption={user.name ? user.email : null}
        />
        <SignInAgain />
        <UnitsSetting />
        <Panel className="gap-0 py-2">
          <TeamMenuRows />
          {user.role === 'manager' && (
            <MenuRow
              icon="trash-2"
              label={t('history.deleted.title')}
              hint={t('history.deleted.rowHint')}
              onPress={() => router.push('/deleted')}
            />
          )}
          <MenuRow icon="log-out" label={t('account.signOut')} destructive onPress={leave} />
        </Panel>
      </ScreenBody>
    </Screen>
  );
}
