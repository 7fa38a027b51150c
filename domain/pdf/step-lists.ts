import { differencesBetween, PHASE_OF, PHASES, sideOf, type Difference } from '@/domain/compare';
import { addressOf, planOf, type Address, type Plan } from '@/domain/layout';

import { BARCODE, barcode } from './barcode';
import { element, escaped } from './markup';
import { BODY, LIST, STEPS } from './paper';
import { stretchesOf, thumbnail, words, type Column } from './table';
import type { Entry, Job, ListName, Page, StepWords } from './types';

interface Step extends StepWords {
  difference: Difference;
  /** What it leads to in the drawing. */
  entry: Entry | undefined;
}

const COLUMNS: Column<Step>[] = [
  { name: 'done', width: LIST.rowHeight, cell: () => '' },
  { name: 'number', width: 38, cell: ({ entry }) => String(entry?.number ?? '') },
  { name: 'place', width: 240, cell: ({ place }) => words(place, 90) },
  {
    name: 'image',
    width: LIST.imageSize + 2,
    needed: (_, { imageIds }) => imageIds.size > 0,
    cell: ({ entry }, job) => (entry ? thumbnail(entry.position.product, job) : ''),
  },
  { name: 'item', cell: ({ subject }) => words(subject, 90) },
  { name: 'change', width: 300, cell: ({ change }) => words(change, 130) },
  {
    name: 'barcode',
    width: BARCODE.width,
    needed: ({ difference }) => 'product' in difference,
    cell: ({ difference }) => ('product' in difference ? barcode(difference.product.upc) : ''),
  },
];

function fromNothing(plan: Plan): Difference[] {
  const bare = planOf({ planogram: plan.planogram, segments: [], fixtures: [], positions: [], products: [] });
  return differencesBetween(bare, plan);
}

/** The phases of a reset and, on request, all products. With no earlier layout, every product is in the add list. */
function listsOf({ plan, options, steps }: Job): [ListName, Difference[]][] {
  const all = steps ?? fromNothing(plan);
  const lists = PHASES.map((phase): [ListName, Difference[]] => [
    phase,
    all.filter(({ kind }) => PHASE_OF[kind] === phase),
  ]);
  if (steps && options.list) lists.push(['all', fromNothing(plan).filter(({ kind }) => kind === 'added')]);
  return lists.filter(([, differences]) => differences.length > 0);
}

function fixtureKey({ segment, fixture }: Address): string {
  return `${segment} ${fixture?.kind} ${fixture?.number}`;
}

function entryKey(productId: string, address: Address): string {
  return `${productId} ${fixtureKey(address)} ${Object.values(address.position ?? {})}`;
}

/** Each list follows the last on the same page, as long as its title and a row fit. */
export function stepPages(job: Job): Page[] {
  const { plan, texts } = job;
  // By place, since a visit's steps carry the ids of its store's planogram.
  const entries = new Map(
    [...job.entries.values()].map((entry) => [entryKey(entry.position.product.id, addressOf(plan, entry)), entry]),
  );
  const pages: Page[] = [];
  let room = 0;
  for (const [name, differences] of listsOf(job)) {
    const rows = differences.map((difference): Step => {
      const key = 'product' in difference && difference.to && entryKey(difference.product.id, difference.to.address);
      return { ...texts.step(difference, name), difference, entry: key ? entries.get(key) : undefined };
    });
    const fixtures = differences.map((difference) => fixtureKey(sideOf(difference).address));
    const firsts = new Set(rows.filter((_, at) => fixtures[at] !== fixtures[at - 1]));
    const stretch = stretchesOf(
      { style: 'steps', columns: COLUMNS, rows, startsFixture: (row) => firsts.has(row) },
      job,
    );
    for (let start = 0; start < rows.length;) {
      if (room < STEPS.titleHeight + STEPS.headingHeight + STEPS.rowHeight) {
        pages.push({ body: '', note: texts.stepsNote });
        room = BODY.height;
      }
      room -= STEPS.titleHeight + STEPS.headingHeight;
      const count = Math.min(rows.length - start, Math.floor(room / STEPS.rowHeight));
      const title = element('h2', {}, escaped(texts.listTitle(name, rows.length, start > 0)));
      (pages.at(-1) as Page).body += title + stretch(start, count);
      room -= count * STEPS.rowHeight;
      start += count;
    }
  }
  return pages;
}
