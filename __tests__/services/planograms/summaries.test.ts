import { twoDevices } from '@/__tests__/support/device';
import { aPlanogram, aPosition } from '@/__tests__/support/rows';
import type { Sql } from '@/services/database/sql.types';
import { PlanogramSummaries } from '@/services/planograms/summaries.service';

/** Stamps that are given together run some milliseconds ahead of the clock. */
const aMomentLater = () => new Promise((resolve) => setTimeout(resolve, 30));

async function setUp() {
  const world = await twoDevices();
  const { database } = world.me;
  const statements: string[] = [];
  const watched = (sql: Sql): Sql => ({
    run: sql.run,
    all: (statement, params) => (statements.push(statement), sql.all(statement, params)),
  });
  const summary = () =>
    database.read((sql) => PlanogramSummaries.of(database).select(watched(sql), world.planogram.id, ''));
  return { ...world, statements, summary };
}

test('a card follows every kind of change to its planogram', async () => {
  const { server, me, colleague, fixture, product, summary } = await setUp();
  expect(await summary()).toMatchObject({ overflows: 0 });

  const wide = aPosition({ fixtureId: fixture.id, productId: product.id, facingsWide: 12 });
  server.seed({ positions: [wide] }, colleague.database.userId);
  await me.sync();
  expect(await summary()).toMatchObject({ overflows: 1, editor: 'colleague@example.com' });

  server.seed({ products: [{ ...product, widthCm: 5 }] });
  await me.sync();
  expect(await summary()).toMatchObject({ overflows: 0 });

  await aMomentLater();
  await me.remove('positions', wide.id);
  expect(await summary()).toMatchObject({ editor: 'me@example.com' });
});

test('a change elsewhere does not make it read its rows again', async () => {
  const { me, store, statements, summary } = await setUp();
  await summary();
  await me.add('planograms', aPlanogram({ storeId: store.id }));
  statements.length = 0;
  await summary();
  expect(statements.filter((statement) => statement.includes('positions'))).toEqual([]);
});
