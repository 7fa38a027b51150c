import { randomUUID } from 'node:crypto';

import {
  addFixture,
  addPosition,
  closeGaps,
  createPlanogram,
  setFacings,
  type Accepted,
  type EditResult,
  type FixturePatch,
} from '@/domain/editing';
import {
  facingsThatFit,
  findPosition,
  greatest,
  isPegboard,
  planOf,
  sum,
  withChanges,
  type Plan,
} from '@/domain/layout';
import type { Fields, FixtureType, Planogram, Product } from '@/domain/rows';

import type { Aisle, Bay, Tier } from './aisles';
import type { Range } from './ranges';

/** All in centimetres. */
const BAY = { width: 120, height: 200, plinth: 6, sign: 13, pillar: 16 };
const THICKNESS = { shelf: 3, bar: 2 };
/** How far a pegboard, bin or chest reaches past each row of its products. */
const RIM = { pegboard_single: 4, pegboard_multi: 3, bin: 2, chest: 12 };

export type Catalogue = ReadonlyMap<Range, Product[]>;

export function accepted(result: EditResult): Accepted {
  if (!result.ok) throw new Error(`The demo's layout was refused: ${JSON.stringify(result.refusal)}`);
  return result;
}

/** The fixture's own height, and the height that it takes with its products. */
function heightsOf({ type, ranges, facingsHigh }: Tier): { own: number; taken: number } {
  const goods = (range: Range): number => range.sizeCm[1] * facingsHigh;
  if (type === 'shelf' || type === 'bar')
    return { own: THICKNESS[type], taken: THICKNESS[type] + greatest(ranges, goods) };
  const own = Math.ceil(sum(ranges, (range) => goods(range) + RIM[type]));
  return { own, taken: own };
}

/** Makes a planogram with the edits that a user would make. */
class Merchandiser {
  constructor(
    public plan: Plan,
    private readonly catalogue: Catalogue,
  ) {}

  /** Stacks the tiers from the plinth to the sign, with the spare height shared evenly. */
  fitOut(segmentId: string, { sign, tiers, obstructed }: Bay): void {
    const top = BAY.height - BAY.sign;
    this.mount(segmentId, 'sign', { xCm: 0, yCm: top, widthCm: BAY.width, heightCm: BAY.sign, text: sign });
    const gap = (top - BAY.plinth - sum(tiers, (tier) => heightsOf(tier).taken)) / tiers.length;
    let floor = BAY.plinth;
    for (const tier of [...tiers].reverse()) {
      const { own, taken } = heightsOf(tier);
      const widthCm = obstructed && floor === BAY.plinth ? BAY.width - BAY.pillar : BAY.width;
      if (widthCm < BAY.width) {
        this.mount(segmentId, 'obstruction', { xCm: widthCm, widthCm: BAY.pillar, heightCm: floor + taken });
      }
      const yCm = Math.round(tier.type === 'bar' ? floor + taken - own + gap / 2 : floor);
      this.stock(this.mount(segmentId, tier.type, { xCm: 0, yCm, widthCm, heightCm: own }), tier);
      floor += taken + gap;
    }
  }

  /** Returns the id of the item that the edit is about. */
  private apply(result: EditResult): string {
    const { changeSet, products } = accepted(result);
    this.plan = withChanges(this.plan, changeSet.changes, products);
    return changeSet.action.rowId;
  }

  private mount(segmentId: string, type: FixtureType, fields: FixturePatch): string {
    return this.apply(addFixture(this.plan, segmentId, type, randomUUID, fields));
  }

  private stock(fixtureId: string, { type, ranges, facingsHigh, overfull }: Tier): void {
    const { widthCm = 0, depthCm = 0 } = this.plan.rows.fixtures.get(fixtureId) ?? {};
    const ids = ranges.flatMap((range) =>
      (this.catalogue.get(range) ?? []).map((product, _, row) => {
        const id = this.apply(addPosition(this.plan, fixtureId, product, randomUUID));
        // Neighbours on pegs never move, so each takes its share of the row before the next is hung.
        const facingsWide = isPegboard(type) ? Math.floor(widthCm / row.length / product.widthCm) : 1;
        const facingsDeep = Math.floor(depthCm / product.depthCm);
        return this.apply(setFacings(this.plan, id, { facingsWide, facingsHigh, facingsDeep }));
      }),
    );
    let growing = ids;
    while (growing.length > 0) growing = growing.filter((id) => this.addFacing(id));
    for (const id of overfull ? ids.slice(-1) : []) this.addFacing(id, { evenIfFull: true });
    this.apply(closeGaps(this.plan, fixtureId));
  }

  private addFacing(positionId: string, { evenIfFull = false } = {}): boolean {
    const place = findPosition(this.plan, positionId);
    if (!place || (!evenIfFull && facingsThatFit(place.fixture, place.position) === 0)) return false;
    this.apply(setFacings(this.plan, positionId, { facingsWide: place.position.position.facingsWide + 1 }));
    return true;
  }
}

export function buildPlanogram(
  { name, category, bays }: Aisle,
  given: Pick<Fields<'planograms'>, 'storeId' | 'status'>,
  catalogue: Catalogue,
): Plan {
  const fields = { ...given, name, category, widthCm: BAY.width * bays.length, heightCm: BAY.height };
  const { changes } = accepted(createPlanogram(fields, randomUUID, bays.length)).changeSet;
  const planogram = changes[0]?.after as Planogram;
  const segments = changes.flatMap((change) => (change.table === 'segments' && change.after) || []);
  const merchandiser = new Merchandiser(
    planOf({ planogram, segments, fixtures: [], positions: [], products: [] }),
    catalogue,
  );
  for (const [at, bay] of bays.entries()) merchandiser.fitOut(segments[at]?.id ?? '', bay);
  return merchandiser.plan;
}
