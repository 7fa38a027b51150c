import { toLength, type Fixture, type Length } from '@/domain/rows';

import { clamp, greatest, overlap, rightOf, shareRows, sum, topOf } from './geometry';
import { firstGap } from './settle';
import type { Box, Point } from './types';

export const DEFAULT_PEG_PITCH_CM = 2.54;

export interface PegGrid {
  pitch: Length;
  /** The board's size in whole cells, as a length. */
  width: Length;
  top: Length;
  singleRow: boolean;
}

export function pegGridOf(fixture: Fixture): PegGrid {
  const pitch = toLength(fixture.pegPitchCm ?? DEFAULT_PEG_PITCH_CM);
  const wholeCells = (cm: number): Length => Math.floor(toLength(cm) / pitch) * pitch;
  return {
    pitch,
    width: wholeCells(fixture.widthCm),
    top: wholeCells(fixture.heightCm),
    singleRow: fixture.type === 'pegboard_single',
  };
}

/** The peg nearest to `point`; a tie snaps up. It is always in one of the board's rows, but may be past its side. */
export function nearestPeg(grid: PegGrid, point: Point): Point {
  const snap = (length: Length): Length => Math.floor(length / grid.pitch + 0.5) * grid.pitch;
  return { x: snap(point.x), y: grid.singleRow ? grid.top : clamp(snap(point.y), 0, grid.top) };
}

/** The box of something that hangs by its top left corner. */
export function hungFrom(peg: Point, size: Pick<Box, 'width' | 'height'>): Box {
  return { x: peg.x, y: peg.y - size.height, width: size.width, height: size.height };
}

/** The whole cells that a hanging box covers. */
function cellsUnder(grid: PegGrid, box: Box): Box {
  const cover = (length: Length): Length => Math.ceil(length / grid.pitch) * grid.pitch;
  return hungFrom({ x: box.x, y: topOf(box) }, { width: cover(box.width), height: cover(box.height) });
}

export function passesSide(grid: PegGrid, box: Box): boolean {
  return box.x < 0 || rightOf(box) > grid.width;
}

/** Mirrors whole cells, since mirroring centimetres and then snapping makes overlaps. */
export function mirroredPegX(grid: PegGrid, box: Box): Length {
  return grid.width - rightOf(cellsUnder(grid, box));
}

/** The boxes that overlap another or pass the side. Corners sit on pegs, so boxes overlap just when their cells do. */
export function clashing<T extends Box>(grid: PegGrid, boxes: readonly T[]): Set<T> {
  const found = new Set(boxes.filter((box) => passesSide(grid, box)));
  let reaching: T[] = [];
  for (const box of [...boxes].sort((one, other) => one.x - other.x)) {
    reaching = reaching.filter((earlier) => rightOf(earlier) > box.x);
    for (const earlier of reaching) {
      if (overlap(earlier, box)) found.add(earlier).add(box);
    }
    reaching.push(box);
  }
  return found;
}

/** The summed width of the boxes that hang across the row just below `y`. */
export function usedInRow(boxes: readonly Box[], y: Length): Length {
  return sum(boxes, (box) => (box.y < y && y <= topOf(box) ? box.width : 0));
}

export function usedInFullestRow(boxes: readonly Box[]): Length {
  return greatest([...new Set(boxes.map(topOf))], (y) => usedInRow(boxes, y));
}

/** The first peg from the top left on which `size` hangs clear of `boxes`. */
export function firstFreePeg(grid: PegGrid, boxes: readonly Box[], size: Pick<Box, 'width' | 'height'>): Point | null {
  const taken = boxes.map((box) => cellsUnder(grid, box)).sort((one, other) => one.x - other.x);
  // Room only opens at the top, or right under something.
  const lowerRows = grid.singleRow ? [] : taken.map((cells) => cells.y).filter((y) => y > 0);
  for (const y of [...new Set([grid.top, ...lowerRows])].sort((one, other) => other - one)) {
    const wanted = cellsUnder(grid, hungFrom({ x: 0, y }, size));
    const inTheRow = taken.filter((cells) => shareRows(cells, wanted));
    const x = firstGap(inTheRow, wanted.width, grid.width);
    if (x !== null) return { x, y };
  }
  return null;
}
