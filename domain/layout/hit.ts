import type { Length } from '@/domain/rows';

import { shifted, isPegboard, rightOf, topOf } from './geometry';
import { fixturesBackToFront } from './paint-order';
import type { Box, ItemRef, Plan, Point, SegmentLayout } from './types';

/** 0 inside the box. */
export function distanceTo(box: Box, { x, y }: Point): Length {
  return Math.hypot(Math.max(box.x - x, 0, x - rightOf(box)), Math.max(box.y - y, 0, y - topOf(box)));
}

/** The first item with the least distance. */
export function nearest<T>(items: readonly T[], distanceOf: (item: T) => number): T | undefined {
  let best: T | undefined;
  let least = Infinity;
  for (const item of items) {
    const distance = distanceOf(item);
    if (distance < least) [best, least] = [item, distance];
  }
  return best;
}

export function segmentAt(plan: Plan, x: Length): SegmentLayout | undefined {
  return nearest(plan.segments, (segment) => distanceTo(segment, { x, y: 0 }));
}

interface Target {
  item: ItemRef;
  distance: Length;
}

/** Front to back. A segment lies over the one to its right, as its overflow does. */
function targetsNear(plan: Plan, point: Point, reach: Length): { solid: Target[]; boards: Target[] } {
  const solid: Target[] = [];
  const boards: Target[] = [];
  const offer = (list: Target[], item: ItemRef, distance: Length): unknown =>
    distance <= reach && list.push({ item, distance });
  for (const segment of plan.segments) {
    for (const layout of fixturesBackToFront(segment).reverse()) {
      const box = shifted(layout, segment);
      for (const item of layout.positions) {
        offer(solid, { kind: 'position', id: item.position.id }, distanceTo(shifted(item, box), point));
      }
      const list = isPegboard(layout.fixture.type) ? boards : solid;
      offer(list, { kind: 'fixture', id: layout.fixture.id }, distanceTo(box, point));
    }
  }
  return { solid, boards };
}

/** What a finger means, given that it may miss by `reach`: a shelf's edge is far thinner than a thumb. */
export function itemAt(plan: Plan, point: Point, reach: Length): ItemRef | null {
  const { solid, boards } = targetsNear(plan, point, reach);
  const closest = nearest(solid, ({ distance }) => distance);
  const board = boards.find(({ distance }) => distance === 0);
  // Between its products, little of a pegboard is left to tap.
  const target = board && closest?.item.kind === 'position' && closest.distance > 0 ? board : (closest ?? board);
  if (target) return target.item;
  const segment = plan.segments.find((layout) => distanceTo(layout, point) === 0);
  return segment ? { kind: 'segment', id: segment.segment.id } : null;
}
