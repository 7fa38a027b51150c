import { button, setUpBrowser } from '@/__tests__/support/browser';
import { A4_LANDSCAPE, catchPrints, listRows, printToPdf, readPdf } from '@/__tests__/support/pdf';
import { stocked } from '@/__tests__/support/plans';
import { aStore } from '@/__tests__/support/rows';
import { asTables } from '@/bench/data/planogram';

const app = setUpBrowser();

test('check 10: PDF export', async () => {
  const store = aStore();
  const { rows } = stocked('10x3@0 20x1@30 15x2@60');
  rows.planogram.storeId = store.id;
  await app.server.seed({ stores: [store], ...asTables(rows) });
  const { page, context } = await app.openDevice({ role: 'field', path: `/planograms/${rows.planogram.id}` });

  const nextPrint = await catchPrints(page);
  await button(page, 'PDF').waitFor();
  await context.setOffline(true);
  await button(page, 'PDF').tap();
  expect(await page.getByRole('checkbox', { name: 'Include the product list' }).isChecked()).toBe(true);
  await button(page, 'Export').tap();

  const { html, title } = await nextPrint();
  expect(title).toBe(`Breakfast - ${store.code}`);
  const pages = await readPdf(await printToPdf(app.browser, html));
  expect(pages.map(({ size }) => size)).toEqual([A4_LANDSCAPE, A4_LANDSCAPE]);
  expect(pages[0]!.text).toContain('North 12');
  expect(listRows(pages[1]!)).toEqual(rows.products.map(({ upc }) => expect.stringContaining(upc)));
});
