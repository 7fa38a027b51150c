import { toLength, type Cm, type Fixture, type Length } from '@/domain/rows';

import { clamp, greatest, mirroredX, overlap, rightOf, roundedTo, shareRows, sum, topOf } from './geometry';
import { firstGap } from './settle';
import type { Box, Point } from './types';

export const DEFAULT_PEG_PITCH_CM = 2.54;

export interface PegGrid {
  pitch: Length;
  /** The board's size in whole cells, as a length. */
  width: Length;
  top: Length;
  boardWidth: Length;
  singleRow: boolean;
}

export function pegGridOf(fixture: Fixture): PegGrid {
  const pitch = toLength(fixture.pegPitchCm ?? DEFAULT_PEG_PITCH_CM);
  const wholeCells = (cm: Cm): Length => Math.floor(toLength(cm) / pitch) * pitch;
  return {
    pitch,
    width: wholeCells(fixture.widthCm),
    top: wholeCells(fixture.heightCm),
    boardWidth: toLength(fixture.widthCm),
    singleRow: fixture.type === 'pegboard_single',
  };
}

/** The peg nearest to `point`; a tie snaps up. It is always in one of the board's rows, but may be past its side. */
export function nearestPeg(grid: PegGrid, point: Point): Point {
  const snap = (length: Length): Length => roundedTo(length, grid.pitch);
  return { x: snap(point.x), y: grid.singleRow ? grid.top : clamp(snap(point.y), 0, grid.top) };
}

/** The box of something that hangs by its top left corner. */
export function hungFrom(peg: Point, size: Pick<Box, 'width' | 'height'>): Box {
  return { x: peg.x, y: peg.y - size.height, width: size.width, height: size.height };
}

/** The whole cells that a box covers any of. */
function cellsUnder({ pitch }: PegGrid, box: Box): Box {
  const [x, y] = [Math.floor(box.x / pitch) * pitch, Math.floor(box.y / pitch) * pitch];
  const upTo = (length: Length): Length => Math.ceil(length / pitch) * pitch;
  return { x, y, width: upTo(rightOf(box)) - x, height: upTo(topOf(box)) - y };
}

function isOnPegColumn(grid: PegGrid, box: Box): boolean {
  return box.x % grid.pitch === 0;
}

/** How far right a box may be made to reach. From a peg, that is the last whole cell, so that it can be mirrored. */
export function sideFor(grid: PegGrid, box: Box): Length {
  return isOnPegColumn(grid, box) ? grid.width : grid.boardWidth;
}

export function passesSide(grid: PegGrid, box: Box): boolean {
  return box.x < 0 || rightOf(box) > sideFor(grid, box);
}

/**
 * How `boxes` are reflected together. On pegs it is by whole cells, since mirroring lengths and then snapping makes
 * overlaps. With any of them between pegs it is exact, for the same reason.
 */
export function pegMirror(grid: PegGrid, boxes: readonly Box[]): (box: Box) => Length {
  const byCells = boxes.every((box) => isOnPegColumn(grid, box) && !passesSide(grid, box));
  return (box) => (byCells ? mirroredX(cellsUnder(grid, box), grid.width) : mirroredX(box, grid.boardWidth));
}

/** The boxes that overlap another or stick out at a side. */
export function clashing<T extends Box>(grid: PegGrid, boxes: readonly T[]): Set<T> {
  const found = new Set(boxes.filter((box) => box.x < 0 || rightOf(box) > grid.boardWidth));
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

/** The most boxes that hang one above another. */
export function rowsHung(boxes: readonly Box[]): number {
  const edges = boxes.flatMap((box) => [
    { x: box.x, step: 1 },
    { x: rightOf(box), step: -1 },
  ]);
  let [rows, most] = [0, 0];
  for (const { step } of edges.sort((one, other) => one.x - other.x || one.step - other.step)) {
    rows += step;
    most = Math.max(most, rows);
  }
  return most;
}

/** The first peg from the top left on which `size` hangs clear of `boxes`, and no lower than `floor`. */
export function firstFreePeg(
  grid: PegGrid,
  boxes: readonly Box[],
  size: Pick<Box, 'width' | 'height'>,
  floor: Length,
): Point | null {
  const taken = boxes.map((box) => ({ box, cells: cellsUnder(grid, box) }));
  taken.sort((one, other) => one.cells.x - other.cells.x);
  // Room only opens at the top, or right under something.
  const lowerRows = grid.singleRow ? [] : taken.map(({ cells }) => cells.y).filter((y) => y > 0 && y < grid.top);
  for (const y of [...new Set([grid.top, ...lowerRows])].sort((one, other) => other - one)) {
    const wanted = hungFrom({ x: 0, y }, size);
    if (wanted.y < floor) break;
    const inTheRow = taken.filter(({ box }) => shareRows(box, wanted)).map(({ cells }) => cells);
    const x = firstGap(inTheRow, cellsUnder(grid, wanted).width, grid.width);
    if (x !== null) return { x, y };
  }
  return null;
}
