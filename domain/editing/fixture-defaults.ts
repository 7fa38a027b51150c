import {
  clamp,
  DEFAULT_PEG_PITCH_CM,
  greatest,
  isPegboard,
  roundedTo,
  topOf,
  type FixtureLayout,
  type SegmentLayout,
} from '@/domain/layout';
import { toCm, toLength, type Fields, type FixtureType, type Length } from '@/domain/rows';
import { CM_PER_UNIT, type Units } from '@/domain/units';

/** In the units of its table. */
interface Usual {
  /** Without one, it spans its segment. */
  width?: number;
  height: number;
  depth: number;
  /** The height that its products want above it, or below it. */
  above?: number;
  below?: number;
}

/** Round numbers in either system. */
export const USUAL_FIXTURES: Record<Units, Record<FixtureType, Usual>> = {
  cm: {
    shelf: { height: 3, depth: 45, above: 31 },
    bar: { height: 2, depth: 35, above: 4, below: 28 },
    bin: { height: 25, depth: 45, above: 9 },
    chest: { height: 60, depth: 70, above: 8 },
    pegboard_multi: { height: 80, depth: 30 },
    pegboard_single: { height: 26, depth: 30 },
    sign: { width: 80, height: 15, depth: 1 },
    obstruction: { width: 15, height: 60, depth: 15 },
  },
  in: {
    shelf: { height: 1, depth: 18, above: 12 },
    bar: { height: 1, depth: 14, above: 2, below: 11 },
    bin: { height: 10, depth: 18, above: 4 },
    chest: { height: 24, depth: 28, above: 3 },
    pegboard_multi: { height: 32, depth: 12 },
    pegboard_single: { height: 10, depth: 12 },
    sign: { width: 32, height: 6, depth: 0.5 },
    obstruction: { width: 6, height: 24, depth: 6 },
  },
};

/** How far above the floor the lowest fixture goes. */
export const PLINTH: Record<Units, number> = { cm: 10, in: 4 };

/** The others fill a segment from the top. */
const FILLS_FROM_FLOOR: readonly FixtureType[] = ['shelf', 'bin', 'chest'];

function lengthIn(units: Units, amount = 0): Length {
  return toLength(amount * CM_PER_UNIT[units]);
}

/** To what a form shows in full. */
function tidied(length: Length, units: Units): Length {
  return roundedTo(length, lengthIn(units, 0.01));
}

interface Band {
  bottom: Length;
  top: Length;
}

function bandOf(layout: FixtureLayout, units: Units, withHeadroom: boolean): Band {
  const { above, below }: Partial<Usual> = withHeadroom ? USUAL_FIXTURES[units][layout.fixture.type] : {};
  const hanging = greatest(layout.positions, (item) => -item.y);
  return {
    bottom: layout.y - Math.max(lengthIn(units, below), hanging),
    top: layout.y + Math.max(layout.height + lengthIn(units, above), greatest(layout.positions, topOf)),
  };
}

/** From the floor up. */
function freeBands(segment: SegmentLayout, units: Units, withHeadroom: boolean): Band[] {
  const taken = segment.fixtures
    .filter(({ fixture }) => fixture.type !== 'obstruction')
    .map((layout) => bandOf(layout, units, withHeadroom))
    .sort((one, other) => one.bottom - other.bottom);
  const free: Band[] = [];
  let bottom = Math.min(lengthIn(units, PLINTH[units]), tidied(segment.height / 10, units));
  for (const band of [...taken, { bottom: segment.height, top: segment.height }]) {
    if (band.bottom > bottom) free.push({ bottom, top: band.bottom });
    bottom = Math.max(bottom, band.top);
  }
  return free;
}

/** The first free band with room for its products too; failing that, the middle of the tallest free band. */
function freeY(segment: SegmentLayout, type: FixtureType, height: Length, units: Units): Length {
  const above = lengthIn(units, USUAL_FIXTURES[units][type].above);
  const below = lengthIn(units, USUAL_FIXTURES[units][type].below);
  const roomy = freeBands(segment, units, true).filter((band) => band.top - band.bottom >= below + height + above);
  const fromFloor = FILLS_FROM_FLOOR.includes(type);
  const band = fromFloor ? roomy[0] : roomy[roomy.length - 1];
  if (band) return fromFloor ? band.bottom + below : band.top - above - height;

  const bands = freeBands(segment, units, false).sort(
    (one, other) => other.top - other.bottom - (one.top - one.bottom),
  );
  const tallest = bands[0] ?? { bottom: 0, top: segment.height };
  return tidied((tallest.bottom + tallest.top - height) / 2, units);
}

/** A fixture of usable size, placed in free height. */
export function usualFixture(segment: SegmentLayout, type: FixtureType, units: Units = 'cm'): Fields<'fixtures'> {
  const usual = USUAL_FIXTURES[units][type];
  const width = Math.min(segment.width, lengthIn(units, usual.width ?? Infinity));
  const height = Math.min(segment.height, lengthIn(units, usual.height));
  const y = type === 'obstruction' ? 0 : clamp(freeY(segment, type, height, units), 0, segment.height - height);
  const sibling = segment.fixtures.find(({ fixture }) => fixture.type === type)?.fixture;
  return {
    segmentId: segment.segment.id,
    type,
    xCm: toCm(tidied((segment.width - width) / 2, units)),
    yCm: toCm(y),
    widthCm: toCm(width),
    heightCm: toCm(height),
    depthCm: sibling?.depthCm ?? toCm(lengthIn(units, usual.depth)),
    pegPitchCm: isPegboard(type) ? DEFAULT_PEG_PITCH_CM : null,
    text: null,
  };
}
