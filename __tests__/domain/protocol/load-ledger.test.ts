import { deletion } from '@/__tests__/support/changes';
import { aFixture, aProduct } from '@/__tests__/support/rows';
import { loadLedger, type LedgerSource } from '@/domain/protocol/load-ledger';

async function referrersAskedFor(role: 'field' | 'manager', changes) {
  const someReferrers = jest.fn(async (_table, _reference, _ids: string[]) => []);
  const nothing = async () => [];
  const source: LedgerSource = {
    receipts: nothing,
    rows: nothing,
    withCodes: nothing,
    someReferrers,
    planogramSizes: async () => new Map(),
  };
  await loadLedger([{ actor: { id: 'user', role }, changes }], source);
  return someReferrers.mock.calls.map(([, , ids]) => ids);
}

test('a delete that the role forbids reads nothing of what uses the row', async () => {
  const product = aProduct();
  expect(await referrersAskedFor('field', [deletion('products', product, { seal: 'any' })])).toEqual([]);
  expect(await referrersAskedFor('manager', [deletion('products', product)])).toEqual([[product.id]]);
});

test('many deletes of one shelf ask about it once', async () => {
  const shelf = aFixture();
  expect(
    await referrersAskedFor(
      'field',
      Array.from({ length: 100 }, () => deletion('fixtures', shelf)),
    ),
  ).toEqual([[shelf.id]]);
});
