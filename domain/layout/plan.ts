import type { RowChange } from '@/domain/editing/change-set';
import { groupBy } from '@/domain/group-by';
import {
  sameVersion,
  toLength,
  type Fixture,
  type Planogram,
  type PlanogramRows,
  type Position,
  type Product,
  type Row,
  type TableName,
} from '@/domain/rows';

import { compareText, greatest } from './geometry';
import { layOutSegment, type Family } from './segment-layout';
import type { Plan, PlanRows } from './types';

function familyOf(rows: PlanRows, fixtures: Iterable<Fixture>, positions: Iterable<Position>): Family {
  return {
    rows,
    fixturesOf: groupBy(fixtures, (fixture) => fixture.segmentId),
    positionsOf: groupBy(positions, (position) => position.fixtureId),
  };
}

function layOut(planogram: Planogram, rows: PlanRows, earlier?: Plan): Plan {
  const family = familyOf(rows, rows.fixtures.values(), rows.positions.values());
  const known = new Map(earlier?.segments.map((layout) => [layout.segment.id, layout]));
  let width = 0;
  const segments = [...rows.segments.values()]
    .sort((one, other) => one.index - other.index || compareText(one.id, other.id))
    .map((segment) => {
      const layout = layOutSegment(segment, width, family, known.get(segment.id));
      width += layout.width;
      return layout;
    });
  return {
    planogram,
    rows,
    segments,
    width: width || toLength(planogram.widthCm),
    height: greatest(segments, (segment) => segment.height) || toLength(planogram.heightCm),
  };
}

function keptRow<T extends Row>(table: TableName, earlier: T | undefined, row: T): T {
  return earlier && sameVersion(table, earlier, row) ? earlier : row;
}

function byId<T extends Row>(table: TableName, rows: readonly T[], earlier?: ReadonlyMap<string, T>): Map<string, T> {
  return new Map(rows.map((row) => [row.id, keptRow(table, earlier?.get(row.id), row)]));
}

/** Given the `earlier` plan of the same planogram, whatever has not changed keeps its identity. */
export function planOf(source: PlanogramRows, earlier?: Plan): Plan {
  const known = earlier?.rows;
  const rows: PlanRows = {
    segments: byId('segments', source.segments, known?.segments),
    fixtures: byId('fixtures', source.fixtures, known?.fixtures),
    positions: byId('positions', source.positions, known?.positions),
    // Products that are no longer placed stay, since an undo may place them again.
    products: new Map([...(known?.products ?? []), ...byId('products', source.products, known?.products)]),
  };
  return layOut(keptRow('planograms', earlier?.planogram, source.planogram), rows, earlier);
}

function changedTable<T extends Row>(
  table: keyof PlanRows,
  rows: ReadonlyMap<string, T>,
  changes: readonly RowChange[],
): ReadonlyMap<string, T> {
  let copy: Map<string, T> | undefined;
  for (const change of changes) {
    if (change.table !== table) continue;
    copy ??= new Map(rows);
    if (change.after) copy.set(change.id, change.after as T);
    else copy.delete(change.id);
  }
  return copy ?? rows;
}

/**
 * The usual tap changes positions within their fixtures. Only their segments need a look then,
 * however large the planogram. Null for any other change.
 */
function withPositionsChanged(plan: Plan, rows: PlanRows, changes: readonly RowChange[]): Plan | null {
  const segmentIds = new Set<string | undefined>();
  for (const { table, id, after } of changes) {
    const held = plan.rows.positions.get(id);
    if (table !== 'positions' || !held || !rows.products.has(held.productId)) return null;
    if (after?.fixtureId !== held.fixtureId) return null;
    segmentIds.add(rows.fixtures.get(held.fixtureId)?.segmentId);
  }
  const segments = plan.segments.map((layout) => {
    if (!segmentIds.has(layout.segment.id)) return layout;
    const fixtures = layout.fixtures.map(({ fixture }) => fixture);
    const positions = layout.fixtures.flatMap((fixture) =>
      fixture.positions.flatMap(({ position }) => rows.positions.get(position.id) ?? []),
    );
    return layOutSegment(layout.segment, layout.x, familyOf(rows, fixtures, positions), layout);
  });
  return { ...plan, rows, segments };
}

/** The plan after `changes`. `products` are those that the changes place, or that have themselves changed. */
export function withChanges(plan: Plan, changes: readonly RowChange[], products: readonly Product[] = []): Plan {
  const { rows } = plan;
  let { planogram } = plan;
  for (const change of changes) {
    if (change.table === 'planograms' && change.id === planogram.id && change.after) planogram = change.after;
  }
  const next: PlanRows = {
    segments: changedTable('segments', rows.segments, changes),
    fixtures: changedTable('fixtures', rows.fixtures, changes),
    positions: changedTable('positions', rows.positions, changes),
    products:
      products.length > 0 ? new Map([...rows.products, ...byId('products', products, rows.products)]) : rows.products,
  };
  return (products.length === 0 && withPositionsChanged(plan, next, changes)) || layOut(planogram, next, plan);
}

export function rowCount({ rows }: Plan): number {
  return 1 + rows.segments.size + rows.fixtures.size + rows.positions.size;
}
