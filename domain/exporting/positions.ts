import {
  fromTheFloor,
  isPegboard,
  planOf,
  topOf,
  type FixtureLayout,
  type Plan,
  type SegmentLayout,
} from '@/domain/layout';
import { holdsPositions, toCm, type PlanogramRows, type Store } from '@/domain/rows';
import { exactAmount, type OutCell } from '@/domain/sheets';
import type { Units } from '@/domain/units';

import { productCells, productHeaders } from './lists';

/** From the floor up. Signs and obstructions come last, so that shelves have the numbers that people give them. */
function fixturesInListOrder({ fixtures }: SegmentLayout): FixtureLayout[] {
  const rank = ({ fixture }: FixtureLayout): number => Number(!holdsPositions(fixture.type));
  return [...fixtures].sort((one, other) => rank(one) - rank(other) || fromTheFloor(one, other));
}

export function positionHeaders(units: Units): string[] {
  const lengths = (...names: string[]): string[] => names.map((name) => `${name} (${units})`);
  return [
    ...['Store', 'Planogram', 'Segment', 'Shelf', 'Position', 'Facings', 'Facings high', 'Facings deep', 'Orientation'],
    ...productHeaders(units),
    ...lengths('X on fixture', 'Y on fixture'),
    ...['Fixture type', ...lengths('Fixture X', 'Fixture Y', 'Fixture width', 'Fixture height', 'Fixture depth')],
    ...[...lengths('Peg pitch'), 'Sign text', ...lengths('Segment width', 'Segment height')],
    ...['Planogram category', 'Planogram status', 'Planogram ID'],
  ];
}

function blanks(count: number): null[] {
  return Array.from({ length: count }, () => null);
}

const [POSITION_CELLS, FIXTURE_CELLS] = [15, 8];

/** A row for each position as it is drawn, and one for each empty fixture or segment: all that an import needs. */
export function positionRows(source: PlanogramRows, store: Store, units: Units): OutCell[][] {
  const { planogram, segments }: Plan = planOf(source);
  const amounts = (...lengths: (number | null)[]): OutCell[] => lengths.map((cm) => cm && exactAmount(cm, units));

  function stockOf({ fixture, positions }: FixtureLayout): OutCell[][] {
    if (positions.length === 0) return [blanks(POSITION_CELLS)];
    return positions.map((item, at) => {
      const { facingsWide, facingsHigh, facingsDeep, orientation } = item.position;
      const place = amounts(toCm(item.x), isPegboard(fixture.type) ? toCm(topOf(item)) : null);
      return [
        at + 1,
        facingsWide,
        facingsHigh,
        facingsDeep,
        orientation,
        ...productCells(item.product, units),
        ...place,
      ];
    });
  }

  return segments.flatMap((segment, index) => {
    const start = [{ code: store.code }, planogram.name, index + 1];
    const end = [
      ...amounts(segment.segment.widthCm, segment.segment.heightCm),
      ...[planogram.category, planogram.status, planogram.id],
    ];
    if (segment.fixtures.length === 0) return [[...start, ...blanks(1 + POSITION_CELLS + FIXTURE_CELLS), ...end]];
    return fixturesInListOrder(segment).flatMap((layout, at) => {
      const { type, xCm, yCm, widthCm, heightCm, depthCm, pegPitchCm, text } = layout.fixture;
      const fixture = [type, ...amounts(xCm, yCm, widthCm, heightCm, depthCm, pegPitchCm), text];
      return stockOf(layout).map((stock) => [...start, at + 1, ...stock, ...fixture, ...end]);
    });
  });
}
