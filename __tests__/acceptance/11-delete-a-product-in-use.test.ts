import { button, setUpBrowser } from '@/__tests__/support/browser';
import { aStockedShelf } from '@/__tests__/support/rows';

const app = setUpBrowser();

test('11. Delete a product in use', async () => {
  const { tables, product } = aStockedShelf();
  await app.server.seed(tables);
  const { page } = await app.openDevice({ path: '/products' });

  await button(page, /Oat flakes/).tap();
  await button(page, 'Delete product').tap();

  const blocked = page.getByRole('dialog', { name: 'This product is in use' });
  await blocked.getByText('Breakfast').waitFor();
  expect(await blocked.innerText()).toMatch(/Oat flakes cannot be deleted[^]*Breakfast\s+North 12/);

  await page.reload();
  await button(page, /Oat flakes/).waitFor();
  expect(await app.server.row('products', product.id)).toMatchObject({ deleted: false });
});
