import type { LoginReply } from '@/domain/protocol/wire';
import type { User } from '@/domain/rows';
import type { LocalStore } from '@/services/database/local-store.service';
import type { HttpClient } from '@/services/http/http-client.service';
import type { MediaService } from '@/services/media/media.service';
import type { ProductImages } from '@/services/media/product-images.service';
import type { SyncEngine } from '@/services/sync/sync-engine.service';

/** All that a signed-in user works with. */
export interface Workspace {
  /** Names this server and user on the device: the database, and any folder of files. Safe in a path. */
  storageName: string;
  store: LocalStore;
  engine: SyncEngine;
  http: HttpClient;
  media: MediaService;
  images: ProductImages;
  /** Runs `cleanUp` at sign-out, before the database closes. */
  onClose(cleanUp: () => void): void;
}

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
  read(): Promise<string | null>;
  write(value: string): Promise<void>;
  clear(): Promise<void>;
}
