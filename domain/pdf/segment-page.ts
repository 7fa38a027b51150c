import { addressOf, boxInPlan, extentOf, isPegboard, restingY, settle, type SegmentLayout } from '@/domain/layout';
import { holdsPositions, toCm } from '@/domain/rows';

import { drawSegments } from './elevation';
import { frameAt, GUTTER, type Frame } from './frame';
import { element, escaped } from './markup';
import { BODY, KEY } from './paper';
import { line, path } from './shapes';
import type { Job, Page } from './types';

/** In pixels: room for the fixtures' names at the left of the drawing. */
const NAMES = { width: 84, height: 25 };

const LINES_PER_COLUMN = Math.floor(BODY.height / KEY.lineHeight);
/** With more, the drawing keeps the page to itself. The lists still name every product. */
const MOST_COLUMNS = 2;

function keyColumnsFor({ fixtures }: SegmentLayout): number {
  const lines = fixtures.reduce((count, { positions }) => count + (positions.length && positions.length + 1), 0);
  const columns = Math.ceil(lines / LINES_PER_COLUMN);
  return columns > MOST_COLUMNS ? 0 : columns;
}

/** Pixels per step of a `Length` on the segment's own page. */
export function segmentScale(segment: SegmentLayout): number {
  const { width, height } = extentOf([segment]);
  const across = BODY.width - NAMES.width - GUTTER.right - keyColumnsFor(segment) * KEY.leastWidth;
  return Math.min(across / width, (BODY.height - GUTTER.top - GUTTER.bottom) / height);
}

/** Each fixture's number and height, as near its level as the others allow, with a line to it. */
function fixtureNames({ plan, texts }: Job, segment: SegmentLayout, { areaOf }: Frame): string {
  const named = segment.fixtures
    .filter(({ fixture }) => holdsPositions(fixture.type))
    .map((fixture) => {
      const box = boxInPlan({ segment, fixture });
      const level = isPegboard(fixture.fixture.type) ? fixture.height / 2 : restingY(fixture.fixture, 0);
      const { y } = areaOf({ ...box, y: box.y + level, height: 0 });
      return { fixture, y };
    })
    .sort((one, other) => one.y - other.y);
  const height = Math.min(NAMES.height, BODY.height / named.length);
  const edge = areaOf(segment).x;
  const middle = NAMES.width / 2 - 6;
  return settle(
    named.map((name) => ({ ...name, x: name.y - height / 2, width: height })),
    BODY.height,
  )
    .map(
      ({ fixture, x: top, y }) =>
        line('name', texts.fixture(addressOf(plan, { segment, fixture })), middle, top, height * 0.48) +
        line('caption', texts.length(toCm(fixture.y)), middle, top + height * 0.55, height * 0.36) +
        path('ruler', ['M', NAMES.width - 12, top + height / 2, 'L', edge, y]),
    )
    .join('');
}

/** What stands on each fixture, from the top down. */
function keyOf({ plan, texts, entries }: Job, segment: SegmentLayout): string {
  const cell = (style: string, text: string): string => element('span', { class: style }, escaped(text));
  const lines = segment.fixtures
    .filter(({ positions }) => positions.length > 0)
    .flatMap((fixture) => [
      element('h3', {}, escaped(texts.fixture(addressOf(plan, { segment, fixture })))),
      ...fixture.positions.map(({ position, product }) =>
        element(
          'p',
          {},
          cell('number', String(entries.get(position.id)?.number)),
          cell('product', product.name),
          cell('facings', texts.facings(position)),
        ),
      ),
    ]);
  const columns = Array.from({ length: keyColumnsFor(segment) }, (_, at) =>
    element('div', { class: 'key' }, ...lines.slice(at * LINES_PER_COLUMN, (at + 1) * LINES_PER_COLUMN)),
  );
  return columns.join('');
}

export function segmentPage(job: Job, segment: SegmentLayout): Page {
  const [extent, scale] = [extentOf([segment]), segmentScale(segment)];
  const size = { width: NAMES.width + extent.width * scale + GUTTER.right, height: BODY.height };
  const frame = frameAt(extent, scale, NAMES.width, GUTTER.top);
  const drawing = element('svg', size, fixtureNames(job, segment, frame), drawSegments(job, [segment], frame));
  return { body: element('div', { class: 'spread' }, drawing, keyOf(job, segment)), note: job.texts.segmentNote };
}
