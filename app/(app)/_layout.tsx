import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { InterruptedPick } from '@/components/attachments/InterruptedPick';
import { SessionGate } from '@/components/auth/SessionGate';
import { WaitingStrip } from '@/components/sync/WaitingStrip';

export default function SignedInLayout(): ReactElement {
  return (
    <SessionGate>
      <InterruptedPick />
      <WaitingStrip />
      <Stack screenOptions={{ headerShown: false }} />
    </SessionGate>
  );
}
