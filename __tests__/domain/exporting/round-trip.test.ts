import { strFromU8, unzipSync } from 'fflate';

import { everyFixture } from '@/__tests__/support/every-fixture';
import { importingDevice } from '@/__tests__/support/importing';
import { aFixture, aPlanogram, aProduct, aSegment, aStore } from '@/__tests__/support/rows';
import { planOf } from '@/domain/layout';
import { contentOf, type PlanogramRows } from '@/domain/rows';

const ODD_PRODUCTS = [
  aProduct({ upc: '012345678905', sku: '0070', name: '=SUM(A1:A9)', brand: "'=quoted", category: '-5% "off", <now>' }),
  aProduct({ upc: '04252614', sku: '1e5', name: '7', brand: '@home', widthCm: 1.125, heightCm: 8.255, depthCm: 1 }),
];

function workspace() {
  const stores = [aStore({ code: '007', name: '+North' }), aStore({ city: '' })];
  const plans = [0, 0, 1].map((at) => everyFixture({ storeId: stores[at]!.id, status: 'active' }));
  const [first] = plans as [PlanogramRows];
  first.fixtures[0]!.text = 'Two\nlines';
  Object.assign(first.positions[1]!, { orientation: 'side90', facingsDeep: 2, xCm: 33.3375 });
  first.fixtures.push(aFixture({ segmentId: first.segments[1]!.id, yCm: 70.0025 }));
  const bare = aPlanogram({ storeId: stores[1]!.id, name: 'Bare', category: '' });
  plans.push({
    planogram: bare,
    segments: [aSegment({ planogramId: bare.id })],
    fixtures: [],
    positions: [],
    products: [],
  });
  const all = <T extends 'segments' | 'fixtures' | 'positions' | 'products'>(table: T) =>
    plans.flatMap((plan): unknown[] => plan[table]) as PlanogramRows[T];
  const tables = {
    stores,
    planograms: plans.map(({ planogram }) => planogram),
    segments: all('segments'),
    fixtures: all('fixtures'),
    positions: all('positions'),
    products: [...all('products'), ...ODD_PRODUCTS],
  };
  return { plans, tables };
}

/** All that a user can see of a planogram. */
function seen(rows: PlanogramRows) {
  const { name, category, status, widthCm, heightCm } = rows.planogram;
  const segments = planOf(rows).segments.map(({ width, height, fixtures }) => [
    [width, height],
    fixtures.map(({ fixture, positions }) => [
      { ...contentOf(fixture), segmentId: null },
      positions.map(({ position, product, ...box }) => [box, product.upc, position.orientation, position.facingsDeep]),
    ]),
  ]);
  return JSON.stringify([name, category, status, widthCm, heightCm, segments], (_, value) =>
    value?.constructor === Object ? Object.entries(value).sort() : value,
  );
}

describe.each([
  ['csv', 'cm'],
  ['csv', 'in'],
  ['xlsx', 'cm'],
  ['xlsx', 'in'],
] as const)('%s in %s', (format, units) => {
  test('imports back with no change, and into an empty workspace as the same', async () => {
    const { plans, tables } = workspace();
    const [source, empty] = [await importingDevice(tables), await importingDevice()];
    for (const [what, kind] of [
      ['stores', 'stores'],
      ['products', 'products'],
      ['positions', 'planograms'],
    ] as const) {
      const file = await source.exported(what, format, units);
      expect(await source.preview(kind, file)).toMatchObject({
        unchanged: tables[kind].length,
        steps: [],
        refused: [],
      });
      const copied = await empty.run(kind, file);
      expect(copied).toMatchObject({ added: tables[kind].length, refused: [], adjusted: [] });
      if (kind === 'planograms')
        expect(copied.planograms.map(({ rows }) => seen(rows)).sort()).toEqual(plans.map(seen).sort());
      else expect(copied[kind].map(contentOf)).toEqual(expect.arrayContaining(tables[kind].map(contentOf)));
    }
  });
});

test('barcodes and formulas stay text, and the headers name the unit', async () => {
  const { exported } = await importingDevice({ products: ODD_PRODUCTS.slice(0, 1) });
  expect(
    Buffer.from(await exported('products', 'csv', 'in'))
      .toString()
      .split('\r\n'),
  ).toEqual([
    '\ufeffUPC,Article number,Name,Brand,Category,Width (in),Height (in),Depth (in)',
    `"=""012345678905""","=""0070""",'=SUM(A1:A9),''=quoted,"'-5% ""off"", <now>",3.93701,7.87402,3.14961`,
    '',
  ]);
  const sheet = strFromU8(unzipSync(await exported('products', 'xlsx'))['xl/worksheets/sheet1.xml']!);
  expect(sheet.match(/<c r="[AC]2"[^>]*s="2" t="inlineStr"/g)).toHaveLength(2);
  expect(sheet).not.toContain('<f>');
});

test('an export can be of one store or one planogram', async () => {
  const { plans, tables } = workspace();
  const { exported, preview } = await importingDevice(tables);
  const { storeId, id } = plans[0]!.planogram;
  const ofStore = await exported('positions', 'csv', 'cm', { storeIds: [storeId] });
  expect(await preview('planograms', ofStore)).toMatchObject({ unchanged: 2 });
  const placed = await exported('products', 'csv', 'cm', { storeIds: [storeId], planogramId: id });
  expect(await preview('products', placed)).toMatchObject({ unchanged: plans[0]!.products.length });
});
