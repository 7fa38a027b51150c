import { groupBy } from '@/domain/group-by';

import type { Place } from './find';
import { compareText, isPegboard, topOf } from './geometry';
import { nearestPeg, pegGridOf } from './pegboard';
import type { FixtureLayout, Plan, PositionLayout, SegmentLayout } from './types';

/** Both sorts of pegboard are counted together. */
export const FIXTURE_KINDS = ['shelf', 'pegboard', 'obstruction', 'sign', 'bin', 'chest', 'bar'] as const;

export type FixtureKind = (typeof FIXTURE_KINDS)[number];

/** A place as someone in the aisle counts it. Every number starts at 1. */
export interface Address {
  /** From the left. */
  segment: number;
  /** Among those of its kind in the segment: from the floor, and at one height from the left. */
  fixture?: { kind: FixtureKind; number: number };
  /** On pegs, the hole that its top left corner is nearest to: rows from the top, columns from the left. */
  position?: { fromLeft: number } | { row: number; column: number };
}

function kindOf({ fixture: { type } }: FixtureLayout): FixtureKind {
  return type === 'pegboard_multi' || type === 'pegboard_single' ? 'pegboard' : type;
}

export function fromTheFloor(one: FixtureLayout, other: FixtureLayout): number {
  return one.y - other.y || one.x - other.x || compareText(one.fixture.id, other.fixture.id);
}

function numbersOf({ fixtures }: SegmentLayout): Map<string, number> {
  const kinds = [...groupBy([...fixtures].sort(fromTheFloor), kindOf).values()];
  return new Map(kinds.flatMap((ofKind) => ofKind.map(({ fixture }, at) => [fixture.id, at + 1] as const)));
}

/** A comparison asks for the address of every fixture. */
const knownNumbers = new WeakMap<SegmentLayout, Map<string, number>>();

function fixtureAddress(segment: SegmentLayout, own: FixtureLayout): Address['fixture'] {
  const numbers = knownNumbers.get(segment) ?? numbersOf(segment);
  knownNumbers.set(segment, numbers);
  return { kind: kindOf(own), number: numbers.get(own.fixture.id) as number };
}

function positionAddress({ fixture, positions }: FixtureLayout, item: PositionLayout): Address['position'] {
  if (!isPegboard(fixture.type)) return { fromLeft: positions.indexOf(item) + 1 };
  const grid = pegGridOf(fixture);
  const peg = nearestPeg(grid, { x: Math.max(0, item.x), y: topOf(item) });
  return { row: (grid.top - peg.y) / grid.pitch + 1, column: peg.x / grid.pitch + 1 };
}

/** `place` is one of this `plan`. */
export function addressOf(plan: Plan, { segment, fixture, position }: Place): Address {
  return {
    segment: plan.segments.indexOf(segment) + 1,
    fixture: fixture && fixtureAddress(segment, fixture),
    position: fixture && position && positionAddress(fixture, position),
  };
}
