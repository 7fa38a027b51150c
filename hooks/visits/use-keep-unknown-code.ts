import { useWorkspace } from '@/hooks/session/use-workspace';
import { addFinding } from '@/services/visits/findings.service';
import type { Site } from '@/services/visits/visits.queries';

/** Adds a code to the user's open visit there, and starts a check if they have none. */
export function useKeepUnknownCode(): (code: string, site: Site) => Promise<void> {
  const { database } = useWorkspace();
  return (code, site) => addFinding(database, site, { kind: 'unknownCode', text: code });
}
