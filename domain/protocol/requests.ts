import { z } from 'zod';

import { attachmentFields, TABLE_NAMES } from '@/domain/rows';
import { id } from '@/domain/rows/values';

import { MAX_PLANOGRAMS_PER_SNAPSHOT, MAX_PULL_LIMIT } from './wire';

const time = z.iso.datetime({ offset: true, error: 'This must be an ISO time such as 2025-01-31T09:30:00.000Z' });

const LABEL_PROBLEM = 'This must be 1 to 100 ASCII characters with no spaces';
const label = z.string(LABEL_PROBLEM).regex(/^[!-~]{1,100}$/, LABEL_PROBLEM);

/** Clients write "none" as a missing field, as null or as an empty query value. */
function optional<S extends z.ZodType>(schema: S): z.ZodType<z.output<S> | undefined> {
  return z.preprocess((value) => (value === null || value === '' ? undefined : value), schema.optional()).optional();
}

/** In a query a list is joined by commas, and an empty one is written "none". */
function listOf<S extends z.ZodType>(item: S, most: number): z.ZodType<z.output<S>[]> {
  const split = (value: unknown): unknown =>
    typeof value !== 'string' ? value : value === 'none' ? [] : value.split(',');
  return z.preprocess(split, z.array(item).max(most));
}

const flag = optional(z.union([z.boolean(), z.stringbool()]));

const fields = z.record(z.string(), z.unknown(), 'This must be an object or null');

const change = z.object({
  // A device's row number is not unique across devices, so a receipt under it could swallow another edit.
  id: z.preprocess((value) => (typeof value === 'number' ? undefined : value), optional(label)).optional(),
  table: z.enum(TABLE_NAMES),
  rowId: id,
  op: z.enum(['upsert', 'delete']),
  payload: fields.nullable().default(null),
  baseUpdatedAt: time.nullable().default(null),
  after: optional(label),
  groupId: optional(label),
  editedAt: time.optional(),
  incidental: fields.optional(),
  optional: z.boolean().optional(),
  broughtBack: time.optional(),
  seal: label.optional(),
});

export const pushRequest = z.object({
  changes: z.array(change),
  head: optional(label),
  sentAt: optional(time),
  brief: flag,
});

const LIMIT_PROBLEM = `This must be a whole number from 1 to ${MAX_PULL_LIMIT}`;
const MOST_STORES = 5000;

export const pullRequest = z.object({
  since: optional(time),
  limit: optional(
    z.coerce.number(LIMIT_PROBLEM).int(LIMIT_PROBLEM).min(1, LIMIT_PROBLEM).max(MAX_PULL_LIMIT, LIMIT_PROBLEM),
  ),
  head: optional(label),
  stores: optional(listOf(id, MOST_STORES)),
  tables: optional(listOf(z.enum(TABLE_NAMES), TABLE_NAMES.length)),
  live: flag,
  placed: flag,
});

export const snapshotRequest = pullRequest
  .pick({ head: true, live: true, placed: true, limit: true })
  .extend({ ids: listOf(id, MAX_PLANOGRAMS_PER_SNAPSHOT) });

export const waitRequest = pullRequest.pick({ since: true, stores: true });

/** The form fields of an upload. */
export const uploadRequest = attachmentFields
  .pick({ parentType: true, parentId: true, fileName: true })
  .extend({ id: optional(id), editedAt: optional(time), sentAt: optional(time) });
