import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SignInAgain } from '@/components/auth/SignInAgain';
import { FormSheet, FormText } from '@/components/ui';
import { newUserRequest, type NewUserRequest } from '@/domain/accounts/requests';
import { displayName, type Store } from '@/domain/rows';
import { isRefusal, useAccountCalls } from '@/hooks/team/use-account-calls';
import { useCheckedForm } from '@/hooks/ui/use-checked-form';
import { showToast } from '@/hooks/ui/use-shown-toast';

import { AccessFields } from './AccessFields';
import { OTHERS_PASSWORD } from './password-input';

const BLANK = { name: '', email: '', password: '', role: 'field', singleStoreId: null, storeIds: null } as const;

export function AddUserSheet({ stores, onClose }: { stores: Store[]; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { addUser } = useAccountCalls();
  const form = useCheckedForm<NewUserRequest>(newUserRequest, BLANK);

  async function submit(request: NewUserRequest): Promise<void> {
    try {
      await addUser({ ...request, storeIds: request.role === 'manager' ? null : request.storeIds });
    } catch (error) {
      if (!isRefusal(error, 'email_taken')) throw error;
      return form.setError('email', { message: error.message }, { shouldFocus: true });
    }
    showToast({ text: t('team.added', { user: displayName(request) }) });
    onClose();
  }

  return (
    <FormSheet title={t('team.add')} form={form} onSubmit={submit} onClose={onClose}>
      <FormText control={form.control} name="name" label={t('team.name')} autoCapitalize="words" />
      <FormText
        control={form.control}
        name="email"
        label={t('team.email')}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormText
        control={form.control}
        name="password"
        label={t('team.firstPassword')}
        hint={t('team.passwordHint')}
        {...OTHERS_PASSWORD}
      />
      <AccessFields control={form.control} stores={stores} />
      <SignInAgain onLeave={onClose} />
    </FormSheet>
  );
}
