import '@/locales';

import i18next from 'i18next';
import type { Browser, Page } from 'playwright-core';
import type * as Unpdf from 'unpdf';

import { planOf } from '@/domain/layout';
import { pdfDocument, type PdfOptions, type PdfSource } from '@/domain/pdf';
import type { PlanogramRows } from '@/domain/rows';
import type { LengthTerms } from '@/domain/units';
import { pdfTexts } from '@/hooks/pdf/pdf-texts';

import { requireOutsideJest } from './outside-jest';
import { aStore } from './rows';

export function documentOf(
  rows: PlanogramRows,
  { steps = null, ...given }: Partial<PdfOptions & Pick<PdfSource, 'steps'>> = {},
  images = new Map<string, string>(),
) {
  const { units } = i18next.options.interpolation!.defaultVariables as LengthTerms;
  const printed = { plan: planOf(rows), steps, units };
  const options: PdfOptions = { kind: 'planogram', images: true, labels: true, list: true, paper: 'A4', ...given };
  const texts = pdfTexts(i18next, { ...printed, store: aStore() }, new Date());
  return pdfDocument({ ...printed, options, images, texts });
}

/**
 * The print dialog is the browser's share sheet. It cannot open here, so this takes what it would be given.
 * The returned function waits for the next document.
 */
export async function catchPrints(page: Page) {
  const jobs = await page.evaluateHandle(() => {
    const channel = new TransformStream<{ html: string; title: string }>();
    const writer = channel.writable.getWriter();
    document.addEventListener(
      'load',
      ({ target }) => {
        if (!(target instanceof HTMLIFrameElement)) return;
        target.contentWindow!.print = () => void writer.write({ html: target.srcdoc, title: document.title });
      },
      true,
    );
    return channel.readable.getReader();
  });
  return () => jobs.evaluate(async (reader) => (await reader.read()).value!);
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
