import { randomUUID } from 'node:crypto';

import { z } from 'zod';

import { foldCase } from '@/domain/rows';
import { requiredText } from '@/domain/rows/values';
import { RequestRefusal, parseInput } from '@/server/request-refusal';
import type { WorkspaceStorage } from '@/server/storage/rows';
import type { Storage } from '@/server/storage/storage';

const FIRST_WORKSPACE = 'Main';

const workspaceName = z.object({ workspace: requiredText(80) });

export function listWorkspaces({ db }: Storage): Promise<{ id: string; name: string }[]> {
  return db.selectFrom('workspaces').select(['id', 'name']).orderBy('name').execute();
}

async function lookUp(storage: Storage, name: string | undefined): Promise<WorkspaceStorage | null> {
  const all = await listWorkspaces(storage);
  if (name === undefined && all.length > 1) {
    throw new RequestRefusal(
      400,
      'invalid',
      `Choose a workspace with --workspace: ${all.map((one) => one.name).join(', ')}.`,
    );
  }
  const found = all.find((one) => name === undefined || foldCase(one.name) === foldCase(name));
  return found ? { ...storage, workspaceId: found.id } : null;
}

/** The workspace with this name. The name may be left out while there is only one. */
export async function findWorkspace(storage: Storage, name?: string): Promise<WorkspaceStorage> {
  const found = await lookUp(storage, name);
  if (found) return found;
  const missing = name === undefined ? 'There is no workspace yet' : `There is no workspace named ${name}`;
  throw new RequestRefusal(404, 'not_found', `${missing}. "planogram user add" creates one.`);
}

export async function findOrCreateWorkspace(storage: Storage, name?: string): Promise<WorkspaceStorage> {
  const found = await lookUp(storage, name);
  if (found) return found;
  const { workspace } = parseInput(workspaceName, { workspace: name ?? FIRST_WORKSPACE });
  await storage.db
    .insertInto('workspaces')
    .values({ id: randomUUID(), name: workspace, stamp: 0, head: '' })
    .onConflict((conflict) => conflict.column('name').doNothing())
    .execute();
  return findWorkspace(storage, workspace);
}
