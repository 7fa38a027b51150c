import { button, eventually, setUpBrowser } from '@/__tests__/support/browser';
import { A4_LANDSCAPE, listRows, printToPdf, readPdf } from '@/__tests__/support/pdf';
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

  // The print dialog is the browser's share sheet. It cannot open here, so this takes what it would be given.
  const onPrint = jest.fn();
  await page.exposeFunction('onPrint', onPrint);
  await page.evaluate(() => {
    const takeOverPrint = ({ target }: Event) => {
      if (!(target instanceof HTMLIFrameElement)) return;
      const host = window as unknown as { onPrint: (job: object) => void };
      target.contentWindow!.print = () => host.onPrint({ html: target.srcdoc, title: document.title });
    };
    document.addEventListener('load', takeOverPrint, true);
  });

  await button(page, 'PDF').waitFor();
  await context.setOffline(true);
  await button(page, 'PDF').tap();
  expect(await page.getByRole('checkbox', { name: 'Include the product list' }).isChecked()).toBe(true);
  await button(page, 'Export').tap();

  await eventually(() => expect(onPrint).toHaveBeenCalledTimes(1));
  const { html, title } = onPrint.mock.lastCall[0];
  expect(title).toBe(`Breakfast - ${store.code}`);
  const pages = await readPdf(await printToPdf(app.browser, html));
  expect(pages.map(({ size }) => size)).toEqual([A4_LANDSCAPE, A4_LANDSCAPE]);
  expect(pages[0]!.text).toContain('North 12');
  expect(listRows(pages[1]!)).toEqual(rows.products.map(({ upc }) => expect.stringContaining(upc)));
});
