import { useEffect, useState } from 'react';

import { appSession } from '@/services/auth/app-session.service';

import { useHasNetwork } from './use-has-network';

const ASK_AGAIN_MS = 5000;

/** True until the system or a call to the server says otherwise. */
export function useServerInReach(): boolean {
  const hasNetwork = useHasNetwork();
  const [answers, setAnswers] = useState(true);

  useEffect(() => {
    let isCurrent = true;
    let timer: ReturnType<typeof setTimeout> | undefined;
    async function ask(): Promise<void> {
      // An app that was built without an address says so at sign-in.
      const isInReach = await appSession.isServerInReach().catch(() => true);
      if (!isCurrent) return;
      setAnswers(isInReach);
      if (!isInReach) timer = setTimeout(() => void ask(), ASK_AGAIN_MS);
    }
    if (hasNetwork) void ask();
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [hasNetwork]);

  return hasNetwork && answers;
}
