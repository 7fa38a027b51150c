import { walkPositions, type Plan } from '@/domain/layout';

import { drawElevation } from './elevation';
import { placedProducts } from './images';
import { listPages } from './list';
import { element, escaped } from './markup';
import { pageWidthOn, stylesFor } from './paper';
import { segmentPage } from './segment-page';
import { stepPages } from './step-lists';
import type { Entry, Job, Page, PdfSource } from './types';

function entriesOf(plan: Plan): Map<string, Entry> {
  return new Map(walkPositions(plan).map((place, at) => [place.position.position.id, { ...place, number: at + 1 }]));
}

/** Holds each image once, as a unit square that every facing and row stretches to its own size. */
function imageLibrary({ plan, options, images }: PdfSource): { markup: string; imageIds: Map<string, string> } {
  const imageIds = new Map<string, string>();
  let squares = '';
  for (const product of options.images ? placedProducts(plan) : []) {
    const href = images.get(product.id);
    if (!href) continue;
    const id = `image-${imageIds.size}`;
    imageIds.set(product.id, id);
    squares += element('image', { id, href, width: 1, height: 1, preserveAspectRatio: 'none' });
  }
  return { markup: element('svg', { class: 'library' }, element('defs', {}, squares)), imageIds };
}

function page({ plan, texts }: Job, { body, note }: Page, at: number, count: number): string {
  const paragraph = (text: string): string => element('p', {}, escaped(text));
  const content = element(
    'article',
    {},
    element(
      'header',
      {},
      element('div', {}, element('h1', {}, escaped(plan.planogram.name)), paragraph(texts.subtitle)),
      element('div', {}, paragraph(texts.summary), paragraph(texts.printed)),
    ),
    element('main', {}, body),
    element('footer', {}, paragraph(note), paragraph(texts.page(at + 1, count))),
  );
  return element('section', {}, content);
}

function pagesOf(job: Job): Page[] {
  const { plan, options, texts } = job;
  if (options.kind === 'pack') return [...plan.segments.map((segment) => segmentPage(job, segment)), ...stepPages(job)];
  return [{ body: drawElevation(job), note: texts.elevationNote }, ...(options.list ? listPages(job) : [])];
}

/** The HTML that becomes the PDF. It breaks its own pages and refers to nothing outside itself. */
export function pdfDocument(source: PdfSource): string {
  const { plan, options, units, texts, steps } = source;
  const { markup, imageIds } = imageLibrary(source);
  const job: Job = { plan, options, units, texts, steps, imageIds, entries: entriesOf(plan) };
  const bodies = pagesOf(job);
  const head = element(
    'head',
    {},
    `<meta charset="utf-8"><meta name="viewport" content="width=${pageWidthOn(options.paper)}">`,
    element('title', {}, escaped(plan.planogram.name)),
    element('style', {}, stylesFor(options.paper)),
  );
  const pages = bodies.map((body, at) => page(job, body, at, bodies.length));
  return `<!DOCTYPE html>${element('html', { lang: texts.language }, head, element('body', {}, markup, ...pages))}`;
}
