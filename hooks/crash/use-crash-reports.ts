import { useEffect } from 'react';
import { useStore } from 'zustand';

import { appSession } from '@/services/auth/app-session.service';
import { reportError, setReportedUser, startCrashReports } from '@/services/crash/crash-reports.adapter';

// At import, so that a crash in the first render is reported too.
startCrashReports();

/** Keeps the signed-in user's id on the reports. */
export function useCrashReports(): void {
  const userId = useStore(appSession.state, (state) => (state.status === 'open' ? state.user.id : null));
  useEffect(() => setReportedUser(userId), [userId]);
}

export function useReportedError(error: unknown): void {
  useEffect(() => reportError(error), [error]);
}
