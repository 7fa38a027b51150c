import type { User } from '@/domain/rows';
import type { SqlDriver } from '@/services/database/sql.types';

export interface StoragePorts {
  openDatabase(name: string): Promise<SqlDriver>;
  /** Of everyone who has signed in on this device. */
  listStorageNames(): Promise<string[]>;
  /** Small texts that outlive a session. */
  notes: { getItem(key: string): Promise<string | null>; setItem(key: string, value: string): Promise<void> };
  /** A hash of the text, in hexadecimal. */
  digest(text: string): Promise<string>;
}

interface Person {
  baseUrl: string;
  user: User;
}

/** SQLite in the browser takes paths of up to 64 bytes, its journal's suffix included. */
const DIGEST_LENGTH = 32;

async function nameFor(ports: StoragePorts, baseUrl: string, userId: string): Promise<string> {
  return (await ports.digest(`${baseUrl} ${userId}`)).slice(0, DIGEST_LENGTH);
}

/** A colleague's database holds the person's row too, but is not named after it. */
async function wasMadeFor(ports: StoragePorts, name: string, { baseUrl, user }: Person): Promise<boolean> {
  const driver = await ports.openDatabase(name);
  const rows = await driver
    .all<{ id: string }>(`SELECT id FROM users WHERE doc ->> 'email' = ? AND doc ->> 'workspaceId' = ?`, [
      user.email,
      user.workspaceId,
    ])
    .finally(() => driver.close());
  return (await Promise.all(rows.map(({ id }) => nameFor(ports, baseUrl, id)))).includes(name);
}

/** Version 1.1.0 left no notes, so the databases themselves are asked. */
async function search(ports: StoragePorts, person: Person): Promise<string> {
  const own = await nameFor(ports, person.baseUrl, person.user.id);
  const names = await ports.listStorageNames();
  if (names.includes(own)) return own;
  for (const name of names) {
    // Someone else's broken database must not keep this person out.
    if (await wasMadeFor(ports, name, person).catch(() => false)) return name;
  }
  return own;
}

/**
 * Has `open` open the person's storage, which is named after the id that they first had on this device. One who is
 * added again after a restore has a new id, and the only copy of their work is under the old one.
 */
export async function withStorageName<Opened>(
  ports: StoragePorts,
  person: Person,
  open: (name: string) => Promise<Opened>,
): Promise<Opened> {
  const { baseUrl, user } = person;
  const key = `storage-of-${await ports.digest(`${baseUrl} ${user.workspaceId} ${user.email}`)}`;
  const noted = await ports.notes.getItem(key);
  const name = noted ?? (await search(ports, person));
  const opened = await open(name);
  // Only now, since a search finds nothing while another tab holds the files. A lost note is written at the next start.
  if (!noted) await ports.notes.setItem(key, name).catch(() => undefined);
  return opened;
}
