import type { Page } from 'playwright-core';

import { button, eventually, seriousAxeViolations, setUpBrowser } from '@/__tests__/support/browser';
import { aPosition, aProduct, aStockedShelf } from '@/__tests__/support/rows';

const app = setUpBrowser();

async function fill(page: Page, values: Record<string, string>) {
  for (const [label, value] of Object.entries(values)) await page.getByLabel(label, { exact: true }).fill(value);
}

const cards = (page: Page) => button(page, / cm$/);

test('search finds products by name, UPC or brand, and scrolling brings more', async () => {
  const fillers = Array.from({ length: 70 }, (_, index) => aProduct({ name: `Tea ${100 + index}`, brand: 'Leaf' }));
  const dessert = aProduct({ name: 'Crème brûlée 100%', brand: 'Doña Ana', upc: '0884912129741' });
  const unnamed = aProduct({ name: '04252614', upc: '04252614', category: 'Toothpaste' });
  await app.server.seed({ products: [...fillers, dessert, unnamed] });
  const { page } = await app.openDevice({ path: '/products' });
  const search = page.getByLabel('Name, UPC or brand');

  for (const typed of ['BRULEE creme', 'dona', '884912129741', '00884912129741', '%']) {
    await search.fill('tea');
    await button(page, /Tea 100/).waitFor();
    await search.fill(typed);
    await eventually(async () => expect(await cards(page).allInnerTexts()).toEqual([expect.stringContaining('Crème')]));
  }
  await search.fill('toothp');
  await button(page, /04252614/).waitFor();
  await search.fill('coffee');
  await page.getByText('Nothing matches “coffee”').waitFor();

  await search.fill('leaf');
  await button(page, /Tea 100/).hover();
  await eventually(async () => {
    await page.mouse.wheel(0, 2000);
    expect(await button(page, /Tea 169/).count()).toBe(1);
  });
});

test('a manager adds a product offline, is told what is wrong, and later deletes it', async () => {
  await app.server.seed({ products: [aProduct({ upc: '0884912129741' })] });
  const { page, context } = await app.openDevice({ path: '/products' });
  await button(page, /Oat flakes/).waitFor();
  await context.setOffline(true);

  await button(page, 'Add product').tap();
  await fill(page, { Name: 'Cola', UPC: '04252615', 'Width (cm)': '6,6', 'Height (cm)': '0.5', 'Depth (cm)': '6.6' });
  await button(page, 'Save').tap();
  await page.getByText('The check digit does not match').waitFor();
  await page.getByText('Enter a length from 1 to 2000 cm').waitFor();
  expect(await seriousAxeViolations(page)).toEqual([]);

  await fill(page, { UPC: '884912129741', 'Height (cm)': '12.2' });
  await button(page, 'Save').tap();
  await page.getByText('Oat flakes already has this UPC').waitFor();

  await fill(page, { UPC: '04252614' });
  await button(page, 'Save').tap();
  await button(page, /Cola.*6.6 × 12.2 × 6.6 cm/).waitFor();
  await context.setOffline(false);
  await eventually(async () => expect(await app.server.liveRows('products')).toHaveLength(2));

  await button(page, /Cola/).tap();
  await button(page, 'Delete product').tap();
  await button(page, 'Delete').tap();
  await button(page, /Cola/).waitFor({ state: 'detached' });
  await eventually(async () => expect(await app.server.liveRows('products')).toMatchObject([{ name: 'Oat flakes' }]));
});

test("the form saves only what was touched, so a colleague's change stays", async () => {
  const product = aProduct();
  await app.server.seed({ products: [product] });
  const { page } = await app.openDevice({ path: '/products' });

  await button(page, /Oat flakes/).tap();
  await fill(page, { Name: 'Rolled oats' });
  await app.server.seed({ products: [{ ...product, brand: 'Miller' }] });
  await page.getByText(/Miller/).waitFor();
  await button(page, 'Save').tap();

  await eventually(async () =>
    expect(await app.server.row('products', product.id)).toMatchObject({ name: 'Rolled oats', brand: 'Miller' }),
  );
});

test('before a size change the form says what would overflow', async () => {
  const { tables, product, position, fixture } = aStockedShelf();
  const neighbour = aProduct({ name: 'Muesli', widthCm: 20 });
  await app.server.seed({
    ...tables,
    products: [product, neighbour],
    positions: [
      { ...position, facingsWide: 10 },
      aPosition({ fixtureId: fixture.id, productId: neighbour.id, xCm: 100 }),
    ],
  });
  const { page } = await app.openDevice({ path: '/products' });

  await button(page, /Oat flakes/).tap();
  await fill(page, { 'Width (cm)': '10.25' });
  await button(page, 'Save').tap();
  await page.getByText('Breakfast (North 12). Segment 1, shelf 1: Over by 2.5 cm').waitFor();
  await button(page, 'Keep editing').tap();
  expect(await button(page, /Oat flakes/).innerText()).toContain('10 × 20');

  await button(page, 'Save').tap();
  await button(page, 'Save anyway').tap();
  await eventually(async () => expect(await app.server.row('products', product.id)).toMatchObject({ widthCm: 10.25 }));
});

test('a field user sees products but cannot change or import them', async () => {
  await app.server.seed({ products: [aProduct()] });
  const { page } = await app.openDevice({ role: 'field', path: '/products' });

  await button(page, /Oat flakes/).waitFor();
  expect(await seriousAxeViolations(page)).toEqual([]);
  await button(page, /Oat flakes/).tap();
  await page.getByRole('dialog').getByText('10 × 20 × 8 cm').waitFor();
  expect(await button(page, /^(Add product|Import|Save|Delete product)$/).count()).toBe(0);

  await page.goto('/import?kind=products');
  await page.getByText('Only managers can import this').waitFor();
});
