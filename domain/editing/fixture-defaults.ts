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

interface Usual {
  /** Without one, it spans its segment. */
  widthCm?: number;
  heightCm: number;
  depthCm: number;
  /** The height that its products want above it, or below it. */
  aboveCm?: number;
  belowCm?: number;
  fillsFrom: 'floor' | 'top';
}

const USUAL: Record<FixtureType, Usual> = {
  shelf: { heightCm: 3, depthCm: 45, aboveCm: 31, fillsFrom: 'floor' },
  bar: { heightCm: 2, depthCm: 35, aboveCm: 4, belowCm: 28, fillsFrom: 'top' },
  bin: { heightCm: 25, depthCm: 45, aboveCm: 9, fillsFrom: 'floor' },
  chest: { heightCm: 60, depthCm: 70, aboveCm: 8, fillsFrom: 'floor' },
  pegboard_multi: { heightCm: 80, depthCm: 30, fillsFrom: 'top' },
  pegboard_single: { heightCm: 26, depthCm: 30, fillsFrom: 'top' },
  sign: { widthCm: 80, heightCm: 15, depthCm: 1, fillsFrom: 'top' },
  obstruction: { widthCm: 15, heightCm: 60, depthCm: 15, fillsFrom: 'floor' },
};

const PLINTH = toLength(10);
const FINEST = toLength(0.01);

interface Band {
  bottom: Length;
  top: Length;
}

function bandOf(layout: FixtureLayout, withHeadroom: boolean): Band {
  const { aboveCm = 0, belowCm = 0 }: Partial<Usual> = withHeadroom ? USUAL[layout.fixture.type] : {};
  const below = greatest(layout.positions, (item) => -item.y);
  const above = greatest(layout.positions, topOf);
  return {
    bottom: layout.y - Math.max(toLength(belowCm), below),
    top: layout.y + Math.max(layout.height + toLength(aboveCm), above),
  };
}

/** From the floor up. */
function freeBands(segment: SegmentLayout, withHeadroom: boolean): Band[] {
  const taken = segment.fixtures
    .filter(({ fixture }) => fixture.type !== 'obstruction')
    .map((layout) => bandOf(layout, withHeadroom))
    .sort((one, other) => one.bottom - other.bottom);
  const free: Band[] = [];
  let bottom = Math.min(PLINTH, roundedTo(segment.height / 10, FINEST));
  for (const band of [...taken, { bottom: segment.height, top: segment.height }]) {
    if (band.bottom > bottom) free.push({ bottom, top: band.bottom });
    bottom = Math.max(bottom, band.top);
  }
  return free;
}

/** The first free band with room for its products too; failing that, the middle of the tallest free band. */
function freeY(segment: SegmentLayout, usual: Usual, height: Length): Length {
  const above = toLength(usual.aboveCm ?? 0);
  const below = toLength(usual.belowCm ?? 0);
  const roomy = freeBands(segment, true).filter((band) => band.top - band.bottom >= below + height + above);
  const band = usual.fillsFrom === 'floor' ? roomy[0] : roomy[roomy.length - 1];
  if (band) return usual.fillsFrom === 'floor' ? band.bottom + below : band.top - above - height;

  const bands = freeBands(segment, false).sort((one, other) => other.top - other.bottom - (one.top - one.bottom));
  const tallest = bands[0] ?? { bottom: 0, top: segment.height };
  return roundedTo((tallest.bottom + tallest.top - height) / 2, FINEST);
}

/** A fixture of usable size, placed in free height. */
export function usualFixture(segment: SegmentLayout, type: FixtureType): Fields<'fixtures'> {
  const usual = USUAL[type];
  const width = Math.min(segment.width, toLength(usual.widthCm ?? Infinity));
  const height = Math.min(segment.height, toLength(usual.heightCm));
  const y = type === 'obstruction' ? 0 : clamp(freeY(segment, usual, height), 0, segment.height - height);
  const sibling = segment.fixtures.find(({ fixture }) => fixture.type === type)?.fixture;
  return {
    segmentId: segment.segment.id,
    type,
    xCm: toCm(roundedTo((segment.width - width) / 2, FINEST)),
    yCm: toCm(y),
    widthCm: toCm(width),
    heightCm: toCm(height),
    depthCm: sibling?.depthCm ?? usual.depthCm,
    pegPitchCm: isPegboard(type) ? DEFAULT_PEG_PITCH_CM : null,
    text: null,
  };
}
