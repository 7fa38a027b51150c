import { twoDevices } from '@/__tests__/support/device';
import { aFixture, aPosition, aProduct, aStore } from '@/__tests__/support/rows';
import { openNodeSqlite } from '@/__tests__/support/sqlite';
import { added, changeSet, removed, singleChange, updated } from '@/domain/editing/change-set';
import { migrate, MIGRATIONS } from '@/services/database/migrations';
import { searchCondition, selectRows } from '@/services/database/rows.queries';
import { InvalidEditError } from '@/services/database/storage-errors';

describe('commit', () => {
  it('shows the edit, counts one action and survives a restart', async () => {
    const { me, planogram, segment, product } = await twoDevices();
    const shelf = aFixture({ segmentId: segment.id });
    const position = aPosition({ fixtureId: shelf.id, productId: product.id });
    await me.act('add', [added('fixtures', shelf), added('positions', position)]);

    const restarted = await me.reopen();
    expect(restarted.state().pending).toEqual({ total: 1, byPlanogram: new Map([[planogram.id, 1]]) });
    const rows = await restarted.database.loadPlanogram(planogram.id);
    expect(rows?.positions).toContainEqual({ ...position, editedAt: expect.any(String) });
    expect(rows?.products.map(({ id }) => id)).toEqual([product.id]);
    expect([...restarted.database.journal.actions]).toEqual([...me.database.journal.actions]);
  });

  it('queues only the fields that changed, as the schema cleans them', async () => {
    const { me, store } = await twoDevices();
    await me.edit('stores', store.id, { name: '  South 3 ' });
    const [{ changes }] = me.database.journal.actions;
    expect(changes[0].payload).toEqual({ name: 'South 3' });
  });

  it('writes nothing of an action with one invalid row', async () => {
    const { me, position, fixture } = await twoDevices();
    const changes = [
      updated('fixtures', await me.row('fixtures', fixture.id), { yCm: 90 }),
      updated('positions', await me.row('positions', position.id), { facingsWide: 100 }),
    ];
    await expect(me.act('edit', changes)).rejects.toThrow('facingsWide: Enter a whole number from 1 to 99');
    await expect(me.act('edit', [changes[0], changes[0]])).rejects.toThrow(InvalidEditError);
    expect((await me.row('fixtures', fixture.id)).yCm).toBe(40);
    expect(me.counts()).toEqual([0, 0]);
  });

  it('rejects on a full disk, counts nothing and works again afterwards', async () => {
    const { me } = await twoDevices();
    const products = Array.from({ length: 500 }, () => added('products', aProduct()));
    await me.driver.exec('PRAGMA max_page_count = 1');
    await expect(me.act('import', products)).rejects.toMatchObject({ code: 'SQLITE_FULL' });
    expect(me.counts()).toEqual([0, 0]);
    expect(await me.row('products', products[0].id)).toBeNull();

    await me.driver.exec('PRAGMA max_page_count = 100000');
    await me.act('import', products);
    expect(me.counts()).toEqual([1, 0]);
  });

  it('queues nothing for an action that changes nothing', async () => {
    const { me, position } = await twoDevices();
    await me.database.commit(changeSet({ verb: 'move', table: 'positions', rowId: position.id }, []));
    expect(me.counts()).toEqual([0, 0]);
  });

  it('goes ahead of reads and pull pages that are waiting', async () => {
    const { me } = await twoDevices();
    const order: string[] = [];
    const { connection } = me.database;
    await Promise.all([
      connection.transaction('sync', async () => order.push('running page')),
      connection.transaction('sync', async () => order.push('waiting page')),
      connection.read(async () => order.push('read')),
      connection.transaction('edit', async () => order.push('edit')),
    ]);
    expect(order).toEqual(['running page', 'edit', 'read', 'waiting page']);
  });
});

describe('the version that an edit builds on', () => {
  it('is the acknowledged one when the screen still holds an older stamp', async () => {
    const { me, server, position } = await twoDevices();
    const onScreen = await me.row('positions', position.id);
    for (const facingsWide of [2, 3, 4]) {
      const before = { ...onScreen, facingsWide: facingsWide - 1 };
      await me.database.commit(singleChange(updated('positions', before, { facingsWide })));
      await me.sync();
    }
    await me.database.commit(singleChange(updated('positions', onScreen, { xCm: 5 })));
    await me.sync();
    expect(me.counts()).toEqual([0, 0]);
    expect(server.row('positions', position.id)).toMatchObject({ facingsWide: 4, xCm: 5 });
  });

  it('is the one on screen when a colleague has replaced it since, even after own edits', async () => {
    const { me, colleague, server, position } = await twoDevices();
    const onScreen = await me.row('positions', position.id);
    await colleague.edit('positions', position.id, { facingsWide: 7 });
    await colleague.sync();
    await me.sync();
    await me.edit('positions', position.id, { xCm: 5 });
    await me.sync();

    await me.database.commit(singleChange(updated('positions', onScreen, { facingsWide: 2 })));
    await me.sync();
    expect(me.counts()).toEqual([0, 1]);
    expect(server.row('positions', position.id).facingsWide).toBe(7);
  });

  it.each([true, false])('lets undo restore a deleted row (delete already sent: %s)', async (sent) => {
    const { me, server, position } = await twoDevices();
    await me.remove('positions', position.id);
    if (sent) await me.sync();
    await me.add('positions', position);
    await me.sync();
    expect(me.counts()).toEqual([0, 0]);
    expect(server.row('positions', position.id).deleted).toBe(false);
  });

  it.each([true, false])(
    'does not let undo revive what a colleague deleted (delete already sent: %s)',
    async (sent) => {
      const { me, colleague, server, position } = await twoDevices();
      const seen = await me.row('positions', position.id);
      await colleague.remove('positions', position.id);
      await colleague.sync();
      await me.database.commit(singleChange(removed('positions', seen)));
      if (sent) await me.sync();
      await me.add('positions', seen);
      await me.sync();
      expect(me.counts()).toEqual([0, 1]);
      expect(server.row('positions', position.id).deleted).toBe(true);
    },
  );
});

