import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FormSheet, MenuRow } from '@/components/ui';
import { userFields, type Store, type User } from '@/domain/rows';
import { useCurrentUser } from '@/hooks/session/use-workspace';
import { useAccountCalls } from '@/hooks/team/use-account-calls';
import { useCheckedForm } from '@/hooks/ui/use-checked-form';
import { ask } from '@/hooks/ui/use-question';
import { showToast } from '@/hooks/ui/use-shown-toast';

import { AccessFields } from './AccessFields';
import { ResetPasswordSheet } from './ResetPasswordSheet';

const accessFields = userFields.pick({ role: true, singleStoreId: true });

interface UserSheetProps {
  user: User;
  stores: Store[];
  onClose: () => void;
}

export function UserSheet({ user, stores, onClose }: UserSheetProps): ReactElement {
  const { id, email, role, singleStoreId, disabled } = user;
  const { t } = useTranslation();
  const { changeUser } = useAccountCalls();
  const isSelf = useCurrentUser().id === id;
  const form = useCheckedForm(accessFields, { role, singleStoreId });
  const [isResetting, setIsResetting] = useState(false);

  async function save(_: unknown, touched: Partial<User>): Promise<void> {
    await changeUser(id, touched);
    showToast({ text: t('team.saved', { email }) });
    onClose();
  }

  async function switchAccount(): Promise<void> {
    const question = {
      title: t('team.disable.title', { email }),
      message: t('team.disable.message'),
      confirmLabel: t('team.disable.confirm'),
      destructive: true,
    };
    if (!disabled && !(await ask(question))) return;
    form.clearErrors('root');
    await changeUser(id, { disabled: !disabled });
    showToast({ text: t(disabled ? 'team.enable.done' : 'team.disable.done', { email }) });
  }

  const actions = (
    <View>
      {/* A reset would sign the manager out here; Change password does not. */}
      {!isSelf && <MenuRow icon="key" label={t('team.reset.action')} onPress={() => setIsResetting(true)} />}
      <MenuRow
        icon={disabled ? 'user-check' : 'user-x'}
        label={t(disabled ? 'team.enable.action' : 'team.disable.action')}
        destructive={!disabled}
        onPress={() => void switchAccount().catch(({ message }: Error) => form.setError('root', { message }))}
      />
    </View>
  );

  return (
    <>
      <FormSheet title={email} form={form} onSubmit={save} onClose={onClose} footer={actions}>
        <AccessFields control={form.control} stores={stores} />
      </FormSheet>
      {isResetting && <ResetPasswordSheet user={user} onClose={() => setIsResetting(false)} />}
    </>
  );
}
