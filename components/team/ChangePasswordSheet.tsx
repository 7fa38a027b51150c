import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { SignInAgain } from '@/components/auth/SignInAgain';
import { FormSheet, FormText } from '@/components/ui';
import { passwordChangeRequest } from '@/domain/accounts/requests';
import { isRefusal, useAccountCalls } from '@/hooks/team/use-account-calls';
import { useCheckedForm } from '@/hooks/ui/use-checked-form';
import { showToast } from '@/hooks/ui/use-shown-toast';

const passwordFields = passwordChangeRequest.extend({ again: z.string() });

const HIDDEN = { secureTextEntry: true, autoCapitalize: 'none', autoCorrect: false } as const;

export function ChangePasswordSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { changeOwnPassword } = useAccountCalls();
  const form = useCheckedForm(passwordFields, { currentPassword: '', newPassword: '', again: '' });

  async function submit({ again, ...request }: z.output<typeof passwordFields>): Promise<void> {
    if (again !== request.newPassword) {
      return form.setError('again', { message: t('team.ownPassword.mismatch') }, { shouldFocus: true });
    }
    try {
      await changeOwnPassword(request);
    } catch (error) {
      if (!isRefusal(error, 'wrong_password')) throw error;
      return form.setError('currentPassword', { message: error.message }, { shouldFocus: true });
    }
    showToast({ text: t('team.ownPassword.done') });
    onClose();
  }

  return (
    <FormSheet title={t('team.ownPassword.title')} form={form} onSubmit={submit} onClose={onClose}>
      <FormText
        control={form.control}
        name="currentPassword"
        label={t('team.ownPassword.current')}
        autoComplete="current-password"
        {...HIDDEN}
      />
      <FormText
        control={form.control}
        name="newPassword"
        label={t('team.ownPassword.next')}
        hint={t('team.ownPassword.nextHint')}
        autoComplete="new-password"
        {...HIDDEN}
      />
      <FormText
        control={form.control}
        name="again"
        label={t('team.ownPassword.again')}
        autoComplete="new-password"
        {...HIDDEN}
      />
      <SignInAgain onLeave={onClose} />
    </FormSheet>
  );
}
