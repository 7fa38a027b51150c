import { useEffect, useRef, useState } from 'react';

import { isFinished, type Job, type JobTask } from '@/domain/history/jobs';
import { useWorkspace } from '@/hooks/session/use-workspace';
import { useSyncState } from '@/hooks/sync/use-sync-state';
import { showToast } from '@/hooks/ui/use-shown-toast';
import { fetchJob, fetchUnfinishedJobs, startJob } from '@/services/history/jobs.service';
import { CallError } from '@/services/http/call-error';

import { troubleText } from './use-server-pages';

const ASK_EVERY_MS = 400;

interface FollowedJob {
  job: Job | null;
  isBusy: boolean;
  start: (task: JobTask) => void;
}

/** Starts and follows the server's job that replaces the product `oldId`, or with null restores, also one begun earlier. */
export function useJob(oldId: string | null): FollowedJob {
  const { http, engine, database } = useWorkspace();
  const online = useSyncState((state) => state.online);
  const [job, setJob] = useState<Job | null>(null);
  const [isStarting, setIsStarting] = useState(false);
  const isSending = useRef(false);

  useEffect(() => {
    if (!online) return;
    fetchUnfinishedJobs(http).then(
      (jobs) => setJob((known) => known ?? jobs.find((one) => one.oldId === oldId) ?? null),
      // The screen's own list tells of a server that cannot be asked.
      () => undefined,
    );
  }, [http, oldId, online]);

  useEffect(() => {
    if (!job || !online) return;
    if (isFinished(job)) return void engine.sync();
    // A server that was restored from a backup may have lost the job. After any other failure it is asked again.
    const keep = (error: unknown): Job | null =>
      error instanceof CallError && error.kind === 'refused' ? null : { ...job };
    const timer = setTimeout(() => void fetchJob(http, job.id).catch(keep).then(setJob), ASK_EVERY_MS);
    return () => clearTimeout(timer);
  }, [http, engine, job, online]);

  async function start(task: JobTask): Promise<void> {
    if (isSending.current) return;
    isSending.current = true;
    setIsStarting(true);
    await startJob(http, database.newId(), task).then(setJob, (error: Error) =>
      showToast({ kind: 'error', text: troubleText(error) }),
    );
    isSending.current = false;
    setIsStarting(false);
  }

  return { job, isBusy: isStarting || (!!job && !isFinished(job)), start: (task) => void start(task) };
}
