import assert from 'node:assert/strict';

import { copyDatabase } from '@/server/backup/copy-database';
import { closeStorage, openStorage } from '@/server/storage/storage';
import { applyMine, keepTheirs } from '@/services/conflicts/resolve-conflict.service';

import {
  checkAppliedOnce,
  checkBroughtBack,
  checkConverged,
  checkNoInventedConflict,
  checkNothingLost,
} from './checks';
import { Phone, type Shelf } from './phone';
import { Dice, Network, type DirectServer, type Tamper } from './world';
import { withIdsFrom } from '../ids';
import { aPosition, aStockedShelf } from '../rows';
import { openDirectServer } from '../server';

const STEPS_PER_RUN = 70;
const HOUR_MS = 3_600_000;

class World {
  readonly dice: Dice;
  readonly phones: Phone[] = [];
  readonly shelves: Shelf[] = [aStockedShelf(), aStockedShelf()];
  server!: DirectServer;
  network!: Network;
  wasRestored = false;
  private backup!: Awaited<ReturnType<typeof openStorage>>;
  private time = Date.UTC(2030, 0, 1);

  constructor(seed: number) {
    this.dice = new Dice(seed);
  }

  async open(tamper: Tamper) {
    this.server = await openDirectServer(() => (this.time += this.dice.below(2000) - 900));
    this.backup = await openStorage();
    this.network = new Network(this.server, this.dice, tamper);
    for (const role of ['field', 'field', 'manager'] as const) {
      this.phones.push(new Phone((await this.server.addUser(role)).id, this.network, this.dice));
    }
    for (const { tables } of this.shelves) await this.server.seed(tables);
    await this.backUp();
    for (const phone of this.phones) await phone.start().then(() => phone.app.sync());
  }

  backUp() {
    this.time += HOUR_MS;
    return copyDatabase(this.server.workspace, this.backup);
  }

  async restore() {
    // A restore is made with the server stopped, so no request is half way.
    for (const phone of this.phones) await phone.idle();
    await copyDatabase(this.backup, this.server.workspace);
    this.time += HOUR_MS;
    this.wasRestored = true;
  }

  /** By command, so that no device has it as its user's work. */
  async importShelf() {
    const shelf = aStockedShelf();
    await this.server.seed({ stores: [shelf.store], products: [shelf.product] });
    const [, , manager] = this.phones;
    await manager.idle();
    await this.calmly(() => manager.app.sync());
    for (const table of ['planograms', 'segments', 'fixtures', 'positions'] as const)
      await manager.app.add(table, shelf.tables[table][0] as never);
    this.shelves.push(shelf);
  }

  async limit(phone: Phone, storeIds: string[] | null) {
    const user = await this.server.row('users', phone.userId);
    if (user.role === 'field') await this.server.seed({ users: [{ ...user, storeIds }] });
  }

  async calmly<Result>(work: () => Promise<Result>) {
    const { stormy } = this.network;
    this.network.stormy = false;
    return work().finally(() => (this.network.stormy = stormy));
  }

  async storm(restores: boolean) {
    const { dice, network, shelves } = this;
    const backupAt = dice.below(STEPS_PER_RUN / 2);
    network.stormy = true;
    for (let step = 0; step < STEPS_PER_RUN; step++) {
      const phone = dice.pick(this.phones);
      const shelf = dice.chance(0.7) ? (shelves.at(-1) as Shelf) : dice.pick(shelves);
      const roll = dice.below(44);
      if (step === backupAt) await this.backUp().then(() => (dice.chance(0.5) ? this.importShelf() : null));
      else if (roll < 3) await phone.visit(shelf);
      else if (roll < 21) await phone.edit(shelf.planogram.id, shelf.product.id);
      else if (roll < 31) phone.inBackground(phone.app.sync());
      else if (roll < 35) await phone.resolveOne();
      else if (roll < 37) await phone.killAndRestart();
      else if (roll < 40) await network.strays.splice(dice.below(network.strays.length), 1)[0]?.();
      else if (roll < 42) await phone.remove(dice.pick(shelves).store.id);
      else if (roll < 43) await this.limit(phone, dice.chance(0.5) ? [dice.pick(shelves).store.id] : null);
      else if (restores) await this.restore();
      await (dice.chance(0.3) ? phone.idle() : dice.dawdle(200));
    }
    network.stormy = false;
    for (const phone of this.phones) await phone.idle().then(() => phone.app.sync());
    for (const stray of network.strays.splice(0)) await stray();
  }

  /** With one more edit waiting on each phone, the server goes back to its backup and everyone chooses Apply mine. */
  async loseAndBringBack() {
    const { dice, phones, server } = this;
    for (const phone of phones) await this.limit(phone, null);
    for (const phone of phones) {
      await phone.app.sync();
      const { database } = phone.app;
      await keepTheirs(database, [...database.journal.conflicts.values()]);
    }
    const expected = (await server.pull()).tables;
    for (const phone of phones) {
      const { planogram, product } = dice.pick(this.shelves);
      const rows =
        phone.app.database.holdings.hasPlanogram(planogram.id) &&
        (await phone.app.database.loadPlanogram(planogram.id));
      if (!rows || rows.fixtures.length === 0) continue;
      const position = aPosition({ fixtureId: dice.pick(rows.fixtures).id, productId: product.id });
      await phone.app.add('positions', position);
      expected.positions.push({ ...position, updatedAt: '' });
    }

    await this.restore();
    for (const phone of phones) await this.limit(phone, null);
    for (let round = 0; round < 6; round++) {
      for (const { app } of dice.chance(0.5) ? phones : [...phones].reverse()) {
        if (round === 0 || dice.chance(0.7)) await app.sync();
        for (const conflict of await app.conflicts())
          if (conflict.applyMine.possible) await applyMine(app.database, conflict);
        await app.sync();
      }
    }
    for (const { app } of phones) assert.deepEqual(app.counts(), [0, 0], 'work could not be brought back');
    checkBroughtBack(expected, (await server.pull()).tables);
  }

  async close() {
    await Promise.all([this.server.close(), closeStorage(this.backup), ...this.phones.map(({ disk }) => disk.close())]);
  }
}

async function run(seed: number, tamper: Tamper) {
  const world = new World(seed);
  const { phones } = world;
  try {
    await world.open(tamper);
    await world.storm(seed % 4 === 0);
    for (const phone of phones) await phone.app.sync();
    for (const phone of phones) {
      await phone.app.sync();
      checkNothingLost(phone, world.network);
      if (!world.wasRestored) checkAppliedOnce(phone, world.network);
      if (!world.wasRestored) checkNoInventedConflict(phone, world.network);
      await checkConverged(phone, world.server);
    }
    const totals = {
      actions: phones.flatMap(({ counted }) => [...counted]).length,
      contested: phones.flatMap(({ contested }) => [...contested]).length,
    };
    if (!world.wasRestored) await world.loseAndBringBack();
    return totals;
  } finally {
    await world.close();
  }
}

/**
 * Three devices edit, visit, keep, drop and lose several stores through a storm, which then calms. In a quarter of the runs
 * the server is restored in the storm, and in the others after it. Throws if the promise was broken.
 */
export function simulate(seed: number, tamper: Tamper = (same) => same) {
  return withIdsFrom(new Dice(~seed).id, () => run(seed, tamper));
}
