import type { NewId } from '@/domain/editing/change-set';
import type { LoginReply } from '@/domain/protocol/wire';
import { LocalDatabase } from '@/services/database/local-database.service';
import { HttpClient } from '@/services/http/http-client.service';
import { createSyncApi } from '@/services/http/sync-api.service';
import { createMediaApi } from '@/services/media/media-api.service';
import { MediaService } from '@/services/media/media.service';
import type { MediaFolder } from '@/services/media/media.types';
import { ProductImages } from '@/services/media/product-images/product-images.service';
import { SyncEngine } from '@/services/sync/sync-engine.service';
import { SyncScheduler } from '@/services/sync/sync-scheduler.service';

import { withStorageName, type StoragePorts } from './storage-name.service';

/** What the workspace needs of the device that it runs on. */
export interface DevicePorts extends StoragePorts {
  openMediaFolder(name: string): Promise<MediaFolder>;
  newId: NewId;
  watchWakeSignals(wake: () => void): () => void;
}

/** All that a signed-in user works with. */
export interface Workspace {
  /** Names this server and user on the device: the database, and any folder of files. Safe in a path. */
  storageName: string;
  database: LocalDatabase;
  engine: SyncEngine;
  http: HttpClient;
  media: MediaService;
  images: ProductImages;
  /** Runs `cleanUp` at sign-out, before the database closes. */
  onClose(cleanUp: () => void): void;
}

export interface RunningWorkspace extends Workspace {
  close(): Promise<void>;
}

type SignedIn = LoginReply & { baseUrl: string };

/** Opens the user's own database and starts to sync it. It needs no connection. */
export function openWorkspace(
  ports: DevicePorts,
  signedIn: SignedIn,
  onUnauthorized: () => void,
): Promise<RunningWorkspace> {
  return withStorageName(ports, signedIn, (storageName) => assemble(ports, storageName, signedIn, onUnauthorized));
}

async function assemble(
  ports: DevicePorts,
  storageName: string,
  { baseUrl, token, user }: SignedIn,
  onUnauthorized: () => void,
): Promise<RunningWorkspace> {
  const folder = await ports.openMediaFolder(storageName);
  const driver = await ports.openDatabase(storageName);
  const database = await LocalDatabase.open({ driver, userId: user.id, email: user.email, newId: ports.newId });
  const http = new HttpClient({ baseUrl, token, onUnauthorized });
  const api = createSyncApi(http);
  const engine = new SyncEngine({ database, api });
  const media = await MediaService.open({ database, engine, folder, api: createMediaApi(http, folder) }).catch(
    async (error: unknown) => {
      await database.close();
      throw error;
    },
  );
  const images = new ProductImages({ database, engine, files: media.files });
  const scheduler = new SyncScheduler(engine, database, api);
  const cleanUps = [
    () => scheduler.stop(),
    () => images.close(),
    () => media.close(),
    ports.watchWakeSignals(() => scheduler.wake()),
  ];
  scheduler.start();
  return {
    storageName,
    database,
    engine,
    http,
    media,
    images,
    onClose: (cleanUp) => cleanUps.push(cleanUp),
    close() {
      cleanUps.splice(0).forEach((cleanUp) => cleanUp());
      // A push still in flight is not awaited. Its changes stay queued, and their receipts answer the repeat.
      return database.close();
    },
  };
}
