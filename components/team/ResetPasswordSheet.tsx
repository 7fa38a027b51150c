import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SignInAgain } from '@/components/auth/SignInAgain';
import { FormSheet, FormText } from '@/components/ui';
import { newUserRequest } from '@/domain/accounts/requests';
import type { User } from '@/domain/rows';
import { useAccountCalls } from '@/hooks/team/use-account-calls';
import { useCheckedForm } from '@/hooks/ui/use-checked-form';
import { showToast } from '@/hooks/ui/use-shown-toast';

import { OTHERS_PASSWORD } from './password-input';

const resetFields = newUserRequest.pick({ password: true });

export function ResetPasswordSheet({ user, onClose }: { user: User; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { changeUser } = useAccountCalls();
  const form = useCheckedForm(resetFields, { password: '' });
  const { id, email } = user;

  async function submit(request: { password: string }): Promise<void> {
    await changeUser(id, request);
    showToast({ text: t('team.reset.done', { email }) });
    onClose();
  }

  return (
    <FormSheet
      title={t('team.reset.action')}
      subtitle={t('team.reset.effect', { email })}
      form={form}
      onSubmit={submit}
      onClose={onClose}
    >
      <FormText
        control={form.control}
        name="password"
        label={t('team.reset.field')}
        hint={t('team.passwordHint')}
        {...OTHERS_PASSWORD}
      />
      <SignInAgain onLeave={onClose} />
    </FormSheet>
  );
}
