import { dimension } from '@/domain/rows/values';
import { formatLength, lengthTerms, parseLength, UNITS } from '@/domain/units';

test.each([
  ['48 in', 'cm', 121.92],
  ['72"', 'cm', 182.88],
  ['72”', 'cm', 182.88],
  ['4 ft', 'cm', 121.92],
  [`4' 6"`, 'cm', 137.16],
  ['4ft 6', 'cm', 137.16],
  ['3 1/4', 'in', 8.255],
  ['3 1/4', 'cm', 3.25],
  ['1/32 IN', 'cm', 0.079375],
  ['120 mm', 'in', 12],
  ['1.2m', 'in', 120],
  [' 12,5 ', 'cm', 12.5],
  ['-20', 'cm', -20],
] as const)('reads %s where %s is usual', (typed, usual, cm) => {
  expect(parseLength(typed, usual)).toBe(cm);
});

test.each(['', 'in', '3 4', '1/0', '12 apples', '1e3', '4 ft ft', '1.2.3'])('“%s” is no length', (typed) => {
  expect(parseLength(typed, 'cm')).toBeNaN();
});

test.each([
  [120, 'cm', '120 cm'],
  [120, 'in', '47.24 in'],
  [121.92, 'in', '48 in'],
  [1.005, 'cm', '1.01 cm'],
  [0, 'in', '0 in'],
  [0.01, 'in', '0.004 in'],
  [0.0002, 'cm', '0.0002 cm'],
] as const)('writes %d cm in %s as %s', (cm, units, text) => {
  expect(formatLength(cm, units)).toBe(text);
});

test.each(UNITS)('the limits that a refusal names in %s are accepted', (units) => {
  const { leastLength, mostLength } = lengthTerms(units);
  for (const limit of [leastLength, mostLength]) {
    expect(dimension.safeParse(parseLength(String(limit), units)).success).toBe(true);
  }
});
