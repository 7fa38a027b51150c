import { randomUUID } from 'node:crypto';

import { creation, deletion, edit, grouped, outcomes } from '@/__tests__/support/changes';
import { aFixture, aPlanogram, aPosition, aRule, aStockedShelf, aStore } from '@/__tests__/support/rows';
import { ENGINES, startTestServer, type TestClient, type TestServer } from '@/__tests__/support/server';
import { MAX_ROWS_PER_PLANOGRAM } from '@/domain/rows';

describe.each(ENGINES)('push on %s', (engine) => {
  let server: TestServer;
  let manager: TestClient, ana: TestClient, ben: TestClient;
  let { store, product, planogram, segment, fixture, position } = aStockedShelf();

  const stocked = async () => {
    const shelf = aStockedShelf();
    await server.seed(shelf.tables);
    return {
      store: await server.row('stores', shelf.store.id),
      product: await server.row('products', shelf.product.id),
      planogram: await server.row('planograms', shelf.planogram.id),
      segment: await server.row('segments', shelf.segment.id),
      fixture: await server.row('fixtures', shelf.fixture.id),
      position: await server.row('positions', shelf.position.id),
    };
  };
  const facings = (facingsWide: number, more = {}) => edit('positions', position, { facingsWide }, more);
  const stored = () => server.row('positions', position.id);
  const another = (given = {}) => aPosition({ fixtureId: fixture.id, productId: product.id, ...given });

  beforeAll(async () => {
    // A clock that stands still shows that stamps do not depend on it.
    server = await startTestServer({ engine, now: () => Date.UTC(2030, 0, 1) });
    manager = await server.signIn();
    ana = await server.signIn({ role: 'field' });
    ben = await server.signIn({ role: 'field' });
  });
  beforeEach(async () => {
    ({ store, product, planogram, segment, fixture, position } = await stocked());
  });
  afterAll(() => server.close());

  describe('one row', () => {
    test('keeps the fields that were not sent, and ignores those that are not the caller’s to set', async () => {
      const forged = { id: randomUUID(), updatedBy: ben.user.id, updatedAt: '2099-01-01T00:00:00.000Z', colour: 'red' };
      const { results } = await ana.push([edit('positions', position, { facingsWide: 3, ...forged })]);
      const updatedAt = new Date(Date.parse(position.updatedAt!) + 1).toISOString();
      expect(results[0].row).toEqual({ ...position, facingsWide: 3, updatedBy: ana.user.id, updatedAt });
      expect(await stored()).toEqual(results[0].row);
    });

    test('the server wins when its row is newer than the base, or the base is null', async () => {
      await ben.push([facings(2)]);
      const reply = await ana.push([facings(5), creation('positions', position), deletion('positions', position)]);
      expect(outcomes(reply)).toEqual(['stale', 'stale', 'stale']);
      expect(reply.results[0].row).toMatchObject({ facingsWide: 2, updatedBy: ben.user.id });
    });

    test('a refusal names the field and lets the other changes through', async () => {
      const reply = await ana.push([facings(100), edit('fixtures', fixture, { text: 'a\0b' }), facings(99)]);
      expect(outcomes(reply)).toEqual(['invalid', 'invalid', 'ok']);
      expect(reply.results[0].message).toBe('facingsWide: Enter a whole number from 1 to 99');
    });

    test('refuses an upsert with no payload, part of a new row, or a deleted flag', async () => {
      const changes = [
        facings(2, { payload: null }),
        edit('positions', another(), { facingsWide: 2 }),
        edit('positions', position, { deleted: true }),
      ];
      expect(outcomes(await ana.push(changes))).toEqual(['invalid', 'invalid', 'invalid']);
    });

    test('any text and length comes back as sent', async () => {
      const fields = { text: `Crème 🍓 "5\\" \\u0000 ',[]{} \n\u2028 %_ $1`, xCm: 0.07, yCm: -1e10, widthCm: 121.92 };
      const change = edit('fixtures', fixture, fields);
      const first = await ana.push([change]);
      expect((await ben.pull({ since: position.updatedAt! })).tables.fixtures).toMatchObject([fields]);
      expect(await ana.push([change])).toEqual({ ...first, covers: undefined });
    });

    test("a planogram's version counts its own edits, and a child's edit does not conflict with them", async () => {
      await ben.push([facings(2)]);
      const { results } = await ana.push([edit('planograms', planogram, { name: 'Muesli', version: 40 })]);
      expect(results[0]).toMatchObject({ status: 'ok', row: { name: 'Muesli', version: 2 } });
    });
  });

  describe('receipts', () => {
    test('a repeat gets the first result and writes nothing, even after a restart and a later edit', async () => {
      const change = facings(2);
      const first = await ana.push([change]);
      await ben.push([edit('positions', await stored(), { facingsWide: 7 })]);
      await server.stop();
      await server.start();
      expect((await ana.push([change, change])).results).toEqual([first.results[0], first.results[0]]);
      expect(await stored()).toMatchObject({ facingsWide: 7 });
    });

    test('copies that arrive together apply once', async () => {
      const change = facings(2);
      const replies = await Promise.all([1, 2, 3, 4, 5].map(() => ana.push([change])));
      for (const { results } of replies)
        expect(results).toEqual([{ id: change.id, status: 'ok', row: await stored() }]);
    });

    test('of rivals that arrive together, one wins', async () => {
      const replies = await Promise.all([2, 3, 4, 5].map((count) => ana.push([facings(count)])));
      expect(replies.flatMap(outcomes).sort()).toEqual(['ok', 'stale', 'stale', 'stale']);
    });

    test('a conflict stays a conflict when its cause is gone', async () => {
      const shelf = aFixture({ segmentId: segment.id });
      const orphan = creation('positions', another({ fixtureId: shelf.id }));
      await ana.push([orphan]);
      expect(outcomes(await ana.push([creation('fixtures', shelf), orphan]))).toEqual(['ok', 'parent_deleted']);
    });

    test('an id that is reused for another row, or by another user, never passes for a repeat', async () => {
      const { id } = (await ana.push([facings(2)])).results[0];
      expect(outcomes(await ana.push([creation('positions', another(), { id: id! })]))).toEqual(['invalid']);
      expect(outcomes(await ben.push([facings(9, { id })]))).toEqual(['stale']);
    });
  });

  describe('chains', () => {
    test("a chain that agreed with a colleague's edit goes on once that is seen, though the row has made room since", async () => {
      const [{ row: theirs }] = (await ben.push([facings(2)])).results;
      const shift = edit(
        'positions',
        position,
        { xCm: 5 },
        { incidental: { xCm: position.xCm, fixtureId: fixture.id } },
      );
      const same = facings(2);
      const more = facings(3, { after: same.id });
      const reply = await ana.push([shift, same, more, deletion('positions', theirs, { after: more.id })]);
      expect(outcomes(reply)).toEqual(['ok', 'ok', 'ok', 'ok']);
    });

    test('taps that share a base follow each other, within a push and across pushes', async () => {
      const first = facings(2);
      const second = facings(3, { after: first.id });
      expect(outcomes(await ana.push([first, second]))).toEqual(['ok', 'ok']);
      expect(outcomes(await ana.push([facings(4, { after: second.id })]))).toEqual(['ok']);
      expect(await stored()).toMatchObject({ facingsWide: 4 });
    });

    test("a colleague's edit between two links is not overwritten", async () => {
      const first = facings(2);
      await ana.push([first]);
      await ben.push([edit('positions', await stored(), { facingsWide: 7 })]);
      const second = facings(3, { after: first.id });
      expect(outcomes(await ana.push([second, facings(4, { after: second.id })]))).toEqual(['stale', 'chain']);
    });

    test('a link that is unknown, or of another row, breaks the chain', async () => {
      const other = edit('fixtures', fixture, { yCm: 50 });
      const reply = await ana.push([facings(2, { after: randomUUID() }), other, facings(2, { after: other.id })]);
      expect(outcomes(reply)).toEqual(['chain', 'ok', 'chain']);
    });

    test('an undo restores my delete, but not what a colleague deleted first', async () => {
      const deleteAndUndo = (row) => {
        const removal = deletion('positions', row);
        return [removal, edit('positions', row, row, { after: removal.id })];
      };
      expect(outcomes(await ana.push(deleteAndUndo(position)))).toEqual(['ok', 'ok']);
      const seen = await stored();
      expect(seen.deleted).toBe(false);
      await ben.push([deletion('positions', seen)]);
      expect(outcomes(await ana.push(deleteAndUndo(seen)))).toEqual(['ok', 'stale']);
      expect(await stored()).toMatchObject({ deleted: true, updatedBy: ben.user.id });
    });
  });

  describe('groups', () => {
    test('one stale row holds back its whole action, and nothing else', async () => {
      await ben.push([facings(2)]);
      const added = another();
      const action = grouped(edit('fixtures', fixture, { xCm: 5 }), facings(9), creation('positions', added));
      const reply = await ana.push([...action, edit('segments', segment, { heightCm: 200 })]);
      expect(outcomes(reply)).toEqual(['group', 'stale', 'group', 'ok']);
      expect(reply.results.slice(0, 3).map((result) => result.row)).toEqual([fixture, await stored(), null]);
      expect(await server.row('fixtures', fixture.id)).toEqual(fixture);
      expect(await server.row('positions', added.id)).toBeNull();
    });

    test('every contested row is named, but not the echoes of a failure', async () => {
      await ben.push([facings(2), edit('segments', segment, { heightCm: 200 })]);
      const action = grouped(
        deletion('positions', position),
        deletion('fixtures', fixture),
        deletion('segments', segment),
      );
      expect(outcomes(await ana.push(action))).toEqual(['stale', 'group', 'stale']);
    });

    test('what a failed group created or deleted does not count for later changes', async () => {
      const shelf = aFixture({ segmentId: segment.id });
      const reply = await ana.push([
        ...grouped(
          creation('fixtures', shelf),
          deletion('positions', position),
          creation('positions', another({ xCm: 'a' })),
        ),
        creation('positions', another({ fixtureId: shelf.id })),
        deletion('fixtures', fixture),
      ]);
      expect(outcomes(reply)).toEqual(['group', 'group', 'invalid', 'parent_deleted', 'in_use']);
    });

    test('a failed group leaves no news behind', async () => {
      const { head } = await ana.pull({ limit: 1 });
      expect((await ana.push(grouped(edit('fixtures', fixture, { xCm: 5 }), facings(0)))).head).toBe(head);
    });

    test('changes each row at most once', async () => {
      expect(outcomes(await ana.push(grouped(facings(2), facings(3))))).toEqual(['invalid', 'invalid']);
    });
  });

  describe('references', () => {
    test('a tombstone keeps its content, and an upsert based on it restores the row', async () => {
      await ana.push([deletion('positions', position)]);
      const tombstone = await stored();
      expect(tombstone).toMatchObject({ deleted: true, productId: product.id });
      expect(outcomes(await ben.push([facings(2), edit('positions', tombstone, {})]))).toEqual(['stale', 'ok']);
      expect(outcomes(await ben.push([deletion('fixtures', fixture)]))).toEqual(['in_use']);
    });

    test("a delete goes children first, and a colleague's new child stops it", async () => {
      const added = another();
      await ben.push([creation('positions', added)]);
      const action = () => [deletion('positions', position), deletion('fixtures', fixture)];
      expect(outcomes(await ana.push(grouped(...action())))).toEqual(['group', 'in_use']);
      const all = grouped(deletion('positions', await server.row('positions', added.id)), ...action());
      expect(outcomes(await ana.push(all))).toEqual(['ok', 'ok', 'ok']);
      expect(outcomes(await ben.push([creation('positions', another())]))).toEqual(['parent_deleted']);
    });

    test('a moved position blocks its new fixture and frees the old one', async () => {
      const [{ row: shelf }] = (await ana.push([creation('fixtures', aFixture({ segmentId: segment.id }))])).results;
      await ana.push([edit('positions', position, { fixtureId: shelf!.id })]);
      expect(outcomes(await ana.push([deletion('fixtures', shelf!), deletion('fixtures', fixture)]))).toEqual([
        'in_use',
        'ok',
      ]);
    });

    test('a product in use names its planograms, and a deleted one cannot be placed', async () => {
      const { results } = await manager.push([deletion('products', product)]);
      expect(results[0]).toMatchObject({ reason: 'in_use', message: 'This product is used in Breakfast.' });
      const reply = await manager.push([
        deletion('positions', position),
        deletion('products', product),
        creation('positions', another()),
      ]);
      expect(outcomes(reply)).toEqual(['ok', 'ok', 'parent_deleted']);
    });

    test.each(['sign', 'obstruction'] as const)('a %s never holds a position', async (type) => {
      const bare = aFixture({ segmentId: segment.id, type });
      const reply = await ana.push([
        creation('fixtures', bare),
        creation('positions', another({ fixtureId: bare.id })),
        edit('fixtures', fixture, { type }),
      ]);
      expect(outcomes(reply)).toEqual(['ok', 'invalid', 'in_use']);
    });

    test('a deleted store refuses edits within it, and frees its products and its code', async () => {
      expect(outcomes(await manager.push([deletion('stores', store)]))).toEqual(['ok']);
      const edits = [
        facings(2),
        deletion('positions', position),
        creation('planograms', aPlanogram({ storeId: store.id })),
      ];
      expect(outcomes(await ana.push(edits))).toEqual(Array(3).fill('parent_deleted'));
      const reply = await manager.push([
        deletion('products', product),
        creation('stores', aStore({ code: store.code })),
        edit('stores', await server.row('stores', store.id), {}),
      ]);
      expect(outcomes(reply)).toEqual(['ok', 'ok', 'code_taken']);
    });

    test('store codes are unique whatever their case', async () => {
      const changes = ['Zü-1', 'ZÜ-1', store.code.toLowerCase()].map((code) => creation('stores', aStore({ code })));
      const reply = await manager.push([...changes, edit('stores', store, { city: 'York' })]);
      expect(outcomes(reply)).toEqual(['ok', 'code_taken', 'code_taken', 'ok']);
    });

    test('a full planogram takes no row, by any road, until one leaves', async () => {
      await server.seed({ positions: Array.from({ length: MAX_ROWS_PER_PLANOGRAM - 4 }, () => another()) });
      const elsewhere = await stocked();
      const add = () => creation('positions', another());
      expect(outcomes(await ana.push([add(), add()]))).toEqual(['ok', 'invalid']);
      const moves = [
        edit('positions', elsewhere.position, { fixtureId: fixture.id }),
        edit('fixtures', elsewhere.fixture, { segmentId: segment.id }),
      ];
      expect(outcomes(await ana.push(moves))).toEqual(['invalid', 'invalid']);
      const tap = facings(2);
      const reply = await ana.push([tap, deletion('positions', position, { after: tap.id }), add()]);
      expect(outcomes(reply)).toEqual(['ok', 'ok', 'ok']);
      expect(outcomes(await ana.push([edit('positions', await stored(), {})]))).toEqual(['invalid']);
    });

    test('a full planogram takes a group that adds before it deletes', async () => {
      await server.seed({ positions: Array.from({ length: MAX_ROWS_PER_PLANOGRAM - 3 }, () => another()) });
      const swap = (adds: number) =>
        grouped(
          ...Array.from({ length: adds }, () => creation('positions', another())),
          deletion('positions', position),
        );
      expect(outcomes(await ana.push(swap(2)))).toEqual(['invalid', 'group', 'group']);
      expect(outcomes(await ana.push(swap(1)))).toEqual(['ok', 'ok']);
    });
  });

  describe('access', () => {
    test('only managers write stores and products, and nobody pushes users or attachments', async () => {
      const refused = [
        edit('stores', store, { city: 'York' }),
        deletion('products', product),
        creation('stores', aStore()),
      ];
      const reply = await ana.push([...refused, creation('highlightRules', aRule())]);
      expect(outcomes(reply)).toEqual(['forbidden', 'forbidden', 'forbidden', 'ok']);
      const readOnly = [
        edit('users', ana.user, { role: 'manager' }),
        deletion('users', ana.user),
        creation('attachments', another()),
      ];
      expect(outcomes(await manager.push(readOnly))).toEqual(Array(3).fill('forbidden'));
    });

    test("another workspace's rows look like rows that do not exist", async () => {
      const stranger = await server.signIn({ workspace: 'Other' });
      const reply = await stranger.push([
        facings(9),
        deletion('positions', position),
        creation('positions', another()),
        creation('stores', { ...store, name: 'Theirs', workspaceId: ana.user.workspaceId } as typeof store),
      ]);
      expect(outcomes(reply)).toEqual(['invalid', 'ok', 'parent_deleted', 'ok']);
      expect(reply.results.map((result) => result.row)).toMatchObject([
        null,
        null,
        null,
        { workspaceId: stranger.user.workspaceId },
      ]);
      expect([await stored(), await server.row('stores', store.id)]).toEqual([position, store]);
      expect(Object.values((await stranger.pull()).tables).flat()).toEqual([stranger.user, reply.results[3].row]);
    });
  });
});
