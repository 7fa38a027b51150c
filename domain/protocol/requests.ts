import { z } from 'zod';

import { attachmentFields, ROLES, TABLE_NAMES } from '@/domain/rows';
import { email, id, password } from '@/domain/rows/values';

import { MAX_PULL_LIMIT } from './wire';

const time = z.iso.datetime({ offset: true, error: 'This must be an ISO time such as 2025-01-31T09:30:00.000Z' });

const LABEL_PROBLEM = 'This must be 1 to 100 ASCII characters with no spaces';
const label = z.string(LABEL_PROBLEM).regex(/^[!-~]{1,100}$/, LABEL_PROBLEM);

/** Clients write "none" as a missing field, as null or as an empty query value. */
function optional<S extends z.ZodType>(schema: S): z.ZodType<z.output<S> | undefined> {
  return z.preprocess((value) => (value === null || value === '' ? undefined : value), schema.optional()).optional();
}

const change = z.object({
  // A device's row number is not unique across devices, so a receipt under it could swallow another edit.
  id: z.preprocess((value) => (typeof value === 'number' ? undefined : value), optional(label)).optional(),
  table: z.enum(TABLE_NAMES),
  rowId: id,
  op: z.enum(['upsert', 'delete']),
  payload: z.record(z.string(), z.unknown(), 'This must be an object or null').nullable().default(null),
  baseUpdatedAt: time.nullable().default(null),
  after: optional(label),
  groupId: optional(label),
});

export const pushRequest = z.object({ changes: z.array(change), head: optional(label) });

const LIMIT_PROBLEM = `This must be a whole number from 1 to ${MAX_PULL_LIMIT}`;

export const pullRequest = z.object({
  since: optional(time),
  limit: optional(
    z.coerce.number(LIMIT_PROBLEM).int(LIMIT_PROBLEM).min(1, LIMIT_PROBLEM).max(MAX_PULL_LIMIT, LIMIT_PROBLEM),
  ),
  head: optional(label),
});

export const waitRequest = z.object({ since: optional(time) });

/** The form fields of an upload. */
export const uploadRequest = attachmentFields
  .pick({ parentType: true, parentId: true, fileName: true })
  .extend({ id: optional(id), editedAt: optional(time), sentAt: optional(time) });

/** Any text may be tried as a password; only a new one must meet the rules. */
const triedPassword = z.string().max(1000);

export const credentials = z.object({ email, password: triedPassword });

export const passwordChangeRequest = z.object({ currentPassword: triedPassword, newPassword: password });

export const newUserRequest = z.object({ email, password, role: z.enum(ROLES), singleStoreId: id.nullish() });

export const userChangeRequest = z.strictObject({
  role: z.enum(ROLES).optional(),
  singleStoreId: id.nullish(),
  disabled: z.boolean().optional(),
  password: password.optional(),
});
