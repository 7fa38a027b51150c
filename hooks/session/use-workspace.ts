import { useState } from 'react';
import { useStore } from 'zustand';

import type { User } from '@/domain/rows';
import { appSession } from '@/services/auth/app-session.service';
import type { SignInState } from '@/services/auth/session.types';
import type { Workspace } from '@/services/workspace/workspace.service';

type OpenSession = Extract<SignInState, { status: 'open' }>;

/** A screen that is leaving after sign-out may render once more, and then gets what it had when it mounted. */
function useOpenSession<Part>(pick: (session: OpenSession) => Part): Part {
  const current = useStore(appSession.state, (state) => (state.status === 'open' ? pick(state) : null));
  const [first] = useState(current);
  const part = current ?? first;
  if (part === null) throw new Error('This screen needs an open session.');
  return part;
}

/** For feature hooks, below the sign-in gate. */
export function useWorkspace(): Workspace {
  return useOpenSession(({ workspace }) => workspace);
}

/** The signed-in user. A manager's change of their role or store arrives by sync. */
export function useCurrentUser(): User {
  return useOpenSession(({ user }) => user);
}
