import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Notice } from '@/components/ui';
import { useSession } from '@/hooks/session/use-session';

/** Shows only once the server has ended the session. */
export function SignInAgain({ onLeave }: { onLeave?: () => void }): ReactElement | null {
  const { t } = useTranslation();
  const session = useSession();
  if (session.status !== 'open' || !session.needsSignIn) return null;

  function signIn(): void {
    onLeave?.();
    router.push('/sign-in');
  }

  return (
    <Notice tone="caution" icon="lock" text={t('account.renew')}>
      <Button label={t('account.signInAgain')} onPress={signIn} />
    </Notice>
  );
}