describe('deleting twice', () => {
  it('queues one delete, which undo can still take back', async () => {
    const { me, server, position } = await twoDevices();
    const seen = await me.row('positions', position.id);
    await me.act('delete', [removed('positions', seen)]);
    await me.act('delete', [removed('positions', seen)]);
    expect(me.counts()).toEqual([1, 0]);
    await me.add('positions', seen);
    await me.sync();
    expect([server.row('positions', position.id).deleted, me.counts()]).toEqual([false, [0, 0]]);
  });
});

describe('the change feed', () => {
  it('tells own edits, acknowledgements and news apart, and does not echo a push', async () => {
    const { me, colleague, position, fixture } = await twoDevices();
    await colleague.edit('fixtures', fixture.id, { yCm: 80 });
    await colleague.sync();
    me.announced.length = 0;
    await me.remove('positions', position.id);
    await me.sync();
    expect(me.announced.map(({ origin, rows }) => [origin, rows])).toEqual([
      ['local', [{ table: 'positions', id: position.id, row: null }]],
      ['acknowledged', [{ table: 'positions', id: position.id, row: null }]],
      ['remote', [{ table: 'fixtures', id: fixture.id, row: expect.objectContaining({ yCm: 80 }) }]],
    ]);
  });

  it('never goes back on taps that are still being committed', async () => {
    const { me, position } = await twoDevices();
    let painted = await me.row('positions', position.id);
    const behind: number[] = [];
    me.database.subscribe(({ rows }) => {
      for (const { table, row } of rows) {
        if (table !== 'positions' || !row) continue;
        if (row.facingsWide !== painted.facingsWide) behind.push(row.facingsWide);
        painted = row;
      }
    });
    const work: Promise<void>[] = [];
    for (let tap = 0; tap < 60; tap++) {
      const before = painted;
      painted = { ...before, facingsWide: before.facingsWide + 1 };
      work.push(me.database.commit(singleChange(updated('positions', before, painted))), me.sync());
      for (let turn = 0; turn < tap * 3; turn++) await Promise.resolve();
    }
    await Promise.all(work);
    await me.sync();
    expect(behind).toEqual([]);
    expect(painted.facingsWide).toBe(61);
    expect(me.counts()).toEqual([0, 0]);
  });
});

describe('reading', () => {
  it('searches without regard to case, accents, word order or leading zeros', async () => {
    const { me } = await twoDevices();
    await me.add('products', aProduct({ name: 'Crème 100% brûlée', brand: 'ÉLAN', upc: '884912129741' }));
    await me.add('stores', aStore({ name: 'Östra', code: 'SE_1' }));
    const search = async (table: 'stores' | 'products', typed: string) => {
      const { where, params } = searchCondition(table, typed);
      const rows = await me.database.read((sql) => selectRows(sql, table, `WHERE ${where} ORDER BY search`, params));
      return rows.map(({ name }) => name);
    };
    for (const typed of ['CREME', 'elan brul', '0884912129741', '%']) {
      expect(await search('products', typed)).toEqual(['Crème 100% brûlée']);
    }
    expect(await search('products', '')).toEqual(['Crème 100% brûlée', 'Oat flakes']);
    expect(await search('stores', 'se_')).toEqual(['Östra']);
    expect(await search('stores', "' OR 1 --")).toEqual([]);
  });

  it('hides a planogram whose store is deleted', async () => {
    const { me, store, planogram } = await twoDevices();
    await me.remove('stores', store.id);
    expect(await me.database.loadPlanogram(planogram.id)).toBeNull();
  });
});

describe('migrations', () => {
  const FIRST = 'CREATE TABLE queue (change); INSERT INTO queue VALUES (1)';

  it('runs only the new ones, and keeps what is stored', async () => {
    const driver = openNodeSqlite();
    await migrate(driver, [...MIGRATIONS, FIRST]);
    await migrate(driver, [...MIGRATIONS, FIRST, 'ALTER TABLE queue ADD note']);
    expect(await driver.all('SELECT * FROM queue')).toEqual([{ change: 1, note: null }]);
  });

  it('refuses data from a newer app', async () => {
    const driver = openNodeSqlite();
    await migrate(driver, [...MIGRATIONS, FIRST, 'SELECT 1']);
    await expect(migrate(driver, [...MIGRATIONS, FIRST])).rejects.toThrow('newer version');
  });
});
