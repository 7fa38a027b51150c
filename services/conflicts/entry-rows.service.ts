import { groupBy } from '@/domain/group-by';
import {
  ancestryOf,
  descriptorOf,
  editStampOf,
  isLive,
  ownerOf,
  rowKey,
  type Actor,
  type Row,
  type RowRef,
} from '@/domain/rows';
import { selectInside } from '@/services/database/inside.queries';
import type { LocalDatabase } from '@/services/database/local-database.service';
import { RowCache } from '@/services/database/row-cache.service';
import type { Sql } from '@/services/database/sql.types';
import { isDeliberate, withPatch } from '@/services/queue/overlay';
import type { ConflictEntry, RefusedChange } from '@/services/queue/queue.types';

import type { Replay } from './replay';
import { mentionedIn } from './summarise.service';

export function changesOf({ actions }: ConflictEntry): RefusedChange[] {
  return actions.flatMap(({ changes }) => changes);
}

export function isFromRestore({ causes }: ConflictEntry): boolean {
  return causes.some(({ reason }) => reason === 'restored');
}

/** Whether the device knows enough of the server's side to judge an entry. */
export function isDecidable({ journal, holdings }: LocalDatabase, { restored, actions }: ConflictEntry): boolean {
  return !journal.checkpoint.isFirstDownload || (!restored && holdings.hasPlanogram(actions[0]?.planogramId ?? ''));
}

function parentKeyOf({ table }: RowRef, row: Row | null): string | null {
  const owner = row && descriptorOf(table).parent && ownerOf(table, row);
  return owner ? rowKey(owner) : null;
}

/** Every row that some conflict entries concern, as the device now holds them. */
export class EntryRows {
  private constructor(
    readonly database: LocalDatabase,
    readonly cache: RowCache,
    private readonly byParent: Map<string | null, RowRef[]>,
  ) {}

  /** Takes a number of statements that does not grow with the entries. */
  static async load(sql: Sql, database: LocalDatabase, entries: ConflictEntry[]): Promise<EntryRows> {
    const cache = new RowCache(sql);
    const changes = entries.flatMap(changesOf);
    const around = entries
      .flatMap(({ restored }) => restored?.around ?? [])
      .map(({ table, row }) => ({ table, rowId: row.id, row }));
    for (const { row, ...ref } of [...around, ...changes]) cache.remember(ref, row);
    const subjects = entries.flatMap(({ actions }) => actions.map(({ action }) => action));
    await cache.load([{ table: 'users', rowId: database.userId }, ...subjects, ...around, ...mentionedIn(changes)]);

    const upserts = changes
      .filter(({ op }) => op === 'upsert')
      .map((change) => ({ ...change, row: withPatch(cache.known(change), change) }));
    const gone = upserts
      .flatMap((change) => ancestryOf(change, (ref) => cache.known(ref)))
      .filter((ref) => cache.held(ref)?.deleted);
    // A store is deleted by its own tombstone alone.
    const containers = [...changes.filter(({ op }) => op === 'delete'), ...gone].filter(
      ({ table }) => table !== 'stores',
    );
    const inside = containers.length > 0 ? await selectInside(sql, containers) : [];
    await cache.load(inside);
    const placed = [...inside.map((ref) => ({ ...ref, row: cache.held(ref) })), ...upserts, ...around];
    return new EntryRows(
      database,
      cache,
      groupBy(placed, (ref) => parentKeyOf(ref, ref.row)),
    );
  }

  /** Null until the user's own row has been downloaded. */
  get actor(): Actor | null {
    return this.cache.known({ table: 'users', rowId: this.database.userId });
  }

  /** The rows that may lie directly in one that an entry deletes or brings back. */
  childrenOf(parent: RowRef): RowRef[] {
    return parent.table === 'stores' ? [] : (this.byParent.get(rowKey(parent)) ?? []);
  }

  /** Those that do at this point of the replay. */
  liveChildren(replay: Replay, parent: RowRef): RowRef[] {
    return this.childrenOf(parent).filter((child) => {
      const row = replay.current(child);
      return isLive(row) && parentKeyOf(child, row) === rowKey(parent);
    });
  }

  /** The outermost deleted row that an edit lies in or is. */
  deletedAround(change: RefusedChange): RowRef | null {
    if (change.op === 'delete' || change.incidental) return null;
    const mine = withPatch(this.cache.known(change), change);
    const ancestry = ancestryOf(change, (ref) => (ref === change ? mine : this.cache.known(ref)));
    const outermost = ancestry.findLast((ref) => this.cache.held(ref)?.deleted);
    return outermost ? { table: outermost.table, rowId: outermost.rowId } : null;
  }

  /** Whether a colleague has edited the row since the version that the change was made on. */
  isOvertaken(change: RefusedChange): boolean {
    const row = this.cache.held(change);
    return (
      isDeliberate(change) &&
      row !== null &&
      !this.database.isMe(row.updatedBy) &&
      (editStampOf(row) ?? '') > (change.baseUpdatedAt ?? '')
    );
  }

  /** Whether a device has given a restored server this version of the row, or a later one. */
  isBroughtBack(change: RefusedChange): boolean {
    return !!change.broughtBack && (this.cache.held(change)?.broughtBack ?? '') >= change.broughtBack;
  }
}
