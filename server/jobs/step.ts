import type { Change } from '@/domain/protocol/wire';
import type { Actor } from '@/domain/rows';
import type { LockedWorkspace } from '@/server/storage/locked-clock';
import { applyPushes } from '@/server/sync/push';

/** What a job made of one planogram or store. */
export type Outcome = 'changed' | 'unchanged' | { name: string; message: string };

/** Applies `changes` by the push rule, all or none. `name` says in a failure what they were about. */
export async function applyAsOne(
  locked: LockedWorkspace,
  actor: Actor,
  name: string,
  changes: Change[],
): Promise<Outcome> {
  if (changes.length === 0) return 'unchanged';
  const group = changes.map((change) => ({ ...change, groupId: 'job' }));
  const { replies } = await applyPushes(locked, [{ actor, changes: group, brief: true }]);
  const cause = replies[0]?.results.find(({ reason }) => reason && reason !== 'group');
  return cause ? { name, message: cause.message ?? '' } : 'changed';
}
