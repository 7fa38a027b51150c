import type { Fixture, Length, Planogram, Position, Product, Segment } from '@/domain/rows';

/** The origin is bottom left, and y runs up. */
export interface Point {
  x: Length;
  y: Length;
}

export interface Box extends Point {
  width: Length;
  height: Length;
}

/** A position as it is drawn, relative to its fixture. */
export interface PositionLayout extends Box {
  position: Position;
  product: Product;
  tooDeepBy: Length;
  tooTallBy: Length;
  obstructed: boolean;
  /** On a pegboard: it overlaps another position of that board, or passes the board's side. */
  clashes: boolean;
  /** It overlaps a position of another fixture. */
  collides: boolean;
}

/** A fixture as it is drawn, relative to its segment. */
export interface FixtureLayout extends Box {
  fixture: Fixture;
  /** In walking order: left to right, and on a pegboard from the top row down. */
  positions: readonly PositionLayout[];
  /** The summed width of its positions; on a pegboard, of the fullest row. */
  used: Length;
  overflow: Length;
  /** It takes the room of another fixture or, as a sign, hides products. */
  overlaps: boolean;
  /** Any of its positions clashes or collides. */
  isCrowded: boolean;
}

/** A segment as it is drawn, relative to the planogram. */
export interface SegmentLayout extends Box {
  segment: Segment;
  /** From the top down. */
  fixtures: readonly FixtureLayout[];
}

export interface PlanRows {
  segments: ReadonlyMap<string, Segment>;
  fixtures: ReadonlyMap<string, Fixture>;
  positions: ReadonlyMap<string, Position>;
  products: ReadonlyMap<string, Product>;
}

/** One planogram in memory. It never changes: an edit makes a new plan that shares all untouched layouts. */
export interface Plan {
  planogram: Planogram;
  rows: PlanRows;
  /** From left to right. */
  segments: readonly SegmentLayout[];
  width: Length;
  height: Length;
}

export interface ItemRef {
  kind: 'position' | 'fixture' | 'segment';
  id: string;
}
