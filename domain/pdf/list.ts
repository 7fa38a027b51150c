import { fixtureWarnings, positionWarnings, type Warning } from '@/domain/analysis';
import { addressOf, isPegboard, rightOf, topOf } from '@/domain/layout';
import { toCm, type Length } from '@/domain/rows';
import { formatAmount } from '@/domain/units';

import { embeddedImage } from './draw-position';
import { element, escaped } from './markup';
import { BODY, LIST } from './paper';
import { rectangle } from './shapes';
import type { ColumnName, Entry, Job } from './types';

const ROWS_PER_PAGE = Math.floor((BODY.height - LIST.headingHeight) / LIST.rowHeight);

interface Column {
  name: ColumnName | 'image';
  /** In pixels. The product's name takes what the others leave. */
  width?: number;
  cell: (entry: Entry, job: Job) => string;
  /** Without one, it is always shown. */
  needed?: (entry: Entry, job: Job) => boolean;
}

/** Rows have one height, so a text of more than `letters` letters is set smaller. */
function words(text: string, letters = Infinity): string {
  // This fits in the widest letters too, and every further box slows the printing of a long list.
  if (text.length <= letters / 2) return escaped(text);
  return element('div', text.length > letters ? { class: 'long' } : {}, escaped(text));
}

function length(amountOf: (entry: Entry) => Length): Column['cell'] {
  return (entry, { units }) => formatAmount(toCm(amountOf(entry)), units);
}

/** Of its peg, or else of the foot of its fixture. */
function aboveFloor({ fixture, position }: Entry): Length {
  return fixture.y + (isPegboard(fixture.fixture.type) ? topOf(position) : 0);
}

function isTurned({ position }: Entry): boolean {
  return position.position.orientation !== 'front';
}

/** An overflow goes with what sticks out, and an overlap with the fixture's first row. */
function warningsOf({ fixture, position }: Entry): Warning[] {
  const ofFixture = fixtureWarnings(fixture).filter(({ code }) =>
    code === 'overflow' ? rightOf(position) > fixture.width : position === fixture.positions[0],
  );
  return [...ofFixture, ...positionWarnings(position)];
}

function thumbnail({ position }: Entry, { imageIds }: Job): string {
  const size = { width: LIST.imageSize, height: LIST.imageSize };
  const imageId = imageIds.get(position.product.id);
  if (!imageId) return element('svg', size, rectangle('missing', { x: 0, y: 0, ...size }));
  const { widthCm, heightCm } = position.product;
  const scale = LIST.imageSize / Math.max(widthCm, heightCm);
  const [width, height] = [widthCm * scale, heightCm * scale];
  const area = { x: (size.width - width) / 2, y: (size.height - height) / 2, width, height };
  return element('svg', size, embeddedImage(imageId, area));
}

const COLUMNS: Column[] = [
  { name: 'done', width: LIST.rowHeight, cell: () => '' },
  { name: 'number', width: 38, cell: ({ number }) => String(number) },
  { name: 'place', width: 190, cell: (entry, { plan, texts }) => words(texts.place(addressOf(plan, entry)), 70) },
  { name: 'image', width: LIST.imageSize + 2, cell: thumbnail, needed: (_, { imageIds }) => imageIds.size > 0 },
  { name: 'product', cell: ({ position }) => words(position.product.name, 56) },
  { name: 'brand', width: 92, cell: ({ position }) => words(position.product.brand, 22) },
  { name: 'upc', width: 100, cell: ({ position }) => escaped(position.product.upc) },
  {
    name: 'turned',
    width: 62,
    needed: isTurned,
    cell: (entry, { texts }) => escaped(texts.orientation(entry.position.position.orientation)),
  },
  { name: 'x', width: 52, cell: length(({ position }) => position.x) },
  { name: 'y', width: 52, cell: length(aboveFloor) },
  { name: 'width', width: 50, cell: length(({ position }) => position.width) },
  { name: 'wide', width: 52, cell: ({ position }) => String(position.position.facingsWide) },
  { name: 'high', width: 36, cell: ({ position }) => String(position.position.facingsHigh) },
  { name: 'deep', width: 38, cell: ({ position }) => String(position.position.facingsDeep) },
  {
    name: 'notes',
    width: 112,
    needed: (entry) => warningsOf(entry).length > 0,
    cell: (entry, { texts }) => words(warningsOf(entry).map(texts.warning).join(', '), 28),
  },
];

/** One table per page, each with its headings: WebKit does not repeat those of a table that it breaks itself. */
export function listTables(job: Job): string[] {
  const entries = [...job.entries.values()];
  const columns = COLUMNS.filter(({ needed }) => !needed || entries.some((entry) => needed(entry, job)));
  const headings = columns.map(({ name, width }) =>
    element(
      'th',
      { class: name, ...(width && { style: `width:${width}px` }) },
      name === 'image' ? '' : escaped(job.texts.columns[name]),
    ),
  );
  const head = element('thead', {}, element('tr', {}, ...headings));
  const rows = entries.map((entry) =>
    element(
      'tr',
      entry.position === entry.fixture.positions[0] ? { class: 'first' } : {},
      ...columns.map(({ name, cell }) => element('td', { class: name }, cell(entry, job))),
    ),
  );
  return Array.from({ length: Math.ceil(rows.length / ROWS_PER_PAGE) }, (_, page) =>
    element('table', {}, head, element('tbody', {}, ...rows.slice(page * ROWS_PER_PAGE, (page + 1) * ROWS_PER_PAGE))),
  );
}
