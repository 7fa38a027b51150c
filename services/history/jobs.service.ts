import type { Job, JobTask } from '@/domain/history/jobs';
import type { HttpClient } from '@/services/http/http-client.service';

import { getListing } from './history.service';

export function startJob(http: HttpClient, id: string, task: JobTask): Promise<Job> {
  return http.request({ method: 'POST', path: '/history/jobs', body: { id, task }, expects: (job) => job.id === id });
}

export function fetchJob(http: HttpClient, id: string): Promise<Job> {
  return getListing(http, `/history/jobs/${id}`, 'failures');
}

export async function fetchUnfinishedJobs(http: HttpClient): Promise<Job[]> {
  return (await getListing<{ jobs: Job[] }>(http, '/history/jobs', 'jobs')).jobs;
}
