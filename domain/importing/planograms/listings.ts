import { faultOf, type Cells } from '@/domain/importing/cells';
import type { ImportJob } from '@/domain/importing/job';
import { foldCase, type Planogram, type Store } from '@/domain/rows';
import { FileError, groupPaced, quoted, RowFault, tidy, type Pace, type SheetRow } from '@/domain/sheets';
import type { WorkspaceReader } from '@/domain/workspace-reader';

import { firstSaid } from './draft';
import type { ListRow } from './list-row';

export function nameKey(name: string): string {
  return foldCase(tidy(name));
}

type StoreReader = (row: SheetRow) => Store | null;

/** Each row's store, or null for a row of a store that was not asked for. */
export async function storeReader(cells: Cells, { reader, options }: ImportJob): Promise<StoreReader> {
  const stores = await reader.stores();
  const chosen = stores.find(({ id }) => id === options.storeId);
  if (!chosen && (options.storeId || !cells.has('store'))) throw new FileError('noStoreChosen');
  const codeIn = (row: SheetRow): string => foldCase(cells.text(row, 'store'));
  if (chosen) {
    const named = new Set(cells.has('store') ? cells.rows.map(codeIn).filter(Boolean) : []);
    // One store's export can be copied to any store.
    if (named.size <= 1) return () => chosen;
    if (!named.has(foldCase(chosen.code))) throw new FileError('noRowsOfStore', { cell: chosen.code });
    return (row) => (codeIn(row) === foldCase(chosen.code) ? chosen : null);
  }
  const byCode = new Map(stores.map((store) => [foldCase(store.code), store]));
  return (row) => {
    const store = byCode.get(codeIn(row));
    if (store) return store;
    const cell = quoted(cells.text(row, 'store'));
    throw cell ? new RowFault('unknownStore', { cell }) : new RowFault('missing', { field: 'store' });
  };
}

export interface Listing {
  store: Store;
  rows: ListRow[];
  said: ListRow['planogram'];
  replaces?: Planogram;
  /** The ids of the store's planograms and of those that this file adds. Any other namesake is a colleague's. */
  expected: Set<string>;
}

/** The planograms of one store, each with the stored one that it replaces: that of its id, or else of its name. */
export async function listingsOf(
  store: Store,
  rows: ListRow[],
  reader: WorkspaceReader,
  pace: Pace,
): Promise<Listing[]> {
  const free = new Set(await reader.planogramsOf(store.id));
  const expected = new Set([...free].map(({ id }) => id));
  const claim = (matches: (planogram: Planogram) => boolean): Planogram | undefined => {
    const found = [...free].find(matches);
    if (found) free.delete(found);
    return found;
  };
  const groups = await groupPaced(rows, pace, ({ planogram: { id, name } }) => `${id} ${name.toLowerCase()}`);
  return [...groups.values()]
    .map((group) => ({ store, expected, rows: group, said: firstSaid(group.map(({ planogram }) => planogram)) }))
    .map((listing) => ({
      ...listing,
      // An export's copy under a new name is a new planogram, whatever id it still has.
      replaces: claim(({ id, name }) => id === listing.said.id && nameKey(name) === nameKey(listing.said.name)),
    }))
    .map((listing) => ({
      ...listing,
      replaces: listing.replaces ?? claim(({ name }) => nameKey(name) === nameKey(listing.said.name)),
    }));
}

/** For a listing, the line of a refused row that may be one of its positions. */
export function refusalFinder(
  cells: Cells,
  storeOf: StoreReader,
  refusedLines: ReadonlySet<unknown>,
): (listing: Listing) => number | undefined {
  const lines = new Map<string, number>();
  for (const row of cells.rows) {
    if (!refusedLines.has(row.line) || cells.text(row, 'upc') === '') continue;
    const name = cells.text(row, 'planogram') || cells.text(row, 'planogramId');
    faultOf(() => lines.set(`${storeOf(row)?.id} ${nameKey(name)}`, row.line));
  }
  return ({ store, said }) => lines.get(`${store.id} ${nameKey(said.name)}`) ?? lines.get(`${store.id} `);
}
