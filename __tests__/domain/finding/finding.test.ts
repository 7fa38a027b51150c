import { stocked } from '@/__tests__/support/plans';
import { KeyBurst, nextPlaceOf, productCodeIn } from '@/domain/finding';
import { planOf } from '@/domain/layout';

test.each([
  ['a UPC-A', '036000291452', '036000291452'],
  ['a UPC-A that was read as an EAN-13', '0036000291452', '036000291452'],
  ['an EAN-13', '5012345678900', '5012345678900'],
  ['an EAN-8', '96385074', '96385074'],
  ['a UPC-E', '04252614', '04252614'],
  ['a misread digit', '5012345678901', null],
  ['a batch number', 'L2024-118', null],
])('the camera reads %s', (_, read, code) => expect(productCodeIn(read)).toBe(code));

test('a product’s places come in walking order, and round again', () => {
  const { rows, a, b, c } = stocked('10x1@0 10x1@20 10x1@40');
  const [first, second, third] = rows.products;
  rows.positions[2].productId = first.id;
  const plan = planOf(rows);
  expect(nextPlaceOf(plan, first.id)).toEqual({ positionId: a, number: 1, count: 2 });
  expect(nextPlaceOf(plan, first.id, b)?.positionId).toBe(a);
  expect(nextPlaceOf(plan, first.id, a)).toEqual({ positionId: c, number: 2, count: 2 });
  expect(nextPlaceOf(plan, first.id, c)?.positionId).toBe(a);
  expect(nextPlaceOf(plan, second.id, b)?.positionId).toBe(b);
  expect(nextPlaceOf(plan, third.id)).toBeNull();
});

describe('a hardware scanner', () => {
  function typing(keys: string[], apartMs: number) {
    const codes: string[] = [];
    const burst = new KeyBurst((code) => codes.push(code));
    return { left: keys.filter((key, at) => !burst.take(key, at * apartMs)), codes };
  }

  test('gives each code, and keeps its dash and its Enter from the screen', () => {
    const keys = [...'96385074', 'Enter', 'Shift', ...'A-10442', 'Enter'];
    expect(typing(keys, 8)).toEqual({ codes: ['96385074', 'A-10442'], left: ['Shift'] });
  });

  test('leaves shortcuts and a lone Enter alone', () => {
    const keys = ['+', '+', '-', 'ArrowLeft', 'Enter'];
    expect(typing(keys, 8)).toEqual({ codes: [], left: keys });
  });

  test('is not a person who presses a key now and then', () => {
    expect(typing([...'1234', '+', 'Enter'], 1000)).toEqual({ codes: [], left: ['+', 'Enter'] });
  });
});
