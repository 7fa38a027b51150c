import { useState, type ReactNode } from 'react';

import { useSession } from '@/hooks/session/use-session';

import { SessionGate } from './SessionGate';

/**
 * Holds the routes back until the saved session has been read. With only its outer navigator mounted, the router would
 * replace the browser's address with that of its first screen.
 */
export function StartGate({ children }: { children: ReactNode }): ReactNode {
  const { status } = useSession();
  const [hasStarted, setHasStarted] = useState(false);
  if (!hasStarted && (status === 'open' || status === 'signedOut')) setHasStarted(true);
  return hasStarted ? children : <SessionGate />;
}
