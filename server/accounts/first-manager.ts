import type { Credentials } from '@/domain/protocol/wire';
import { RequestRefusal } from '@/server/request-refusal';
import type { Storage } from '@/server/storage/storage';

import { randomPassword } from './passwords';
import { addUser } from './team';
import { findOrCreateWorkspace, listWorkspaces } from './workspaces';

const FIRST_EMAIL = 'manager@example.com';

/** With no users yet, creates an empty workspace and its manager. Otherwise returns null. */
export async function createFirstManager(storage: Storage): Promise<Credentials | null> {
  if (await storage.db.selectFrom('accounts').select('user_id').limit(1).executeTakeFirst()) return null;
  const [existing] = await listWorkspaces(storage);
  const credentials = { email: FIRST_EMAIL, password: randomPassword() };
  try {
    await addUser(await findOrCreateWorkspace(storage, existing?.name), { ...credentials, role: 'manager' });
    return credentials;
  } catch (error) {
    // Another server on the same database was first, and has printed the password.
    if (error instanceof RequestRefusal && error.code === 'email_taken') return null;
    throw error;
  }
}
