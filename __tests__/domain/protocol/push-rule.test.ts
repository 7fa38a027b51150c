import fc from 'fast-check';

import { aFixture, aPlanogram, aPosition, aProduct, aSegment, aStore } from '@/__tests__/support/rows';
import { openDirectServer } from '@/__tests__/support/server';
import type { Change, ChangeResult } from '@/domain/protocol/wire';
import { fieldValue, holdsPositions, referencesOf, type StampedRow } from '@/domain/rows';

const TABLES = ['stores', 'products', 'planograms', 'segments', 'fixtures', 'positions'] as const;
const NEVER_STALE = '2999-01-01T00:00:00.000Z';

// Every table uses the same three ids, so that changes collide and a mix-up between tables shows.
const IDS = [0, 1, 2].map((at) => `00000000-0000-4000-8000-00000000000${at}`);

const BUILD = {
  stores: (one: number) => aStore({ code: `S${one}` }),
  products: () => aProduct({ upc: '96385074' }),
  planograms: (one: number) => aPlanogram({ storeId: IDS[one] }),
  segments: (one: number) => aSegment({ planogramId: IDS[one] }),
  fixtures: (one: number, other: number) => aFixture({ segmentId: IDS[one], type: other === 2 ? 'sign' : 'shelf' }),
  positions: (one: number, other: number) => aPosition({ fixtureId: IDS[one], productId: IDS[other] }),
};

const pick = fc.nat(2);
const step = fc.record({
  table: fc.constantFrom(...TABLES),
  row: pick,
  one: pick,
  other: pick,
  kind: fc.constantFrom('whole', 'whole', 'touch', 'delete', 'delete'),
  base: fc.constantFrom('fresh', 'fresh', 'fresh', 'chained', 'none'),
});

const history = fc
  .array(fc.array(step, { minLength: 1, maxLength: 3 }), { maxLength: 30, size: 'max' })
  .map((groups) => {
    const lastOfRow = new Map<string, string>();
    return groups.map((steps, groupAt) =>
      steps.map(({ table, row, one, other, kind, base }, at): Change => {
        const id = `${groupAt}.${at}`;
        const after = base === 'chained' ? lastOfRow.get(table + row) : undefined;
        lastOfRow.set(table + row, id);
        return {
          ...{ id, after, groupId: `g${groupAt}`, table, rowId: IDS[row], op: kind === 'delete' ? 'delete' : 'upsert' },
          payload: kind === 'whole' ? { ...BUILD[table](one, other) } : {},
          baseUpdatedAt: base === 'fresh' ? NEVER_STALE : null,
        };
      }),
    );
  });

async function play(pushes: Change[][]) {
  const server = await openDirectServer(() => 1_000_000);
  const user = await server.addUser('manager', IDS[0]);
  await server.seed(
    Object.fromEntries(TABLES.map((table) => [table, [0, 1].map((at) => ({ ...BUILD[table](at, at), id: IDS[at] }))])),
  );
  const results: ChangeResult[] = [];
  for (const changes of pushes) results.push(...(await server.push(user, { changes })).results);
  const { tables } = await server.pull();
  await server.close();
  // Each run has a workspace id and seals of its own.
  return JSON.parse(
    JSON.stringify({ results, tables }, (key, value) => (key === 'seal' ? undefined : value)).replaceAll(
      server.workspace.workspaceId,
      '',
    ),
  ) as {
    results: ChangeResult[];
    tables: typeof tables;
  };
}

test('how actions are split into pushes, and sending them twice, changes nothing', async () => {
  await fc.assert(
    fc.asyncProperty(history, async (groups) => {
      const oneByOne = await play(groups);
      expect(await play([groups.flat()])).toEqual(oneByOne);
      expect(await play([groups.flat(), ...groups])).toEqual({
        ...oneByOne,
        results: [...oneByOne.results, ...oneByOne.results],
      });
    }),
    { seed: 1, numRuns: 60 },
  );
});

test('no history leaves an orphan, a stocked sign or a doubled store code', async () => {
  await fc.assert(
    fc.asyncProperty(history, async (groups) => {
      const { tables } = await play(groups);
      const live = (table) => (tables[table] as StampedRow[]).filter((row) => !row.deleted);
      for (const table of ['segments', 'fixtures', 'positions'] as const) {
        const [parent] = referencesOf(table);
        for (const row of live(table))
          expect(live(parent.table).map(({ id }) => id)).toContain(fieldValue(row, parent.field));
      }
      for (const fixture of tables.fixtures.filter(({ type }) => !holdsPositions(type))) {
        expect(live('positions')).not.toContainEqual(expect.objectContaining({ fixtureId: fixture.id }));
      }
      const codes = live('stores').map((store) => fieldValue(store, 'code'));
      expect(new Set(codes).size).toBe(codes.length);
    }),
    { seed: 2, numRuns: 100 },
  );
});
