import {
  mayUseStore,
  mergedIntoOf,
  ownerOf,
  type Actor,
  type Attachment,
  type RowRef,
  type StampedRow,
} from '@/domain/rows';
import { rowById, type WorkspaceStorage } from '@/server/storage/rows';

/** With no `storeIds`, every store is open to them. */
export type Caller = Actor & Parameters<typeof mayUseStore>[0];

type Parent = Pick<Attachment, 'parentType' | 'parentId'>;

interface Link extends RowRef {
  row: StampedRow | null;
}

/** A file's parent and all that it lies in, up to its store or to the first row that the server lacks. */
async function ownersOf(workspace: WorkspaceStorage, parent: Parent): Promise<Link[]> {
  const links: Link[] = [];
  let ref = ownerOf('attachments', parent);
  while (ref) {
    const row: StampedRow | null = await rowById(workspace, ref.table, ref.rowId);
    links.push({ ...ref, row });
    ref = row && ownerOf(ref.table, row);
  }
  return links;
}

function isOpenTo(caller: Caller, owners: Link[]): boolean {
  return owners.some(({ table, rowId }) => table === 'products' || (table === 'stores' && mayUseStore(caller, rowId)));
}

/** Whether the file lies in one of the caller's stores. A product's files lie in none, and are open to all. */
export async function mayReach(workspace: WorkspaceStorage, caller: Caller, attachment: Attachment): Promise<boolean> {
  // The tombstone of a file that never arrived has no parent, and tells nothing.
  if (!caller.storeIds || !attachment.parentId) return true;
  return isOpenTo(caller, await ownersOf(workspace, attachment));
}

async function survivingTwin(workspace: WorkspaceStorage, productId: string): Promise<string> {
  const seen = new Set<string>();
  let id = productId;
  while (!seen.has(id)) {
    seen.add(id);
    id = mergedIntoOf(await rowById(workspace, 'products', id)) ?? id;
  }
  return id;
}

/** The id of the row that takes a new file. Null unless it and all that it lies in are live and open to the caller. */
export async function parentToTake(workspace: WorkspaceStorage, caller: Caller, asked: Parent): Promise<string | null> {
  const { parentType } = asked;
  const parentId = parentType === 'product' ? await survivingTwin(workspace, asked.parentId) : asked.parentId;
  const owners = await ownersOf(workspace, { parentType, parentId });
  return owners.every(({ row }) => row && !row.deleted) && isOpenTo(caller, owners) ? parentId : null;
}
