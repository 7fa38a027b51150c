import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Placeholder } from '@/components/ui';
import { useSession } from '@/hooks/session/use-session';
import { useMissingStorage } from '@/hooks/ui/use-missing-storage';

import { SessionGate } from './SessionGate';

/**
 * Holds the routes back until the saved session has been read. With only its outer navigator mounted, the router would
 * replace the browser's address with that of its first screen. A browser that cannot store gets no further.
 */
export function StartGate({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const missing = useMissingStorage();
  const { status } = useSession();
  const [hasStarted, setHasStarted] = useState(false);
  if (!hasStarted && (status === 'open' || status === 'signedOut')) setHasStarted(true);
  if (missing.length > 0) {
    const lacks = missing.map((need) => t(`common.noStorage.needs.${need}`)).join(', ');
    const message = t(missing.includes('secureAddress') ? 'common.noStorage.useHttps' : 'common.noStorage.useAnother', {
      lacks,
    });
    return <Placeholder icon="alert-triangle" tone="caution" title={t('common.noStorage.title')} message={message} />;
  }
  return hasStarted ? children : <SessionGate />;
}
