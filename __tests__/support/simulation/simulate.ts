import assert from 'node:assert/strict';

import { reversed, type RowChange } from '@/domain/editing/change-set';
import type { Change } from '@/domain/protocol/wire';
import { TABLE_NAMES, type PlanogramRows, type StampedRow } from '@/domain/rows';
import { applyMine, ConflictChangedError, keepTheirs } from '@/services/conflicts/resolve-conflict.service';
import { selectRows } from '@/services/database/rows.queries';
import type { QueuedAction } from '@/services/queue/queue.types';

import { Dice, Life, Network, randomAction } from './world';
import { openDevice } from '../device';
import { aStockedShelf } from '../rows';
import { openDirectServer } from '../server';
import { openNodeSqlite } from '../sqlite';

const STEPS_PER_RUN = 60;
const YEAR_MS = 365 * 86_400_000;

class Phone {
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
  private work: Promise<unknown>[] = [];

  constructor(
    readonly user: StampedRow<'users'>,
    private readonly network: Network,
    private readonly dice: Dice,
  ) {}

  async start() {
    this.life = new Life(this.disk);
    const now = () => new Date(Date.now() + (this.dice.below(3) - 1) * YEAR_MS);
    const api = this.network.apiFor(this.user, this.life);
    this.app = await openDevice(api, this.user.id, { driver: this.life.driver, now, rowsPerPage: 3 });
    this.screen = null;
    this.lastEdit = [];
    const { journal } = this.app.database;
    this.app.database.subscribe(() => {
      for (const action of journal.actions) this.counted.set(action.id, action);
      for (const { actions } of journal.conflicts.values()) actions.forEach(({ id }) => this.contested.add(id));
    });
  }

  inBackground(task: Promise<unknown>) {
    const expected = (error: Error) => error.message === 'killed' || error instanceof ConflictChangedError;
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
    this.life.fuse = this.dice.below(25);
    this.inBackground(this.app.sync());
    await this.idle();
    // SQLite drops the open transaction of a process that died.
    await this.disk.exec('ROLLBACK').catch(() => undefined);
    await this.start();
  }

  async edit(planogramId: string, productId: string) {
    const { dice, app } = this;
    if (this.lastEdit.length > 0 && dice.chance(0.2)) {
      this.lastEdit = reversed(this.lastEdit);
      return this.inBackground(app.act('undo', this.lastEdit));
    }
    if (!this.screen || dice.chance(0.7)) this.screen = await app.database.loadPlanogram(planogramId);
    if (!this.screen || !app.state().download.finished) return;
    const [verb, changes] = randomAction(dice, this.screen, productId);
    this.lastEdit = changes;
    this.inBackground(app.act(verb, changes));
    // The screen shows its own edit at once, and keeps the stamps that it had.
    for (const { table, id, after } of changes) {
      const rows = this.screen[table as 'positions'].filter((row) => row.id !== id);
      this.screen = { ...this.screen, [table]: after ? [...rows, after] : rows };
    }
  }

  async resolveOne() {
    const [conflict] = await this.app.conflicts();
    if (!conflict) return;
    const mine = conflict.applyMine.possible && this.dice.chance(0.6);
    this.inBackground((mine ? applyMine : keepTheirs)(this.app.database, conflict));
  }
}

function checkPromise(phone: Phone, { outcomes }: Network) {
  for (const { id, changes } of phone.counted.values()) {
    const answers = changes.map((change) => outcomes.filter((outcome) => outcome.change.id === change.id));
    const applied = answers.filter((ofChange) => ofChange.some(({ ok }) => ok));
    assert(applied.length === 0 || applied.length === changes.length, 'half applied');
    assert(applied.length > 0 || phone.contested.has(id), 'lost');
    assert(applied.length === 0 || !phone.contested.has(id), 'doubled: both applied and in conflict');
    for (const ofChange of applied) assert(new Set(ofChange.map(({ row }) => row?.updatedAt)).size === 1, 'doubled');
  }
  for (const { userId, change, reason, row } of outcomes) {
    if (userId !== phone.user.id || reason !== 'stale') continue;
    // An action that was bound to fail may reach the server late, when its other rows have moved on too.
    const isInSameAction = (other: Change) => change.groupId !== undefined && other.groupId === change.groupId;
    if (outcomes.some((other) => other.reason === 'chain' && isInSameAction(other.change))) continue;
    const overtookIt = outcomes.some(
      (other) =>
        other.ok &&
        other.row?.id === change.rowId &&
        other.row.updatedBy !== userId &&
        other.row.updatedAt > (change.baseUpdatedAt ?? '') &&
        other.row.updatedAt <= (row?.updatedAt ?? ''),
    );
    assert(overtookIt, 'in conflict with its own author');
  }
}

/** Three devices edit one planogram through a storm, which then calms. Throws if the promise was broken. */
export async function simulate(seed: number, tamper: (change: Change, isRepeat: boolean) => Change = (same) => same) {
  const dice = new Dice(seed);
  let serverTime = Date.UTC(2030, 0, 1);
  const server = await openDirectServer(() => (serverTime += dice.below(2000) - 900));
  const network = new Network(server, dice, tamper);
  const phones: Phone[] = [];
  try {
    const { tables, planogram, product } = aStockedShelf();
    for (let count = 0; count < 3; count++) phones.push(new Phone(await server.addUser('field'), network, dice));
    await server.seed(tables);
    network.stormy = false;
    for (const phone of phones) await phone.start().then(() => phone.app.sync());
    network.stormy = true;

    for (let step = 0; step < STEPS_PER_RUN; step++) {
      const phone = dice.pick(phones);
      const roll = dice.below(20);
      if (roll < 10) await phone.edit(planogram.id, product.id);
      else if (roll < 15) phone.inBackground(phone.app.sync());
      else if (roll < 17) await phone.resolveOne();
      else if (roll < 18) await phone.killAndRestart();
      else await network.strays.splice(dice.below(network.strays.length), 1)[0]?.();
      await (dice.chance(0.3) ? phone.idle() : dice.dawdle(200));
    }

    network.stormy = false;
    for (const phone of phones) await phone.idle().then(() => phone.app.sync());
    for (const stray of network.strays) await stray();
    const truth = (await server.pull()).tables;
    for (const phone of phones) {
      await phone.app.sync();
      checkPromise(phone, network);
      const restarted = await phone.app.reopen();
      assert.equal(restarted.state().pending.total, 0, 'a queue did not drain');
      assert.equal(restarted.state().conflicts.total, phone.app.state().conflicts.total, 'a conflict entry was lost');
      for (const table of TABLE_NAMES) {
        const held = await restarted.database.read((sql) => selectRows(sql, table, 'ORDER BY updatedAt'));
        assert.deepEqual(held, truth[table], `${table} did not converge`);
      }
    }
    return {
      actions: phones.flatMap(({ counted }) => [...counted]).length,
      contested: phones.flatMap(({ contested }) => [...contested]).length,
    };
  } finally {
    await server.close();
    for (const { disk } of phones) await disk.close();
  }
}
