import { useCallback } from 'react';

import { mostTelling, productIdsOf, type HistoryEntry, type WholeAction } from '@/domain/history/entries';
import { contentOf, editStampOf, type Product } from '@/domain/rows';
import { useAttachments, type ListedFile } from '@/hooks/attachments/use-attachments';
import { useLocalQuery } from '@/hooks/data/use-local-query';
import { useWorkspace } from '@/hooks/session/use-workspace';
import type { Topic } from '@/services/database/change-feed.service';
import type { Sql } from '@/services/database/sql.types';
import {
  selectLastEdited,
  selectProductsById,
  selectUnsentActions,
  type HeldRow,
  type UnsentAction,
} from '@/services/history/held.queries';
import { CHANGES_SHOWN, fetchHistory } from '@/services/history/history.service';

import { useServerPages, type ServerPages } from './use-server-pages';

/** `recorded`: on the server. `unsent`: in this device's queue. `held`: only the item's last edit is known, not its values. */
export type ListedAction = HistoryEntry & ({ source: 'recorded' | 'held' } | { source: 'unsent'; whole: WholeAction });

export type HistoryItem = ListedAction | ListedFile;

export type ProductsById = ReadonlyMap<unknown, Product>;

interface History extends Omit<ServerPages<never>, 'pages'> {
  /** Newest first. Null until there is something to show. */
  items: HistoryItem[] | null;
  products: ProductsById;
}

const ITEMS: Topic[] = ['planograms', 'segments', 'fixtures', 'positions', 'queue'];
const NO_PRODUCTS: ProductsById = new Map();

function listUnsent({ id, editedAt, ...whole }: UnsentAction, userId: string): ListedAction {
  const changes = mostTelling(whole.changes, CHANGES_SHOWN);
  return { source: 'unsent', id, userId, editedAt, changeCount: whole.changes.length, changes, whole };
}

function listHeld({ table, row }: HeldRow): ListedAction {
  const id = editStampOf(row) ?? '';
  const values = contentOf(row);
  const change = { table, rowId: row.id, before: values, after: row.deleted ? null : values };
  return { source: 'held', id, userId: row.updatedBy, editedAt: row.editedAt ?? id, changeCount: 1, changes: [change] };
}

function stampOf(item: HistoryItem): string {
  return 'attachment' in item ? (editStampOf(item.attachment) ?? '') : item.id;
}

/** An upload shows as its file while that is there. */
function listRecorded(entry: HistoryEntry, files: ListedFile[]): HistoryItem {
  const [change] = entry.changes;
  const file = change?.after && files.find(({ attachment }) => attachment.id === change.rowId);
  return file || { ...entry, source: 'recorded' };
}

export function useHistory(planogramId: string): History {
  const { http, database } = useWorkspace();
  const load = useCallback((before?: string) => fetchHistory(http, planogramId, before), [http, planogramId]);
  const { pages, ...server } = useServerPages(load);
  const selectUnsent = useCallback(
    (sql: Sql, id: string) => selectUnsentActions(sql, database.journal, id),
    [database],
  );
  const unsent = useLocalQuery(selectUnsent, [planogramId], ITEMS).data ?? [];
  const held = useLocalQuery(selectLastEdited, [planogramId], ITEMS).data;
  const files = useAttachments({ parentType: 'planogram', parentId: planogramId }).data ?? [];

  const entries = pages?.flatMap((page) => page.entries) ?? [];
  const oldest = entries.at(-1)?.id;
  // What the device holds stands in for a history that is out of reach, and for what is older than it.
  const isUnrecorded = (stamp: string): boolean => !!stamp && !server.loadMore && (!oldest || stamp < oldest);
  const items = [
    ...files.filter((file) => !stampOf(file)),
    ...unsent.map((action) => listUnsent(action, database.userId)),
    ...entries.map((entry) => listRecorded(entry, files)),
    ...[...(held ?? []).map(listHeld), ...files]
      .filter((item) => isUnrecorded(stampOf(item)))
      .sort((one, other) => stampOf(other).localeCompare(stampOf(one))),
  ];
  const productIds = new Set(items.flatMap((item) => ('changes' in item ? item.changes.flatMap(productIdsOf) : [])));
  const products = useLocalQuery(selectProductsById, [[...productIds]], ['products']).data;
  return { ...server, items: held && (pages ?? server.trouble) ? items : null, products: products ?? NO_PRODUCTS };
}
