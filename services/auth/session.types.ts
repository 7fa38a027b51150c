import type { LoginReply } from '@/domain/protocol/wire';
import type { User } from '@/domain/rows';
import type { Workspace } from '@/services/workspace/workspace.service';

export type SignInState =
  | { status: 'restoring' }
  | { status: 'signedOut' }
  /** With `needsSignIn`, the server has refused the token: reading and editing go on, and sync waits. */
  | { status: 'open'; user: User; needsSignIn: boolean; workspace: Workspace }
  | { status: 'failed'; reason: 'secondTab' | 'storage'; message: string };

export interface SavedSession extends LoginReply {
  baseUrl: string;
}

export interface SessionVault {
  /** Whether it can still be there after the app and its data were removed. */
  outlivesApp?: boolean;
  read(): Promise<string | null>;
  write(value: string): Promise<void>;
  clear(): Promise<void>;
}
