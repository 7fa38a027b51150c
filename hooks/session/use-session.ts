import { useEffect } from 'react';
import { useStore } from 'zustand';

import type { Credentials } from '@/domain/protocol/wire';
import { appSession } from '@/services/auth/app-session.service';
import type { SignInState } from '@/services/auth/session.types';

export { CallError } from '@/services/http/call-error';

interface SessionActions {
  /** Also answers `needsSignIn`. Rejects with a `CallError`: `offline`, `unauthorized` for a wrong password, `busy`… */
  signIn: (credentials: Credentials) => Promise<void>;
  /** Keeps unsent work for the user's next sign-in. */
  signOut: () => Promise<void>;
  /** Tries again after `failed`. */
  retry: () => Promise<void>;
  /** Goes from `failed` to the sign-in, and keeps all that is stored. */
  skipSavedSession: () => void;
}

export type Session = SignInState & SessionActions;

const ACTIONS: SessionActions = {
  signIn: (credentials) => appSession.signIn(credentials),
  signOut: () => appSession.signOut(),
  retry: () => appSession.restore(),
  skipSavedSession: () => appSession.skipSavedSession(),
};

let hasStarted = false;

function start(): void {
  if (!hasStarted) void appSession.restore();
  hasStarted = true;
}

/** The first use opens the saved session. */
export function useSession(): Session {
  useEffect(start, []);
  return { ...useStore(appSession.state), ...ACTIONS };
}
