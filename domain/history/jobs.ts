import { z } from 'zod';

import { id } from '@/domain/rows/values';

import { stamp } from './requests';

export const MAX_JOB_TARGETS = 100_000;

const jobTask = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('restore'), table: z.enum(['stores', 'planograms']), rowId: id }),
  z.object({ kind: z.literal('restoreAll'), userId: id.nullable(), from: stamp, to: stamp }),
  z.object({ kind: z.literal('replace'), oldId: id, newId: id, planogramIds: z.array(id).min(1).max(MAX_JOB_TARGETS) }),
]);

/** The caller makes up the id, so that a repeat starts nothing twice. */
export const jobRequest = z.object({ id, task: jobTask });

export type JobTask = z.output<typeof jobTask>;

export interface JobProgress {
  total: number;
  /** How many planograms or stores it has been through. */
  done: number;
  changed: number;
  failed: number;
  /** The first of those that failed. */
  failures: { name: string; message: string }[];
}

/** Work on many planograms, which the server carries on by itself until `done` reaches `total`. */
export interface Job extends JobProgress {
  id: string;
  /** The product that it replaces, or null if it restores. */
  oldId: string | null;
}

export function isFinished({ done, total }: JobProgress): boolean {
  return done >= total;
}
