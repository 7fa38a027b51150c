import {
  displayName,
  fieldValue,
  referencesIn,
  referencesOf,
  type Row,
  type RowRef,
  type TableName,
} from '@/domain/rows';
import { RowCache } from '@/services/database/row-cache.service';
import type { Sql } from '@/services/database/sql.types';
import type { Journal } from '@/services/queue/journal.service';
import { isDeliberate } from '@/services/queue/overlay';
import type { ActionHeader, PendingChange } from '@/services/queue/queue.types';

import type { ActionSummary, Item, Named, PendingAction, ShownValue } from './summary.types';

/** A longer list helps nobody, and the count says how many there are. */
const MOST_PENDING_LISTED = 100;

export function personOf(cache: RowCache, rowId: string): string | null {
  const user = cache.known({ table: 'users', rowId });
  return user && displayName(user);
}

function nameOf(cache: RowCache, { table, rowId }: RowRef): string | null {
  switch (table) {
    case 'positions': {
      const productId = cache.known({ table, rowId })?.productId;
      return productId ? nameOf(cache, { table: 'products', rowId: productId }) : null;
    }
    case 'fixtures':
      return cache.known({ table, rowId })?.text || null;
    case 'segments': {
      const segment = cache.known({ table, rowId });
      return segment && String(segment.index + 1);
    }
    case 'attachments':
      return cache.known({ table, rowId })?.fileName ?? null;
    case 'users':
      return personOf(cache, rowId);
    case 'visits':
      return nameOf(cache, { table: 'planograms', rowId: cache.known({ table, rowId })?.planogramId ?? '' });
    case 'findings': {
      const finding = cache.known({ table, rowId });
      return finding?.name || finding?.text || null;
    }
    case 'settings':
    case 'publishedLayouts':
    case 'assignments':
    case 'verdicts':
      return null;
    default:
      return cache.known({ table, rowId })?.name ?? null;
  }
}

export function itemOf(cache: RowCache, { table, rowId }: RowRef): Item {
  const fixture = table === 'fixtures' ? cache.known({ table, rowId }) : null;
  const name = nameOf(cache, { table, rowId });
  return { table, id: rowId, name, fixtureType: fixture?.type ?? null, fixtureYCm: fixture?.yCm ?? null };
}

export function shownValue(cache: RowCache, table: TableName, fields: object, field: string): ShownValue {
  const value = (fieldValue(fields, field) ?? null) as string | number | null;
  const reference = referencesOf(table).find((candidate) => candidate.field === field);
  return reference && value !== null ? itemOf(cache, { table: reference.table, rowId: String(value) }) : value;
}

function named(row: Row<'planograms' | 'stores'> | null): Named | null {
  return row && { id: row.id, name: row.name };
}

/** What must be loaded to put these changes into words. */
export function mentionedIn(changes: readonly PendingChange[]): RowRef[] {
  return changes.flatMap((change) => [
    change,
    ...referencesIn(change.table, change.payload),
    ...referencesIn(change.table, change.seen ?? change.was),
  ]);
}

export function summarise(cache: RowCache, header: ActionHeader & { changes: PendingChange[] }): ActionSummary {
  const { id, action, createdAt, changes } = header;
  return {
    id,
    verb: action.verb,
    item: itemOf(cache, action),
    planogram: named(cache.enclosing('planograms', action)),
    store: named(cache.enclosing('stores', action)),
    createdAt,
    rowCount: changes.filter(isDeliberate).length,
  };
}

/** The oldest of the queue, in the order in which they will be sent. */
export async function selectPendingActions(sql: Sql, journal: Journal): Promise<PendingAction[]> {
  const listed = [...journal.actions].slice(0, MOST_PENDING_LISTED).map((queued) => ({
    queued,
    own: queued.changes.filter(({ rowId }) => rowId === queued.action.rowId),
  }));
  const cache = new RowCache(sql);
  await cache.load(listed.flatMap(({ queued, own }) => [queued.action, ...mentionedIn(own)]));
  return listed.map(({ queued, own }) => ({
    ...summarise(cache, queued),
    attempts: queued.attempts,
    fields: own.flatMap(({ table, payload, was = {} }) =>
      Object.keys(was).map((field) => ({
        field,
        from: shownValue(cache, table, was, field),
        to: shownValue(cache, table, payload ?? {}, field),
      })),
    ),
  }));
}
