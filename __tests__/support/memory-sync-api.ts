import { randomUUID } from 'node:crypto';

import { groupBy } from '@/domain/group-by';
import { applyPush } from '@/domain/protocol/apply-push';
import type { Receipt } from '@/domain/protocol/ledger';
import { loadLedger, type LedgerSource } from '@/domain/protocol/load-ledger';
import { StampClock, stampRow, type RowTables, type TableRow } from '@/domain/protocol/stamps';
import type { PulledTables, PullRequest, PushRequest, SnapshotRequest, SyncApi } from '@/domain/protocol/wire';
import {
  byTable,
  codeKeyOf,
  enclosingId,
  fieldValue,
  newRow,
  ROW_FORMAT,
  rowKey,
  TABLE_NAMES,
  type Role,
  type Row,
  type StampedRow,
  type TableName,
} from '@/domain/rows';
import { CallError } from '@/services/http/call-error';

type Call = keyof SyncApi;

/** A server in memory that judges pushes by the real rule. It has no planogram size limit and no backups. */
export class MemoryServer {
  private readonly rows = new Map<string, TableRow>();
  private readonly receipts = new Map<string, Receipt>();
  private readonly waiters = new Set<() => void>();
  private readonly workspaceId = randomUUID();
  private readonly stamper = {
    workspaceId: this.workspaceId,
    clock: new StampClock(0, Date.now()),
    sign: () => 'seal',
  };
  /** Set it to 1 to answer as a server of that format does. */
  format = ROW_FORMAT;

  addUser(role: Role = 'manager', email = `${role}${this.all('users').length + 1}@example.com`) {
    const user = newRow<'users'>(randomUUID(), {
      email,
      role,
      singleStoreId: null,
      pinnedAt: null,
      storeIds: null,
      disabled: false,
    });
    this.seed({ users: [{ ...user, workspaceId: this.workspaceId }] });
    return this.row('users', user.id);
  }

  /** Writes rows, new or changed. Changing one that a device has edited makes that edit conflict. */
  seed(tables: RowTables, userId: string | null = null) {
    this.save(
      TABLE_NAMES.flatMap((table) =>
        ((tables[table] ?? []) as Row[]).map((row) => ({ table, row: stampRow(this.stamper, table, row, { userId }) })),
      ),
    );
  }

  row<T extends TableName>(table: T, id: string) {
    return this.rows.get(rowKey({ table, rowId: id }))?.row as StampedRow<T>;
  }

  all<T extends TableName>(table: T) {
    return [...this.rows.values()].filter((entry) => entry.table === table).map(({ row }) => row as StampedRow<T>);
  }

  async push(actor: Row<'users'>, request: PushRequest) {
    const live = (table: TableName) => this.all(table).filter((row) => !row.deleted);
    const source: LedgerSource = {
      receipts: async (keys) => keys.flatMap((key) => this.receipts.get(key) ?? []),
      rows: async (table, ids) => ids.flatMap((id) => this.row(table, id) ?? []),
      someReferrers: async (table, { field }, ids) =>
        live(table).filter((row) => ids.includes(fieldValue(row, field) as string)),
      withCodes: async (table, codes) => live(table).filter((row) => codes.includes(codeKeyOf(table, row) ?? '')),
      planogramSizes: async () => new Map(),
    };
    const push = { actor: this.row('users', actor.id), ...request };
    const ledger = await loadLedger([push], source);
    const results = applyPush({ ledger, ...this.stamper }, push);
    for (const receipt of ledger.newReceipts) this.receipts.set(receipt.key, receipt);
    this.save(ledger.writtenRows());
    return { results, head: 'head', format: this.format };
  }

