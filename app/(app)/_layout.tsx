import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { InterruptedPick } from '@/components/attachments/InterruptedPick';
import { SessionGate } from '@/components/auth/SessionGate';
import { UnitsFollower } from '@/components/settings/UnitsFollower';
import { WaitingStrip } from '@/components/sync/WaitingStrip';

export default function SignedInLayout(): ReactElement {
  return (
    <SessionGate>
      <UnitsFollower />
      <InterruptedPick />
      {/* From iOS 26 a swipe anywhere goes back unless told not to, and so would a drag to the right in the editor. */}
      <Stack screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }} />
      <WaitingStrip />
    </SessionGate>
  );
}
