import { ownerOf, type StampedRow, type TableName } from '@/domain/rows';

/** One user's deletions belong together until they pause for longer. */
const LONGEST_PAUSE_MS = 3_600_000;

export interface DeletedItem {
  table: 'stores' | 'planograms';
  id: string;
  name: string;
  /** Of a planogram. */
  store?: { name: string; deleted: boolean };
  userId: string | null;
  editedAt: string;
  stamp: string | null;
}

/** Several planograms and stores that one user deleted in one sitting, from one stamp to another. */
export interface MassDeletion {
  userId: string | null;
  from: string;
  to: string;
  stores: number;
  planograms: number;
}

export interface DeletedReply {
  items: DeletedItem[];
  /** Sent with the first page. */
  massDeletions: MassDeletion[];
  next: string | null;
}

export interface Tombstone {
  table: TableName;
  row: StampedRow;
}

function pauseBetween(earlier: string, later: string): number {
  return Date.parse(later) - Date.parse(earlier);
}

/** Takes deleted planograms and stores, newest first. */
export class Sittings {
  private readonly all: MassDeletion[] = [];
  private readonly open = new Map<string | null, MassDeletion>();

  add(table: DeletedItem['table'], { updatedBy: userId, updatedAt }: StampedRow): void {
    let sitting = this.open.get(userId);
    if (!sitting || pauseBetween(updatedAt, sitting.from) > LONGEST_PAUSE_MS) {
      sitting = { userId, from: updatedAt, to: updatedAt, stores: 0, planograms: 0 };
      this.open.set(userId, sitting);
      this.all.push(sitting);
    }
    sitting.from = updatedAt;
    sitting[table]++;
  }

  get massDeletions(): MassDeletion[] {
    return this.all.filter(({ stores, planograms }) => stores + planograms > 1);
  }
}

/** `dated`: it only deleted, and said when its user made it, as each action of the app does. */
export const ACTION_KINDS = ['edit', 'deletion', 'dated'] as const;

/** What history knows of one action. Of a deletion that is older than history it knows none. */
export interface PastAction {
  /** The stamp of its first row. */
  from: string;
  kind: (typeof ACTION_KINDS)[number];
}

function unbrokenRun(newestFirst: Tombstone[], end: string, longestPause: number): Tombstone[] {
  const broken = newestFirst.findIndex(
    ({ row }, at) => pauseBetween(row.updatedAt, newestFirst[at - 1]?.row.updatedAt ?? end) > longestPause,
  );
  return broken < 0 ? newestFirst : newestFirst.slice(0, broken);
}

/** Where the last run of actions of one kind began. What came before it was an edit, or made by another program. */
function startOfLastRun(newestFirst: PastAction[]): string {
  const other = newestFirst.findIndex(({ kind }) => kind === 'edit' || kind !== newestFirst[0]?.kind);
  return other < 0 ? '' : (newestFirst[Math.max(0, other - 1)]?.from ?? '');
}

/**
 * Of a deleted planogram's tombstones, those that went with it, parents first. `actions` are the deleter's in it,
 * newest first. The app deletes all in one. A script takes several, of which the last holds no products or is no
 * larger than the rest.
 */
export function deletedWith(planogram: StampedRow, inside: Tombstone[], actions: PastAction[]): Tombstone[] {
  const [last] = actions;
  const runFrom = startOfLastRun(actions);
  const own = inside
    .filter(({ row }) => row.updatedBy === planogram.updatedBy && row.updatedAt >= runFrom)
    .sort((one, other) => pauseBetween(one.row.updatedAt, other.row.updatedAt));
  const sitting = unbrokenRun(own, planogram.updatedAt, LONGEST_PAUSE_MS);
  // The stamps of one action follow each other without a gap.
  const lastAction = last
    ? sitting.filter(({ row }) => row.updatedAt >= last.from)
    : unbrokenRun(sitting, planogram.updatedAt, 1);
  const holds = (wanted: TableName): boolean => lastAction.some(({ table }) => table === wanted);
  const wasWhole =
    last?.kind === 'dated' ? holds('segments') : holds('positions') && lastAction.length * 2 > sitting.length;

  // A parent is deleted after its children, so here it comes before them.
  const coming = new Set([planogram.id]);
  return (wasWhole ? lastAction : sitting).filter(
    ({ table, row }) => coming.has(ownerOf(table, row)?.rowId ?? '') && coming.add(row.id),
  );
}
