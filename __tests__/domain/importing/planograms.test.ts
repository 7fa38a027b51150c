import { importingDevice, type Given } from '@/__tests__/support/importing';
import { aPosition, aProduct, aStore } from '@/__tests__/support/rows';
import { planWarnings } from '@/domain/analysis';
import { planOf, topOf } from '@/domain/layout';
import { toCm, type PlanogramRows } from '@/domain/rows';

const store = aStore({ code: 'N1' });
const tea = aProduct({ name: 'Tea', widthCm: 10, heightCm: 12 });
const rice = aProduct({ name: 'Rice', widthCm: 15, heightCm: 30 });
const jam = aProduct({ name: 'Jam', widthCm: 8, heightCm: 9, depthCm: 6 });
const USUAL = { storeId: store.id, segmentWidthCm: 100 };

async function device() {
  const opened = await importingDevice({ stores: [store, aStore({ code: 'S2' })], products: [tea, rice, jam] });
  return {
    ...opened,
    list: (file: string, given: Given = {}) => opened.run('planograms', file, { ...USUAL, ...given }),
  };
}

/** Each segment's fixtures from the floor up, each as its positions. */
function drawn(rows: PlanogramRows) {
  return planOf(rows).segments.map(({ fixtures }) =>
    [...fixtures]
      .reverse()
      .map(({ positions }) =>
        positions.map(({ position, product, x }) => `${position.facingsWide} ${product.name} at ${toCm(x)}`).join(', '),
      ),
  );
}

const LIST = `POG,Bay,Shelf,Position,UPC,Facings
Pantry,10,3,1,${jam.upc},1
Pantry,2,2,10,${jam.upc},3.0
Drinks,1,1,1,${tea.upc},6
Pantry,2,1,1,${rice.upc},2
pantry,2.0,2,9,${tea.upc},2
`;

test('unsorted rows become planograms whose shelves clear their packs, each in one action', async () => {
  const { list, me, reader } = await device();
  const { planograms, added, refused } = await list(LIST);
  expect([added, refused, me.counts()]).toEqual([2, [], [2, 0]]);
  await me.sync();

  const pantry = (await reader.planogramRows(planograms[0]!.rows.planogram.id))!;
  expect(drawn(pantry)).toEqual([['2 Rice at 0', '2 Tea at 0, 3 Jam at 20'], ['1 Jam at 0']]);
  expect(pantry.planogram).toMatchObject({ name: 'Pantry', widthCm: 200, storeId: store.id });
  expect([planWarnings(planOf(pantry)), me.counts()]).toEqual([[], [0, 0]]);
  expect(await list(LIST)).toMatchObject({ unchanged: 2, steps: [] });
});

test('shelf 1 can be the highest', async () => {
  const { planograms } = await (await device()).list(LIST, { topShelfFirst: true });
  expect(drawn(planograms[0]!.rows)[0]).toEqual(['2 Tea at 0, 3 Jam at 20', '2 Rice at 0']);
});

test('the store and the width are asked for', async () => {
  const { list } = await device();
  await expect(list(LIST, { storeId: undefined })).rejects.toThrow('Choose the store');
  await expect(list(LIST, { segmentWidthCm: undefined })).rejects.toThrow('how wide the shelves are');
  await expect(list(`shelf,upc,shelf width\n1,${tea.upc},1200`)).rejects.toThrow('Choose the unit');
});

test.each([
  ['the room above', [350, 400], [10, 48]],
  ['a level over the floor', [150, 600], [15, 60]],
])('a shelf’s own sizes are kept, and its height may be %s', async (_, [first, second], levels) => {
  const file = `shelf,upc,shelf width,shelf depth,shelf height\n1,${rice.upc},900,500,${first}\n2,${tea.upc},900,300,${second}`;
  const { planograms } = await (await device()).list(file, { unit: 'mm' });
  expect(planograms[0]!.rows).toMatchObject({
    planogram: { name: 'Combs', widthCm: 90 },
    fixtures: [
      { depthCm: 50, yCm: levels[0] },
      { depthCm: 30, yCm: levels[1] },
    ],
  });
});

test('facings high and deep and the orientation set the room that a position takes', async () => {
  const file = `shelf,upc,facings,facings high,facings deep,orientation\n1,${rice.upc},2,3,4,Front 90\n1,${tea.upc},,,,`;
  const { rows } = (await (await device()).list(file)).planograms[0]!;
  expect(drawn(rows)).toEqual([['2 Rice at 0, 1 Tea at 60']]);
  expect(rows.positions[0]).toMatchObject({ facingsHigh: 3, facingsDeep: 4, orientation: 'front90' });
  expect(planWarnings(planOf(rows))).toEqual([]);
});

test('a peg is the top centre of a pack', async () => {
  // 15 cm and 8 cm wide, 12.7 cm apart: hung by their corners they would overlap.
  const file = `upc,peg\n${rice.upc},R03 C04\n${jam.upc},r3c9`;
  const plan = planOf((await (await device()).list(file)).planograms[0]!.rows);
  const board = plan.segments[0]!.fixtures[0]!;
  expect(board.positions.map((item) => [toCm(item.x + item.width / 2), toCm(board.height - topOf(item))])).toEqual([
    [10.16, 5.08],
    [22.86, 5.08],
  ]);
  expect([board.fixture.type, planWarnings(plan)]).toEqual(['pegboard_multi', []]);
});

