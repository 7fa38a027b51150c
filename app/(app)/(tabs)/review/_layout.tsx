import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { ManagersOnly } from '@/components/review/ManagersOnly';

export default function ReviewLayout(): ReactElement {
  return (
    <Stack
      screenLayout={({ children }) => <ManagersOnly>{children}</ManagersOnly>}
      screenOptions={{ headerShown: false }}
    />
  );
}