  pull({ since = '', limit = Infinity, stores, tables, live, placed }: PullRequest) {
    const news = this.newerThan(since).filter((entry) => {
      const storeId = entry.table !== 'stores' && this.enclosing('stores', entry);
      return (
        (tables?.includes(entry.table) ?? true) &&
        !(live && entry.row.deleted) &&
        (!storeId || (stores?.includes(storeId) ?? true))
      );
    });
    const page = news.slice(0, limit);
    const hasMore = news.length > page.length;
    const reply = this.reply(page, placed);
    const planograms = groupBy(
      this.all('planograms').filter(({ deleted }) => !deleted),
      ({ storeId }) => storeId,
    );
    return {
      ...reply,
      cursor: hasMore ? (page.at(-1) as TableRow).row.updatedAt : reply.newest,
      hasMore,
      remaining: since ? undefined : news.length - page.length,
      planogramCounts: since ? undefined : Object.fromEntries([...planograms].map(([id, all]) => [id, all.length])),
    };
  }

  snapshot({ ids, placed }: SnapshotRequest) {
    const reply = this.reply(
      [...this.rows.values()].filter((entry) => ids.includes(this.enclosing('planograms', entry) ?? entry.row.id)),
      placed,
    );
    return { ...reply, ids };
  }

  async wait(since: string) {
    if (this.newerThan(since).length === 0) await new Promise<void>((resolve) => this.waiters.add(resolve));
    return { changed: true };
  }

  private enclosing(around: TableName, { table, row }: TableRow) {
    return enclosingId(around, { table, rowId: row.id }, (ref) => this.row(ref.table, ref.rowId));
  }

  private reply(page: TableRow[], placed = false) {
    const tables = byTable((table) =>
      page.filter((entry) => entry.table === table).map(({ row }) => row),
    ) as PulledTables;
    if (placed)
      tables.products.push(...tables.positions.flatMap(({ productId }) => this.row('products', productId) ?? []));
    return { tables, head: 'head', format: this.format, newest: new Date(this.stamper.clock.last).toISOString() };
  }

  private newerThan(since: string) {
    const news = [...this.rows.values()].filter(({ row }) => row.updatedAt > since);
    return news.sort((one, other) => one.row.updatedAt.localeCompare(other.row.updatedAt));
  }

  private save(entries: TableRow[]) {
    for (const entry of entries) this.rows.set(rowKey({ table: entry.table, rowId: entry.row.id }), entry);
    if (entries.length === 0) return;
    this.waiters.forEach((wake) => wake());
    this.waiters.clear();
  }
}

/** One user's line to a `MemoryServer`, which can be set to delay or fail. */
export class MemorySyncApi implements SyncApi {
  /** While set, every call fails with it before reaching the server. */
  failure: CallError | null = null;
  readonly calls: Call[] = [];
  private readonly nextReplies = new Map<Call, () => Promise<void>>();

  constructor(
    private readonly server: MemoryServer,
    readonly user: StampedRow<'users'>,
  ) {}

  login: SyncApi['login'] = () => this.answer('login', () => ({ token: randomUUID(), user: this.user }));
  pull: SyncApi['pull'] = (request) => this.answer('pull', () => this.server.pull(request));
  snapshot: SyncApi['snapshot'] = (request) => this.answer('snapshot', () => this.server.snapshot(request));
  push: SyncApi['push'] = (request) => this.answer('push', () => this.server.push(this.user, copy(request)));
  wait: SyncApi['wait'] = ({ since = '' }) => this.answer('wait', () => this.server.wait(since));

  /** The server handles the next such call at once, but its reply waits for `release`. */
  delayNextReply(call: Call) {
    let release = () => {};
    const released = new Promise<void>((resolve) => (release = resolve));
    const handled = new Promise<void>((resolve) =>
      this.nextReplies.set(call, () => {
        resolve();
        return released;
      }),
    );
    return { handled, release };
  }

  loseNextReply(call: Call) {
    this.nextReplies.set(call, () => Promise.reject(new CallError('timeout')));
  }

  private async answer<Reply>(call: Call, handle: () => Reply | Promise<Reply>) {
    this.calls.push(call);
    if (this.failure) throw this.failure;
    const reply = copy(await handle());
    const hindrance = this.nextReplies.get(call);
    this.nextReplies.delete(call);
    await hindrance?.();
    return reply;
  }
}

/** As it would arrive over the wire. */
export function copy<Value>(value: Value): Value {
  return JSON.parse(JSON.stringify(value));
}
