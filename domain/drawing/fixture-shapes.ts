import { pegGridOf, type Box, type FixtureLayout } from '@/domain/layout';
import { toLength, type Length } from '@/domain/rows';

/** A box in one style. The screen and the PDF each have colours and line widths for every part. */
export type Part =
  'shelf' | 'priceRail' | 'bar' | 'board' | 'rail' | 'bin' | 'binFront' | 'chest' | 'lid' | 'obstruction' | 'overlap';

/** Its box lies tight around the holes. */
export interface Holes extends Box {
  part: 'holes';
  pitch: Length;
}

export interface SignFace extends Box {
  part: 'sign';
  text: string | null;
}

/** Relative to its fixture. */
export type Shape = (Box & { part: Part }) | Holes | SignFace;

/** Each from back to front, with the fixture's products between the two. */
export interface FixtureShapes {
  behind: Shape[];
  inFront: Shape[];
}

/** As a share of the pitch. */
export const HOLE_SIZE = 0.24;

const TALLEST_BIN_FRONT = toLength(6);

function pegboard({ fixture }: FixtureLayout, body: Box): Shape[] {
  const { pitch, singleRow } = pegGridOf(fixture);
  const hole = pitch * HOLE_SIZE;
  const across = (length: Length): Length => (Math.floor((length - hole) / pitch) - 1) * pitch + hole;
  const first = pitch - hole / 2;
  const holes: Holes = {
    part: 'holes',
    pitch,
    x: first,
    y: first,
    width: across(body.width),
    height: across(body.height),
  };
  const rail = Math.min(2 * pitch, body.height);
  const shapes: Shape[] = singleRow
    ? [
        { ...body, part: 'rail', y: body.height - rail, height: rail },
        { ...holes, y: body.height - (rail + hole) / 2, height: hole },
      ]
    : [holes];
  return [{ ...body, part: 'board' }, ...shapes.filter(({ width, height }) => width > 0 && height > 0)];
}

function bodyOf(layout: FixtureLayout, body: Box): Shape[] {
  const { width, height } = body;
  const { type, text } = layout.fixture;
  switch (type) {
    case 'shelf': {
      const inset = Math.min(height / 3, width / 4);
      const priceRail = { x: inset, y: height / 3, width: width - 2 * inset, height: height / 3 };
      return [
        { ...body, part: 'shelf' },
        { ...priceRail, part: 'priceRail' },
      ];
    }
    case 'bar': {
      const bracket = { y: -0.6 * height, width: Math.min(height, width), height: 2.2 * height };
      return [body, { ...bracket, x: 0 }, { ...bracket, x: width - bracket.width }].map((box) => ({
        ...box,
        part: 'bar',
      }));
    }
    case 'pegboard_multi':
    case 'pegboard_single':
      return pegboard(layout, body);
    case 'chest': {
      const lid = { part: 'lid', y: height * (7 / 8), width: width / 2, height: height / 8 } as const;
      return [
        { ...body, part: 'chest' },
        { ...lid, x: 0 },
        { ...lid, x: width / 2 },
      ];
    }
    case 'sign':
      return [{ ...body, part: 'sign', text }];
    case 'bin':
    case 'obstruction':
      return [{ ...body, part: type }];
  }
}

/** What the screen and the PDF both paint for a fixture. */
export function fixtureShapes(layout: FixtureLayout): FixtureShapes {
  const body = { x: 0, y: 0, width: layout.width, height: layout.height };
  const binFront: Shape = { ...body, part: 'binFront', height: Math.min(body.height * 0.3, TALLEST_BIN_FRONT) };
  return {
    behind: [...bodyOf(layout, body), ...(layout.overlaps ? [{ ...body, part: 'overlap' } as const] : [])],
    inFront: layout.fixture.type === 'bin' ? [binFront] : [],
  };
}
