import { Redirect } from 'expo-router';
import { Fragment, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Loading, Placeholder } from '@/components/ui';
import { useSession } from '@/hooks/session/use-session';

/** Shows its children only while a session is open. */
export function SessionGate({ children }: { children?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const session = useSession();
  if (session.status === 'restoring') return <Loading />;
  if (session.status === 'signedOut') return <Redirect href="/sign-in" />;
  if (session.status === 'open') return <Fragment key={session.user.id}>{children}</Fragment>;
  const isSecondTab = session.reason === 'secondTab';
  const message = isSecondTab ? t('account.secondTabHint') : session.message;
  return (
    <Placeholder icon="alert-triangle" tone="caution" title={t(`account.${session.reason}`)} message={message}>
      <Button label={t('common.tryAgain')} onPress={session.retry} />
      {!isSecondTab && <Button kind="tinted" label={t('account.signInAgain')} onPress={session.skipSavedSession} />}
    </Placeholder>
  );
}
