import { giveVerdict, type Answer, type Judged } from '@/domain/review';
import type { Verdict } from '@/domain/rows';
import { useLocalQuery } from '@/hooks/data/use-local-query';
import { useWorkspace } from '@/hooks/session/use-workspace';
import { selectVerdictsOn } from '@/services/review/held-review.queries';

const NONE = new Map<string, Verdict[]>();

export function useVerdictsOn(visitIds: string[]): ReadonlyMap<string, Verdict[]> {
  return useLocalQuery(selectVerdictsOn, [visitIds], ['verdicts']).data ?? NONE;
}

/** Queues one answer to any number of visits. It needs neither their stores on the device nor a connection. */
export function useGiveVerdict(): (visits: Judged[], answer: Answer) => Promise<void> {
  const { database } = useWorkspace();
  return (visits, answer) => database.commit(...visits.map((visit) => giveVerdict(visit, answer, database.newId)));
}
