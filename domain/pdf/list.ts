import { fixtureWarnings, positionWarnings, type Warning } from '@/domain/analysis';
import { addressOf, isPegboard, rightOf, topOf } from '@/domain/layout';
import { toCm, type Length } from '@/domain/rows';
import { formatAmount } from '@/domain/units';

import { escaped } from './markup';
import { BODY, LIST } from './paper';
import { stretchesOf, thumbnail, words, type Column } from './table';
import type { Entry, Job, Page } from './types';

const ROWS_PER_PAGE = Math.floor((BODY.height - LIST.headingHeight) / LIST.rowHeight);

function length(amountOf: (entry: Entry) => Length): Column<Entry>['cell'] {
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

const COLUMNS: Column<Entry>[] = [
  { name: 'done', width: LIST.rowHeight, cell: () => '' },
  { name: 'number', width: 38, cell: ({ number }) => String(number) },
  { name: 'place', width: 190, cell: (entry, { plan, texts }) => words(texts.place(addressOf(plan, entry)), 70) },
  {
    name: 'image',
    width: LIST.imageSize + 2,
    cell: ({ position }, job) => thumbnail(position.product, job),
    needed: (_, { imageIds }) => imageIds.size > 0,
  },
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

export function listPages(job: Job): Page[] {
  const rows = [...job.entries.values()];
  const startsFixture = ({ fixture, position }: Entry): boolean => position === fixture.positions[0];
  const stretch = stretchesOf({ style: 'list', columns: COLUMNS, rows, startsFixture }, job);
  return Array.from({ length: Math.ceil(rows.length / ROWS_PER_PAGE) }, (_, page) => ({
    body: stretch(page * ROWS_PER_PAGE, ROWS_PER_PAGE),
    note: job.texts.listNote,
  }));
}
