import { useCallback } from 'react';

import type { DeletedItem, MassDeletion } from '@/domain/history/deletions';
import { useLocalQuery } from '@/hooks/data/use-local-query';
import { useWorkspace } from '@/hooks/session/use-workspace';
import { selectHeldDeletions } from '@/services/history/held.queries';
import { fetchDeleted } from '@/services/history/history.service';

import { useServerPages, type ServerPages } from './use-server-pages';

interface Deleted extends Omit<ServerPages<never>, 'pages'> {
  /** The server's list, or while that is out of reach, what the device has seen. */
  items: DeletedItem[] | undefined;
  massDeletions: MassDeletion[];
}

export function useDeleted(): Deleted {
  const { http } = useWorkspace();
  const { pages, ...server } = useServerPages(useCallback((before?: string) => fetchDeleted(http, before), [http]));
  const held = useLocalQuery(selectHeldDeletions, [], ['planograms', 'stores'], !server.trouble);
  return {
    ...server,
    items: server.trouble ? held.data : pages?.flatMap((page) => page.items),
    massDeletions: pages?.[0]?.massDeletions ?? [],
  };
}
