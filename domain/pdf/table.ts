import type { Product } from '@/domain/rows';

import { embeddedImage } from './draw-position';
import { element, escaped } from './markup';
import { LIST } from './paper';
import { rectangle } from './shapes';
import type { ColumnName, Job } from './types';

export interface Column<Row> {
  name: ColumnName | 'image';
  /** In pixels. The product's name takes what the others leave. */
  width?: number;
  cell: (row: Row, job: Job) => string;
  /** Without one, it is always shown. */
  needed?: (row: Row, job: Job) => boolean;
}

export interface Table<Row> {
  style: 'list' | 'steps';
  columns: readonly Column<Row>[];
  rows: readonly Row[];
  /** Such a row gets a firm line above it. */
  startsFixture: (row: Row) => boolean;
}

/** Rows have one height, so a text of more than `letters` letters is set smaller. */
export function words(text: string, letters = Infinity): string {
  // This fits in the widest letters too, and every further box slows the printing of a long list.
  if (text.length <= letters / 2) return escaped(text);
  return element('div', text.length > letters ? { class: 'long' } : {}, escaped(text));
}

export function thumbnail({ id, widthCm, heightCm }: Product, { imageIds }: Job): string {
  const size = { width: LIST.imageSize, height: LIST.imageSize };
  const imageId = imageIds.get(id);
  if (!imageId) return element('svg', size, rectangle('missing', { x: 0, y: 0, ...size }));
  const scale = LIST.imageSize / Math.max(widthCm, heightCm);
  const [width, height] = [widthCm * scale, heightCm * scale];
  const area = { x: (size.width - width) / 2, y: (size.height - height) / 2, width, height };
  return element('svg', size, embeddedImage(imageId, area));
}

/** Makes any stretch of the rows a table with headings: WebKit does not repeat those of a table that it breaks itself. */
export function stretchesOf<Row>(
  { style, columns: all, rows, startsFixture }: Table<Row>,
  job: Job,
): (start: number, count: number) => string {
  const columns = all.filter(({ needed }) => !needed || rows.some((row) => needed(row, job)));
  const headings = columns.map(({ name, width }) =>
    element(
      'th',
      { class: name, ...(width && { style: `width:${width}px` }) },
      name === 'image' ? '' : escaped(job.texts.columns[name]),
    ),
  );
  const head = element('thead', {}, element('tr', {}, ...headings));
  const tableRow = (row: Row): string =>
    element(
      'tr',
      startsFixture(row) ? { class: 'first' } : {},
      ...columns.map(({ name, cell }) => element('td', { class: name }, cell(row, job))),
    );
  return (start, count) =>
    element('table', { class: style }, head, element('tbody', {}, ...rows.slice(start, start + count).map(tableRow)));
}
