import { aFixture, aProduct, aRule, aStore } from '@/__tests__/support/rows';
import {
  describeProblems,
  foldForSearch,
  gtinKey,
  isValidGtin,
  parseDecimal,
  descriptorOf,
  toLength,
  type TableName,
} from '@/domain/rows';

function problems(table: TableName, row: object) {
  const { error } = descriptorOf(table).fields.safeParse(row);
  return error ? describeProblems(error) : null;
}

test.each([
  ['4021457613809', true],
  ['4021457613808', false],
  ['884912129741', true],
  ['96385074', true],
  ['04252614', true],
  ['04252615', false],
  ['1234567', false],
  ['88491212974a', false],
])('the code %s is valid: %s', (code, valid) => {
  expect(isValidGtin(code)).toBe(valid);
});

test('codes that differ in leading zeros share a key', () => {
  expect(gtinKey('884912129741')).toBe(gtinKey('0884912129741'));
});

test('lengths add up exactly', () => {
  expect(16 * toLength(7.62)).toBe(toLength(121.92));
});

test('a typed number takes a point or a comma, and nothing else', () => {
  expect(['7.5', ' 7,5 ', ',5', '-3'].map(parseDecimal)).toEqual([7.5, 7.5, 0.5, -3]);
  expect(['', '1e3', '1.2.3', '0x10', 'ten'].map(parseDecimal)).toEqual([NaN, NaN, NaN, NaN, NaN]);
});

test('a dimension is judged after rounding to the finest length', () => {
  expect(problems('products', aProduct({ widthCm: 0.99999, heightCm: 2000 }))).toBeNull();
  expect(problems('products', aProduct({ widthCm: 0.994 }))).toBe('widthCm: Enter a length from 1 to 2000 cm');
  expect(problems('fixtures', aFixture({ depthCm: 2000.01 }))).toBe('depthCm: Enter a length from 1 to 2000 cm');
});

test('text is bounded and storable', () => {
  expect(problems('stores', aStore({ name: 'Zoë 🛒' }))).toBeNull();
  expect(problems('stores', aStore({ name: '  ' }))).toBe('name: This cannot be empty');
  expect(problems('stores', aStore({ code: 'x'.repeat(21) }))).toBe('code: Use at most 20 characters');
  expect(problems('stores', aStore({ city: 'a\0b' }))).toBe('city: This must be plain text');
  expect(problems('stores', aStore({ city: '\ud83d' }))).toBe('city: This must be plain text');
});

test('a product image cannot point at another host', () => {
  expect(problems('products', aProduct({ imageUrl: 'https://example.com/a.png' }))).toMatch(/^imageUrl/);
});

test('a rule on facings needs a number', () => {
  expect(problems('highlightRules', aRule({ field: 'facingsWide', value: '3' }))).toBeNull();
  expect(problems('highlightRules', aRule({ field: 'facingsWide' }))).toBe('value: Facings compare with a number');
});

test('search ignores case and accents', () => {
  expect(foldForSearch('CRÈME Brûlée')).toBe('creme brulee');
});
