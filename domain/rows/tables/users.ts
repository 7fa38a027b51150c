import { z } from 'zod';

import { describeTable, ROLES } from '@/domain/rows/descriptor';
import { problem } from '@/domain/rows/problems';
import { email, id, text } from '@/domain/rows/values';

const userFields = z.object({
  email,
  name: text(80).optional(),
  role: z.enum(ROLES, problem('choice')),
  singleStoreId: id.nullable(),
  /** When a manager last pinned the user to a store. Each time replaces the store that the user switched to. */
  pinnedAt: z.string().nullable().default(null),
  /** The stores that a field user is limited to, sorted, or null for all. Always null for a manager. */
  storeIds: z.array(id).nullable().default(null),
  disabled: z.boolean(),
});

export function mayUseStore({ storeIds }: { storeIds?: readonly string[] | null }, storeId: string): boolean {
  return storeIds?.includes(storeId) ?? true;
}

/** What lists call a user: their name, or their e-mail where they have none. */
export function displayName({ name, email }: { name?: string | null; email: string }): string {
  return name || email;
}

export const users = describeTable({
  noun: 'user',
  fields: userFields,
  since: 1,
  laterFields: { name: 2, pinnedAt: 2, storeIds: 2 },
  parent: null,
  uses: [],
  subject: null,
  reach: 'everyone',
  givesWay: [],
  code: null,
  search: null,
});
