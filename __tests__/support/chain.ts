import type { Accepted, EditResult } from '@/domain/editing';
import { planOf, type Plan } from '@/domain/layout';
import type { SyncApi } from '@/domain/protocol/wire';
import type { PlanogramRows, Role } from '@/domain/rows';
import { copyDatabase } from '@/server/backup/copy-database';
import { RequestRefusal } from '@/server/request-refusal';
import { closeStorage, openStorage } from '@/server/storage/storage';
import { applyMine } from '@/services/conflicts/resolve-conflict.service';
import { errorForReply } from '@/services/http/call-error';

import { openDevice, type DeviceOptions } from './device';
import { copy } from './memory-sync-api';
import { aStore } from './rows';
import { openDirectServer } from './server';

export function asCallError(error: unknown): never {
  if (!(error instanceof RequestRefusal)) throw error;
  throw errorForReply(error.status, error.reply);
}

/** The real server without HTTP, and real devices that reach it only when told to sync. */
export async function openChain() {
  const clock = { aheadMs: 0 };
  const server = await openDirectServer(() => Date.now() + clock.aheadMs);
  const backup = await openStorage();

  function apiFor(userId: string) {
    const user = () => server.row('users', userId);
    const api = {
      /** Every row that was downloaded. */
      received: [] as { deleted: boolean }[],
      async download<Reply extends { tables: object }>(answer: Promise<Reply>) {
        const reply = await answer.catch(asCallError);
        api.received.push(...Object.values(reply.tables).flat());
        return reply;
      },
      pull: async (request) => api.download(server.pull(request, await user())),
      snapshot: async (request) => api.download(server.snapshot(request, await user())),
      push: async (request) => copy(await server.push(await user(), copy(request)).catch(asCallError)),
    };
    return api as typeof api & SyncApi;
  }

  async function deviceOf(userId: string, options: DeviceOptions = {}) {
    const device = await openDevice(apiFor(userId), userId, options);
    await device.sync();
    const plan = async (id: string) => planOf((await device.database.loadPlanogram(id)) as PlanogramRows);
    return {
      ...device,
      userId,
      plan,
      async change(planogramId: string, edit: (plan: Plan) => EditResult) {
        const { changeSet } = edit(await plan(planogramId)) as Accepted;
        await device.database.commit(changeSet);
        return changeSet.action.rowId;
      },
      async applyAll() {
        await device.sync();
        for (const conflict of await device.conflicts()) await applyMine(device.database, conflict);
        await device.sync();
      },
    };
  }

  return {
    server,
    clock,
    apiFor,
    deviceOf,
    addDevice: async (role: Role = 'field', options?: DeviceOptions) =>
      deviceOf((await server.addUser(role)).id, options),
    seedPlanogram: ({ planogram, ...rest }: PlanogramRows) =>
      server.seed({ stores: [aStore({ id: planogram.storeId })], planograms: [planogram], ...rest }),
    backUp: () => copyDatabase(server.workspace, backup),
    async restore() {
      await copyDatabase(backup, server.workspace);
      clock.aheadMs += 60_000;
    },
    close: () => Promise.all([server.close(), closeStorage(backup)]),
  };
}

/** Call once in a test file, for a new chain in each test. */
export function setUpChain() {
  const current = {} as Awaited<ReturnType<typeof openChain>>;
  beforeEach(async () => Object.assign(current, await openChain()));
  afterEach(() => current.close());
  return current;
}
