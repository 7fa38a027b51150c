import { useEffect } from 'react';
import { useStore } from 'zustand';

import { appSession } from '@/services/auth/app-session.service';
import { setBackgroundSync } from '@/services/background/background-task.adapter';
import { sendOnLeaving } from '@/services/background/send-on-leaving.adapter';
import { stayAwakeForTransfers } from '@/services/background/stay-awake.adapter';
import { reportError } from '@/services/crash/crash-reports.adapter';

/** Keeps the signed-in user's work moving when they lock the phone or turn to something else. */
export function useBackgroundWork(): void {
  const status = useStore(appSession.state, (state) => state.status);
  const workspace = useStore(appSession.state, (state) => (state.status === 'open' ? state.workspace : null));

  useEffect(() => (workspace ? sendOnLeaving(workspace) : undefined), [workspace]);
  useEffect(() => (workspace ? stayAwakeForTransfers(workspace) : undefined), [workspace]);
  useEffect(() => {
    if (status === 'open' || status === 'signedOut') setBackgroundSync(status === 'open').catch(reportError);
  }, [status]);
}
