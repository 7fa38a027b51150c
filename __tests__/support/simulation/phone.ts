import assert from 'node:assert/strict';

import { added, reversed, type RowChange } from '@/domain/editing/change-set';
import type { PlanogramRows } from '@/domain/rows';
import { applyMine, ConflictChangedError, keepTheirs } from '@/services/conflicts/resolve-conflict.service';
import { selectRows } from '@/services/database/rows.queries';
import type { QueuedAction } from '@/services/queue/queue.types';
import { removeStore, UnsentWorkError } from '@/services/sync/kept-stores.service';

import { Life, randomAction, type Dice, type Network } from './world';
import { openDevice } from '../device';
import { aPosition, aRowOf, type aStockedShelf } from '../rows';
import { openNodeSqlite } from '../sqlite';

const YEAR_MS = 365 * 86_400_000;

export type Shelf = ReturnType<typeof aStockedShelf>;

export class Phone {
  readonly disk = openNodeSqlite();
  /** Every action that was ever counted as pending. */
  readonly counted = new Map<string, QueuedAction>();
  /** The actions that were in a conflict entry at some time. */
  readonly contested = new Set<string>();
  life!: Life;
  app!: Awaited<ReturnType<typeof openDevice>>;
  /** Possibly out of date, as a screen is. */
  screen: PlanogramRows | null = null;
  lastEdit: RowChange[] = [];
  private readonly visitIds: string[] = [];
  private work: Promise<unknown>[] = [];

  constructor(
    readonly userId: string,
    private readonly network: Network,
    private readonly dice: Dice,
  ) {}

  async start() {
    this.life = new Life(this.disk);
    const now = () => new Date(Date.now() + (this.dice.below(3) - 1) * YEAR_MS);
    const api = this.network.apiFor(this.userId, this.life);
    this.app = await openDevice(api, this.userId, { driver: this.life.driver, now, rowsPerPage: 3 });
    this.closeScreen();
    const { journal } = this.app.database;
    this.app.database.subscribe(({ origin }) => {
      for (const action of journal.actions) this.counted.set(action.id, action);
      for (const { actions } of journal.conflicts.values()) actions.forEach(({ id }) => this.contested.add(id));
      if (origin === 'reset' && journal.checkpoint.cursor === null) this.closeScreen();
    });
  }

  closeScreen() {
    this.screen = null;
    this.lastEdit = [];
  }

  inBackground(task: Promise<unknown>) {
    const expected = (error: Error) =>
      error.message === 'killed' || error instanceof ConflictChangedError || error instanceof UnsentWorkError;
    this.work.push(
      task.then(
        () => null,
        (error) => (expected(error) ? null : error),
      ),
    );
  }

  async idle() {
    for (const error of await Promise.all(this.work.splice(0))) if (error) throw error;
    const { waiting } = this.app.state();
    assert(waiting?.reason !== 'device' || waiting.message === 'killed', waiting?.message);
  }

  async killAndRestart() {
    this.life.fuse = this.dice.below(40);
    this.inBackground(this.app.sync());
    await this.idle();
    this.life.fuse = 0;
    // SQLite drops the open transaction of a process that died.
    await this.disk.exec('ROLLBACK').catch(() => undefined);
    await this.start();
  }

  async edit(planogramId: string, productId: string) {
    const { dice, app } = this;
    if (this.screen?.planogram.id !== planogramId) this.closeScreen();
    if (!app.database.holdings.hasPlanogram(planogramId)) {
      this.closeScreen();
      app.engine.openPlanogram(planogramId);
      return this.inBackground(app.sync());
    }
    if (this.lastEdit.length > 0 && dice.chance(0.2)) {
      this.lastEdit = reversed(this.lastEdit);
      return this.inBackground(app.act('undo', this.lastEdit));
    }
    if (!this.screen || dice.chance(0.7)) this.screen = await app.database.loadPlanogram(planogramId);
    // A new shelf reaches the server a row at a time.
    if (!this.screen?.segments.length || !app.database.holdings.hasPlanogram(planogramId)) return this.closeScreen();
    const [verb, changes] = randomAction(dice, this.screen, productId);
    this.lastEdit = changes;
    this.inBackground(app.act(verb, changes));
    // The screen shows its own edit at once, and keeps the stamps that it had.
    for (const { table, id, after } of changes) {
      const rows = this.screen[table as 'positions'].filter((row) => row.id !== id);
      this.screen = { ...this.screen, [table]: after ? [...rows, after] : rows };
    }
  }

  /** Starts a reset that any colleague may start too, or goes on with it. */
  async visit({ store, planogram, fixture, product }: Shelf) {
    const { dice, app } = this;
    if (!app.database.holdings.hasPlanogram(planogram.id)) return;
    const [open] = await app.database.read((sql) =>
      selectRows(sql, 'visits', `WHERE id IN (SELECT value FROM json_each(?)) AND storeId = ?`, [
        JSON.stringify(this.visitIds),
        store.id,
      ]),
    );
    if (open && dice.chance(0.2))
      return this.inBackground(app.edit('visits', open.id, { note: `Note ${dice.below(99)}` }));
    if (open) {
      const finding = {
        visitId: open.id,
        kind: 'outOfStock',
        positionId: null,
        productId: product.id,
        step: null,
        place: '',
        text: '',
      } as const;
      return this.inBackground(app.add('findings', aRowOf('findings', finding)));
    }
    const visit = aRowOf('visits', {
      storeId: store.id,
      planogramId: planogram.id,
      kind: 'reset',
      startedAt: new Date(0).toISOString(),
    });
    this.visitIds.push(visit.id);
    this.inBackground(app.add('visits', visit));
    const derived = aPosition({ id: planogram.id, fixtureId: fixture.id, productId: product.id });
    const [hasShelf, isSet] = await Promise.all([app.row('fixtures', fixture.id), app.row('positions', derived.id)]);
    if (hasShelf && !isSet) this.inBackground(app.act('reset', [{ ...added('positions', derived), optional: true }]));
  }

  async remove(storeId: string) {
    this.closeScreen();
    this.inBackground(removeStore(this.app.database, storeId));
    await this.app.pending();
  }

  async resolveOne() {
    const [conflict] = await this.app.conflicts();
    if (!conflict) return;
    const { database } = this.app;
    const isMine = conflict.applyMine.possible && this.dice.chance(0.6);
    this.inBackground(isMine ? applyMine(database, conflict) : keepTheirs(database, [conflict.shown.entry]));
  }
}
