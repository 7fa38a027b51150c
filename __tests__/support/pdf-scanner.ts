import { readFileSync } from 'node:fs';

import type { Browser } from 'playwright-core';
import type * as Zxing from 'zxing-wasm/reader';

import { requireOutsideJest } from './outside-jest';

const DOTS_PER_POINT = 200 / 72;

/** Each page as a PNG. PDF.js paints it in the browser, since it needs a newer Node than the project does. */
async function paint(browser: Browser, pdf: Buffer) {
  const page = await browser.newPage({ offline: true });
  const library = readFileSync(require.resolve('unpdf').replace(/index\.\w+$/, 'pdfjs.mjs'), 'utf8');
  const pictures = page.evaluate(
    async ({ library, data, scale }) => {
      const address = URL.createObjectURL(new Blob([library], { type: 'text/javascript' }));
      // Jest would turn a plain `import` into `require`.
      const { getDocument } = await new Function('address', 'return import(address)')(address);
      const opened = await getDocument({ data: atob(data) }).promise;
      const painted: string[] = [];
      for (let number = 1; number <= opened.numPages; number++) {
        const sheet = await opened.getPage(number);
        const viewport = sheet.getViewport({ scale });
        const canvas = Object.assign(document.createElement('canvas'), {
          width: viewport.width,
          height: viewport.height,
        });
        await sheet.render({ canvas, viewport }).promise;
        painted.push(canvas.toDataURL());
      }
      return painted;
    },
    { library, data: pdf.toString('base64'), scale: DOTS_PER_POINT },
  );
  return (await pictures.finally(() => page.close())).map((uri) => Buffer.from(uri.split(',')[1], 'base64'));
}

/** The codes that a scanner reads on each page, from the top down, when it is printed at 200 dots to the inch. */
export async function scanPdf(browser: Browser, pdf: Buffer) {
  const { prepareZXingModule, readBarcodes } = requireOutsideJest<typeof Zxing>('zxing-wasm/reader');
  // Without this, the decoder would be fetched from the internet.
  const wasmBinary = Uint8Array.from(readFileSync(require.resolve('zxing-wasm/reader/zxing_reader.wasm'))).buffer;
  prepareZXingModule({ overrides: { wasmBinary } });
  const pages: string[][] = [];
  for (const picture of await paint(browser, pdf)) {
    const found = await readBarcodes(picture, { tryDownscale: false });
    pages.push(found.sort((one, other) => one.position.topLeft.y - other.position.topLeft.y).map(({ text }) => text));
  }
  return pages;
}
