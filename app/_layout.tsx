import '@/global.css';
import '@/locales';

import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { StartGate } from '@/components/auth/StartGate';
import { AppFrame } from '@/components/navigation/AppFrame';
import { colours } from '@/constants/theme';
import { useBackgroundWork } from '@/hooks/background/use-background-work';
import { useCrashReports } from '@/hooks/crash/use-crash-reports';
import { useOfflineStart } from '@/hooks/session/use-offline-start';

export { CrashScreen as ErrorBoundary } from '@/components/crash/CrashScreen';

export default function AppRoot(): ReactElement {
  useCrashReports();
  useOfflineStart();
  useBackgroundWork();
  return (
    <AppFrame>
      <StartGate>
        <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colours.page } }} />
      </StartGate>
    </AppFrame>
  );
}
