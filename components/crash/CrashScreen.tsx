import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Placeholder } from '@/components/ui';
import { useReportedError } from '@/hooks/crash/use-crash-reports';

/** Replaces the screens when one throws. The session, its writes and its sync live outside React and go on. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  useReportedError(error);
  return (
    <View role="main" className="flex-1 bg-page">
      <Placeholder icon="alert-triangle" tone="alert" title={t('crash.title')} message={t('crash.message')}>
        <Button label={t('common.tryAgain')} onPress={retry} />
      </Placeholder>
    </View>
  );
}
