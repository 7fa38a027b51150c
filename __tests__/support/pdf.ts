import '@/locales';

import i18next from 'i18next';
import type { Browser } from 'playwright-core';
import type * as Unpdf from 'unpdf';

import { planOf } from '@/domain/layout';
import { pdfDocument, type PdfOptions } from '@/domain/pdf';
import type { PlanogramRows, Product } from '@/domain/rows';
import { pdfTexts } from '@/hooks/pdf/pdf-texts';

import { requireOutsideJest } from './outside-jest';
import { aStore } from './rows';

export function documentOf(rows: PlanogramRows, given: Partial<PdfOptions> = {}, images = new Map<string, string>()) {
  const plan = planOf(rows);
  const options = { images: true, labels: true, list: true, ...given };
  return pdfDocument({ plan, options, images, texts: pdfTexts(i18next, plan, aStore(), new Date()) });
}

/** A different JPEG for each product, as data URIs by product id. */
export async function packShots(browser: Browser, products: readonly Product[]) {
  const page = await browser.newPage();
  const shots = await page.evaluate(
    (all) =>
      all.map(({ id, brand, widthCm, heightCm }, at): [string, string] => {
        const scale = 256 / Math.max(widthCm, heightCm);
        const canvas = Object.assign(document.createElement('canvas'), {
          width: Math.ceil(widthCm * scale),
          height: Math.ceil(heightCm * scale),
        });
        const pen = canvas.getContext('2d') as CanvasRenderingContext2D;
        for (let y = 0; y < canvas.height; y += 8) {
          pen.fillStyle = `hsl(${at * 47.3 + y / 6} 65% ${45 + (y % 32)}%)`;
          pen.fillRect(0, y, canvas.width, 8);
        }
        pen.font = 'bold 28px sans-serif';
        pen.fillStyle = 'white';
        pen.fillText(brand, 6, 60, canvas.width - 12);
        return [id, canvas.toDataURL('image/jpeg', 0.8)];
      }),
    products,
  );
  await page.close();
  return new Map(shots);
}

/** Prints with no network, on the paper that the document itself asks for. */
export async function printToPdf(browser: Browser, html: string) {
  const page = await browser.newPage({ offline: true });
  await page.setContent(html);
  return page.pdf({ preferCSSPageSize: true }).finally(() => page.close());
}

/** Each page's size in points, and its lines of text. */
export async function readPdf(bytes: Buffer) {
  const pdf = await requireOutsideJest<typeof Unpdf>('unpdf').getDocumentProxy(new Uint8Array(bytes));
  const pages = [];
  for (let number = 1; number <= pdf.numPages; number++) {
    const page = await pdf.getPage(number);
    const { width, height } = page.getViewport({ scale: 1 });
    const { items } = await page.getTextContent();
    const text = items.map((item) => ('str' in item ? item.str + (item.hasEOL ? '\n' : '') : '')).join('');
    pages.push({ size: [Math.round(width), Math.round(height)], text, lines: text.split('\n') });
  }
  await pdf.destroy();
  return pages;
}

/** The lines of a list page that hold a UPC. */
export function listRows({ lines }: { lines: string[] }) {
  return lines.filter((line) => /\d{13}/.test(line));
}

export const A4_LANDSCAPE = [842, 595];
