import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SignInAgain } from '@/components/auth/SignInAgain';
import { FormSheet, FormText, MenuRow } from '@/components/ui';
import { profileFields, type Profile } from '@/domain/accounts/requests';
import { displayName, type Store, type User } from '@/domain/rows';
import { useCurrentUser } from '@/hooks/session/use-workspace';
import { useAccountCalls } from '@/hooks/team/use-account-calls';
import { useCheckedForm } from '@/hooks/ui/use-checked-form';
import { ask } from '@/hooks/ui/use-question';
import { showToast } from '@/hooks/ui/use-shown-toast';

import { AccessFields } from './AccessFields';
import { ResetPasswordSheet } from './ResetPasswordSheet';

interface UserSheetProps {
  user: User;
  stores: Store[];
  onClose: () => void;
}

export function UserSheet({ user, stores, onClose }: UserSheetProps): ReactElement {
  const { id, email, role, singleStoreId, storeIds, disabled } = user;
  const { t } = useTranslation();
  const { changeUser } = useAccountCalls();
  const isSelf = useCurrentUser().id === id;
  const form = useCheckedForm(profileFields, { name: user.name ?? '', role, singleStoreId, storeIds });
  const pinned = stores.find((store) => store.id === singleStoreId);
  const [isResetting, setIsResetting] = useState(false);

  async function save(values: Profile, touched: Partial<Profile>): Promise<void> {
    // The form's own account of what was touched misses a list that was emptied.
    const isSameLimit = values.storeIds?.join() === form.formState.defaultValues?.storeIds?.join();
    await changeUser(id, {
      ...touched,
      storeIds: isSameLimit || values.role === 'manager' ? undefined : values.storeIds,
    });
    showToast({ text: t('team.saved', { user: displayName({ ...values, email }) }) });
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

  async function pinAgain({ id: storeId, name }: Store): Promise<void> {
    await changeUser(id, { singleStoreId: storeId });
    showToast({ text: t('team.pinAgain.done', { email, name }) });
  }

  const showFailure = ({ message }: Error): void => form.setError('root', { message });
  const actions = (
    <View>
      {pinned && (
        <MenuRow
          icon="map-pin"
          label={t('team.pinAgain.action', { name: pinned.name })}
          hint={t('team.pinAgain.hint')}
          onPress={() => void pinAgain(pinned).catch(showFailure)}
        />
      )}
      {/* A reset would sign the manager out here; Change password does not. */}
      {!isSelf && <MenuRow icon="key" label={t('team.reset.action')} onPress={() => setIsResetting(true)} />}
      <MenuRow
        icon={disabled ? 'user-check' : 'user-x'}
        label={t(disabled ? 'team.enable.action' : 'team.disable.action')}
        destructive={!disabled}
        onPress={() => void switchAccount().catch(showFailure)}
      />
    </View>
  );

  return (
    <>
      <FormSheet title={email} form={form} onSubmit={save} onClose={onClose} footer={actions}>
        <FormText control={form.control} name="name" label={t('team.name')} autoCapitalize="words" />
        <AccessFields control={form.control} stores={stores} />
        <SignInAgain onLeave={onClose} />
      </FormSheet>
      {isResetting && <ResetPasswordSheet user={user} onClose={() => setIsResetting(false)} />}
    </>
  );
}
