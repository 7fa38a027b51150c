import '@/global.css';
import '@/locales';

import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { AppFrame } from '@/components/navigation/AppFrame';

export default function RootLayout(): ReactElement {
  return (
    <AppFrame>
      <Stack screenOptions={{ headerShown: false }} />
    </AppFrame>
  );
}
