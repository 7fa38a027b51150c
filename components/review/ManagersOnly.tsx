import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Placeholder, Screen } from '@/components/ui';
import { useCurrentUser } from '@/hooks/session/use-workspace';

export function ManagersOnly({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  if (useCurrentUser().role === 'manager') return <>{children}</>;
  return (
    <Screen title={t('navigation.review')}>
      <Placeholder icon="lock" title={t('review.managersOnly')} message={t('review.managersOnlyHint')} />
    </Screen>
  );
}
