import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { appSession } from '@/services/auth/app-session.service';
import { watchSurroundings } from '@/services/media/uploads/surroundings.adapter';

import { catchUp } from './catch-up.service';

const TASK = 'sync';
/** The least that either system allows. They choose the time, and may never run it. */
const INTERVAL_MINUTES = 15;

// The app's own session, so that a running app and the task share one engine and one database.
defineTask(TASK, async () => {
  if (appSession.state.getState().status === 'restoring') await appSession.restore();
  const session = appSession.state.getState();
  if (session.status !== 'open') return BackgroundTaskResult.Failed;
  // With no screen, nothing else tells the uploads that a failure here should use no retry.
  const stopWatching = watchSurroundings(session.workspace.media);
  const hasCaughtUp = await catchUp(session.workspace).finally(stopWatching);
  return hasCaughtUp ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed;
});

/** Asks the system to sync now and then while the app is not in use, or to stop. */
export function setBackgroundSync(isWanted: boolean): Promise<void> {
  return isWanted ? registerTaskAsync(TASK, { minimumInterval: INTERVAL_MINUTES }) : unregisterTaskAsync(TASK);
}
