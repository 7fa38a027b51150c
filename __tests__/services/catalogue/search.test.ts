import { twoDevices } from '@/__tests__/support/device';
import { aProduct } from '@/__tests__/support/rows';
import { gtinKey, sortKey, type Product } from '@/domain/rows';
import { searchProducts } from '@/services/catalogue/products.queries';

async function catalogueOf(...products: Partial<Product>[]) {
  const { me } = await twoDevices();
  for (const product of products) await me.add('products', aProduct(product));
  return async (typed: string) =>
    (await me.database.read((sql) => searchProducts(sql, typed, 20))).products.map(({ name }) => name);
}

test('numbers in a name sort by their value', () => {
  const sorted = ['North', 'north 2', 'North 007', 'North 12', 'North 12 b', 'North 100', 'Östra 1'];
  expect([...sorted].reverse().sort((one, other) => (sortKey(one) < sortKey(other) ? -1 : 1))).toEqual(sorted);
});

test('products are listed in that order, and found by their numbers', async () => {
  const search = await catalogueOf({ name: 'Vitamin B12' }, { name: 'Vitamin B' }, { name: 'Vitamin B2', sku: 'X-9' });
  expect(await search('vitamin')).toEqual(['Vitamin B', 'Vitamin B2', 'Vitamin B12']);
  expect(await search('b12')).toEqual(['Vitamin B12']);
  expect(await search('x-9')).toEqual(['Vitamin B2']);
});

test('quotes of any shape are alike, and apostrophes may be left out', async () => {
  const search = await catalogueOf({ name: "Cook's rice" }, { name: 'Nan’s jam' }, { name: 'Tray 9"' });
  const found = await Promise.all(['Cook’s', 'cooks', "nan's", '9”'].map(search));
  expect(found).toEqual([["Cook's rice"], ["Cook's rice"], ['Nan’s jam'], ['Tray 9"']]);
});

test('a UPC-E and its long form are one code', async () => {
  expect(new Set(['01234565', '012345000065', '0012345000065'].map(gtinKey)).size).toBe(1);
  expect(gtinKey('96385074')).toBe('00000096385074');
  const search = await catalogueOf({ name: 'Short', upc: '01234565' }, { name: 'Long', upc: '042100005264' });
  const found = await Promise.all(['012345000065', '0123456', '04252614'].map(search));
  expect(found).toEqual([['Short'], ['Short'], ['Long']]);
});
