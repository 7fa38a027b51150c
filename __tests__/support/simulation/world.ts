import { added, gaveWay, removed, updated, type ActionVerb, type RowChange } from '@/domain/editing/change-set';
import type { Change, SyncApi } from '@/domain/protocol/wire';
import type { PlanogramRows } from '@/domain/rows';
import type { SqlDriver } from '@/services/database/sql.types';
import { CallError } from '@/services/http/call-error';

import { asCallError } from '../chain';
import { copy } from '../memory-sync-api';
import { aFixture, aPosition } from '../rows';
import type { openDirectServer } from '../server';

export type DirectServer = Awaited<ReturnType<typeof openDirectServer>>;

/** Alters a change on its way to the server. */
export type Tamper = (change: Change, isRepeat: boolean) => Change;

export class Dice {
  constructor(private state: number) {}

  next() {
    this.state = (Math.imul(this.state, 1664525) + 1013904223) >>> 0;
    return (Math.imul(this.state ^ (this.state >>> 15), 0x85ebca6b) >>> 0) / 2 ** 32;
  }

  chance = (odds: number) => this.next() < odds;
  below = (limit: number) => Math.floor(this.next() * limit);
  pick = <Item>(items: Item[]) => items[this.below(items.length)];
  id = () => `00000000-0000-4000-8000-${String(this.below(2 ** 32)).padStart(12, '0')}`;

  /** Lets other work run for a while, without a clock. */
  async dawdle(mostTurns: number) {
    for (let turns = this.below(mostTurns); turns > 0; turns--) await Promise.resolve();
  }
}

/** One run of the app. Once killed, it reaches neither its database nor the network. */
export class Life {
  /** How many more statements and calls succeed. */
  fuse = Infinity;

  constructor(private readonly disk: SqlDriver) {}

  check() {
    if (this.fuse-- <= 0) throw new Error('killed');
  }

  get driver(): SqlDriver {
    const { disk } = this;
    const guarded = async <Result>(call: () => Promise<Result>) => {
      this.check();
      return call();
    };
    return {
      ...disk,
      all: (statement, params) => guarded(() => disk.all(statement, params)),
      run: (statement, params) => guarded(() => disk.run(statement, params)),
    };
  }
}

/** Far more than a run sends, so that a loop fails and does not hang. */
const MOST_CHANGES = 3000;

/** Loses, delays, repeats and refuses messages while `stormy`, and records what the server did. */
export class Network {
  stormy = false;
  /** Pushes that will reach the server again, or for the first time, much later. */
  readonly strays: (() => Promise<unknown>)[] = [];
  readonly outcomes: { userId: string; change: Change; ok: boolean; reason?: string; stamp: string }[] = [];

  constructor(
    private readonly server: DirectServer,
    private readonly dice: Dice,
    private readonly tamper: Tamper,
  ) {}

  apiFor(userId: string, life: Life): SyncApi {
    const { server } = this;
    const user = () => server.row('users', userId);
    const unused = () => Promise.reject(new Error('The simulation decides when to sync.'));
    return {
      login: unused,
      wait: unused,
      pull: (request) => this.carry(life, async () => server.pull(request, await user())),
      snapshot: (request) => this.carry(life, async () => server.snapshot(request, await user())),
      push: (request) => {
        const sent = copy(request);
        const deliver = async () => {
          if (this.outcomes.length > MOST_CHANGES) throw new Error('sync never comes to rest');
          const seen = new Set(this.outcomes.map(({ change }) => change.id));
          const changes = sent.changes.map((change) => this.tamper(change, seen.has(change.id)));
          const reply = await server.push(await user(), { ...sent, changes });
          const results = reply.results.map((result, index) => {
            const change = sent.changes[index];
            const { status, reason, row, set } = result;
            this.outcomes.push({ userId, change, ok: status === 'ok', reason, stamp: (row ?? set)?.updatedAt ?? '' });
            return { ...result, id: change.id ?? null };
          });
          return { ...reply, results };
        };
        if (this.stormy && life.fuse > 0 && this.dice.chance(0.2))
          this.strays.push(() =>
            deliver()
              .catch(asCallError)
              .catch(() => undefined),
          );
        return this.carry(life, deliver);
      },
    };
  }

  private async carry<Reply>(life: Life, deliver: () => Promise<Reply>) {
    const { dice } = this;
    life.check();
    await dice.dawdle(40);
    if (this.stormy && dice.chance(0.15)) throw new CallError(dice.pick(['offline', 'unauthorized', 'busy'] as const));
    const reply = copy(await deliver().catch(asCallError));
    await dice.dawdle(80);
    if (this.stormy && dice.chance(0.2)) throw new CallError('timeout');
    return reply;
  }
}

/** Something that a user might do to the planogram as they see it. */
export function randomAction(dice: Dice, rows: PlanogramRows, productId: string): [ActionVerb, RowChange[]] {
  const inOrder = <Item extends { id: string }>(items: Item[]) => items.sort((a, b) => a.id.localeCompare(b.id));
  const fixture = dice.pick(inOrder(rows.fixtures));
  const position = dice.pick(inOrder(rows.positions));
  const roll = dice.below(12);
  const others = rows.positions.filter((row) => row.fixtureId === fixture?.id && row !== position && dice.chance(0.7));
  const neighbours = others.map((row) => gaveWay('positions', row, { xCm: row.xCm + 1 + dice.below(3) }));
  if (!fixture || roll === 0)
    return ['add', [added('fixtures', aFixture({ id: dice.id(), segmentId: rows.segments[0].id }))]];
  if (!position || roll < 3)
    return ['add', [...neighbours, added('positions', aPosition({ id: dice.id(), fixtureId: fixture.id, productId }))]];
  if (roll === 3) return ['delete', [...neighbours, removed('positions', position)]];
  if (roll === 4) {
    const inside = rows.positions.filter(({ fixtureId }) => fixtureId === fixture.id);
    return ['delete', [...inside.map((row) => removed('positions', row)), removed('fixtures', fixture)]];
  }
  if (roll === 5) return ['mirror', rows.positions.map((row) => updated('positions', row, { xCm: 111 - row.xCm }))];
  if (roll === 6)
    return ['move', [...neighbours, updated('positions', position, { fixtureId: fixture.id, xCm: position.xCm + 1 })]];
  return ['facings', [updated('positions', position, { facingsWide: (position.facingsWide % 99) + 1 })]];
}
