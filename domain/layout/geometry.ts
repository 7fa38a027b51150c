import { toLength, type Fixture, type FixtureType, type Length } from '@/domain/rows';

import type { Box, Point } from './types';

export function clamp(value: number, least: number, most: number): number {
  return Math.max(least, Math.min(value, most));
}

export function sum<T>(items: readonly T[], amountOf: (item: T) => number): number {
  return items.reduce((total, item) => total + amountOf(item), 0);
}

/** The greatest amount, or 0 when none is above it. */
export function greatest<T>(items: readonly T[], amountOf: (item: T) => number): number {
  return items.reduce((most, item) => Math.max(most, amountOf(item)), 0);
}

/** By code unit, since a locale's order would differ between devices. */
export function compareText(one: string, other: string): number {
  return one < other ? -1 : one > other ? 1 : 0;
}

export function rightOf(box: Box): Length {
  return box.x + box.width;
}

export function topOf(box: Box): Length {
  return box.y + box.height;
}

export function shareColumns(one: Box, other: Box): boolean {
  return one.x < rightOf(other) && other.x < rightOf(one);
}

export function shareRows(one: Box, other: Box): boolean {
  return one.y < topOf(other) && other.y < topOf(one);
}

/** Boxes that only touch do not overlap. */
export function overlap(one: Box, other: Box): boolean {
  return shareColumns(one, other) && shareRows(one, other);
}

export function shifted(box: Box, by: Point): Box {
  return { x: box.x + by.x, y: box.y + by.y, width: box.width, height: box.height };
}

export function mirroredX(item: Box, containerWidth: Length): Length {
  return containerWidth - item.x - item.width;
}

export function isPegboard(type: FixtureType): boolean {
  return type === 'pegboard_multi' || type === 'pegboard_single';
}

export function fixtureBox(fixture: Fixture): Box {
  return {
    x: toLength(fixture.xCm),
    y: toLength(fixture.yCm),
    width: toLength(fixture.widthCm),
    height: toLength(fixture.heightCm),
  };
}

/** The nearest whole number of `step`s. */
export function roundedTo(length: Length, step: Length): Length {
  return Math.round(length / step) * step + 0;
}
