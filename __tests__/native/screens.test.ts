import { screen } from 'expo-router/testing-library';

import { press, setUpPhone } from '@/__tests__/support/native';
import { aStockedShelf } from '@/__tests__/support/rows';

const phone = setUpPhone();
const { tables, product, store, planogram } = aStockedShelf();

beforeAll(() => phone.server.seed(tables));

test.each([
  ['/stores', store.name],
  [`/stores/${store.id}`, planogram.name],
  ['/account', 'Sign out'],
  ['/sync-status', 'Sync now'],
  ['/products', product.name],
  ['/import', /CSV/],
  ['/team', /manager1@example.com/],
])('%s shows %s', async (path, text) => {
  await phone.open(path);
  expect(await screen.findAllByText(text)).not.toHaveLength(0);
});

test('the product form opens in a sheet and asks for a UPC', async () => {
  await phone.open('/products');
  await press('Add product');
  await press(/^(Save|Add)$/);
  expect(await screen.findByLabelText('UPC')).toBeOnTheScreen();
  expect(await screen.findByText(/digits/)).toBeOnTheScreen();
});