test('a manager’s list adds the unknown products that have sizes, and other rows are listed', async () => {
  const file = `shelf,upc,name,width,height,facings,peg
1,04252614,Cola,,,1,
1,04252614,Cola,6,12,2,
1,96385074,Mints,,,1,
1,${tea.upc},Other name,n/a,99,1,
1,${tea.upc},,,,0,
,${tea.upc},,,,1,
1,${tea.upc},,,,1,top left`;
  const { list, preview } = await device();
  const asField = await preview('planograms', file, { ...USUAL, mayAddProducts: false });
  expect([asField.products, asField.refused[0]]).toEqual([[], expect.stringContaining('2: UPC 04252614 is not in')]);

  const { products, planograms, refused } = await list(file, { depthCm: 6 });
  expect(products).toMatchObject([{ name: 'Cola', depthCm: 6 }]);
  expect(drawn(planograms[0]!.rows)).toEqual([['1 Cola at 0, 2 Cola at 6, 1 Tea at 18']]);
  expect(refused).toEqual(
    ['4: width is missing', '6: facings “0”', '7: shelf is missing', '8: peg “top left”'].map((start) =>
      expect.stringContaining(start),
    ),
  );
});

test('importing over a planogram is one action, and what stays keeps its id', async () => {
  const { list, me, reader } = await device();
  const before = (await list(LIST)).planograms[0]!.rows;
  await me.sync();
  expect(await list(`pog,shelf,upc,facings\nPANTRY,1,${tea.upc},1\nPANTRY,1,${rice.upc},4`)).toMatchObject({
    updated: 1,
  });
  expect(me.counts()).toEqual([1, 0]);
  await me.sync();

  const after = (await reader.planogramRows(before.planogram.id))!;
  expect([drawn(after), after.planogram.name, me.counts()]).toEqual([[['1 Tea at 0, 4 Rice at 10']], 'Pantry', [0, 0]]);
  const riceIn = ({ positions }: PlanogramRows) => positions.find(({ productId }) => productId === rice.id)?.id;
  expect(riceIn(after)).toBe(riceIn(before));
});

async function stocked(file: string) {
  const opened = await device();
  const { id } = (await opened.list(file)).planograms[0]!.rows.planogram;
  const stored = async () => (await opened.reader.planogramRows(id))!;
  return { ...opened, stored, ids: async () => (await stored()).positions.map((position) => position.id).sort() };
}

test('a product that moves to another shelf or segment keeps its id, and so its photos', async () => {
  const { list, stored, ids } = await stocked(`bay,shelf,upc\n1,1,${rice.upc}\n1,2,${tea.upc}\n1,2,${jam.upc}`);
  const before = await ids();
  await list(`bay,shelf,upc\n1,1,${tea.upc}\n1,2,${rice.upc}\n2,1,${jam.upc}`);
  expect(drawn(await stored())).toEqual([['1 Tea at 0', '1 Rice at 0'], ['1 Jam at 0']]);
  expect(await ids()).toEqual(before);
});

test('a product that only slides along its shelf is saved', async () => {
  const { list, stored } = await stocked(`shelf,upc\n1,${rice.upc}`);
  expect(await list(`shelf,upc,X on fixture\n1,${rice.upc},40`)).toMatchObject({ updated: 1 });
  expect(drawn(await stored())).toEqual([['1 Rice at 40']]);
});

test.each([
  ['facings', `Pantry,1,${tea.upc},many`],
  ['code', `Pantry,1,${tea.upc}9,1`],
  ['name', `,1,${tea.upc},1`],
])('a slip in a row’s %s does not delete its position', async (_, slip) => {
  const start = `pog,shelf,upc,facings\nPantry,1,${rice.upc},1\nPantry,1,${jam.upc},1\n`;
  const { list, ids } = await stocked(`${start}Pantry,1,${tea.upc},1`);
  const before = await ids();
  const { refused, added, updated } = await list(`${start}${slip}\nDrinks,1,${tea.upc},1`);
  expect([added, updated, await ids()]).toEqual([1, 0, before]);
  expect(refused[0]).toContain('“Pantry” is not replaced, since it could lose the position of line 4');

  expect(await list(`${start}Drinks,1,${tea.upc},many\nTotal,,,2`)).toMatchObject({ updated: 1 });
  expect(await ids()).toHaveLength(2);
});

test('a preview is not saved over what was added to the planogram since', async () => {
  const { list, preview, me } = await device();
  const { fixtures } = (await list(LIST)).planograms[0]!.rows;
  const plan = await preview('planograms', `pog,shelf,upc\nPantry,1,${tea.upc}`, USUAL);
  await me.add('positions', aPosition({ fixtureId: fixtures[2]!.id, productId: tea.id }));
  await expect(plan.save()).rejects.toThrow('changed the same items');
});

test('rows go to the stores that they name, unless one is chosen', async () => {
  const file = `store,pog,shelf,upc\nn1,Tea,1,${tea.upc}\nS2,Tea,1,${tea.upc}\nX9,Tea,1,${tea.upc}`;
  const { preview } = await device();
  const asNamed = await preview('planograms', file, { segmentWidthCm: 100 });
  expect(asNamed).toMatchObject({ added: 2, refused: ['4: No store has the code X9'] });
  expect((await preview('planograms', file, USUAL)).planograms).toMatchObject([{ store: { id: store.id } }]);
});

test('a planogram past the limits is left out', async () => {
  const rows = Array.from({ length: 21 }, (_, bay) => `${bay},1,${tea.upc}`);
  const { refused, steps } = await (await device()).list(['bay,shelf,upc', ...rows].join('\n'));
  expect([refused, steps]).toEqual([[expect.stringContaining('“Combs” is left out')], []]);
});
