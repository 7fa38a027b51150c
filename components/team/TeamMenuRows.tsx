import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuRow } from '@/components/ui';
import { useCurrentUser } from '@/hooks/session/use-workspace';

import { ChangePasswordSheet } from './ChangePasswordSheet';

/** The Account screen's rows for the team and for one's own password. */
export function TeamMenuRows(): ReactElement {
  const { t } = useTranslation();
  const isManager = useCurrentUser().role === 'manager';
  const [isChanging, setIsChanging] = useState(false);
  return (
    <>
      {isManager && (
        <MenuRow icon="users" label={t('team.title')} hint={t('team.rowHint')} onPress={() => router.push('/team')} />
      )}
      <MenuRow
        icon="key"
        label={t('team.ownPassword.title')}
        hint={t('team.ownPassword.rowHint')}
        onPress={() => setIsChanging(true)}
      />
      {isChanging && <ChangePasswordSheet onClose={() => setIsChanging(false)} />}
    </>
  );
}
