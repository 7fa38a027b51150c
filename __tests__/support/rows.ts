import { checkDigitFor, descriptorOf, newRow, type Fields, type Row, type TableName } from '@/domain/rows';

import { anId } from './ids';

let codesMade = 0;

/** A valid EAN-13 that no earlier call returned. */
export function nextUpc() {
  const digits = String(200_000_000_000 + ++codesMade);
  return digits + checkDigitFor(digits);
}

function builder<T extends TableName>(_table: T, usual: () => Fields<T>) {
  return (given: Partial<Row<T>> = {}) => ({ ...newRow(anId(), usual()), ...given }) as Row<T>;
}

/** A new row with the defaults of whatever fields are not given. */
export function aRowOf<T extends TableName>(table: T, given: Partial<Fields<T>>) {
  return newRow(anId(), descriptorOf(table).fields.parse(given) as Fields<T>) as Row<T>;
}

export const aStore = builder('stores', () => ({ name: 'North 12', code: `N${++codesMade}`, city: 'Leeds' }));

export const aProduct = builder('products', () => ({
  upc: nextUpc(),
  sku: '',
  name: 'Oat flakes',
  brand: 'Acme',
  category: 'Cereal',
  widthCm: 10,
  heightCm: 20,
  depthCm: 8,
  imageUrl: null,
}));

export const aPlanogram = builder('planograms', () => ({
  storeId: anId(),
  name: 'Breakfast',
  category: 'Cereal',
  widthCm: 120,
  heightCm: 180,
  status: 'draft',
}));

export const aSegment = builder('segments', () => ({
  planogramId: anId(),
  index: 0,
  xCm: 0,
  widthCm: 120,
  heightCm: 180,
}));

export const aFixture = builder('fixtures', () => ({
  segmentId: anId(),
  type: 'shelf',
  xCm: 0,
  yCm: 40,
  widthCm: 120,
  heightCm: 3,
  depthCm: 45,
  pegPitchCm: null,
  text: null,
}));

export const aPosition = builder('positions', () => ({
  fixtureId: anId(),
  productId: anId(),
  xCm: 0,
  yCm: 0,
  facingsWide: 1,
  facingsHigh: 1,
  facingsDeep: 1,
  orientation: 'front',
}));

export const aRule = builder('highlightRules', () => ({
  name: 'Acme',
  field: 'brand',
  op: 'eq',
  value: 'Acme',
  colour: '#F97316',
}));

/** A store with one planogram, whose one 120 cm shelf holds one facing of a 10 cm product. */
export function aStockedShelf() {
  const store = aStore();
  const product = aProduct();
  const planogram = aPlanogram({ storeId: store.id });
  const segment = aSegment({ planogramId: planogram.id });
  const fixture = aFixture({ segmentId: segment.id });
  const position = aPosition({ fixtureId: fixture.id, productId: product.id });
  const tables = {
    stores: [store],
    products: [product],
    planograms: [planogram],
    segments: [segment],
    fixtures: [fixture],
    positions: [position],
  };
  return { store, product, planogram, segment, fixture, position, tables };
}
