import { randomUUID } from 'node:crypto';

import { z } from 'zod';

import { orderedId } from '@/domain/rows';

test('an id starts with the time and keeps the random rest', () => {
  // The example of RFC 9562, A.6.
  expect(orderedId('ffffffff-ffff-4cc3-98c4-dc0c0c07398f', Date.parse('2022-02-22T19:22:22Z'))).toBe(
    '017f22e2-79b0-7cc3-98c4-dc0c0c07398f',
  );
});

test.each([-1, 0, Date.now(), 8.64e15])('a clock at %d still gives a valid id', (now) => {
  expect(z.uuidv7().safeParse(orderedId(randomUUID(), now)).success).toBe(true);
});
