import { z } from 'zod';

import { FIXTURE_KINDS } from '@/domain/layout';
import { fixtureFields, positionFields, segmentFields } from '@/domain/rows';

const address = z.object({
  segment: z.int(),
  fixture: z.object({ kind: z.enum(FIXTURE_KINDS), number: z.int() }).optional(),
  position: z.union([z.object({ fromLeft: z.int() }), z.object({ row: z.number(), column: z.number() })]).optional(),
});

/** An item in one of the two plans: its id there, its place, and its box relative to that planogram. */
const side = z.object({
  id: z.string(),
  address,
  box: z.object({ x: z.number(), y: z.number(), width: z.number(), height: z.number() }),
});

/** What is compared of a position, a fixture and a segment. */
export const STANCE = { facingsWide: true, facingsHigh: true, facingsDeep: true, orientation: true } as const;
export const SEGMENT_SIZE = { widthCm: true, heightCm: true } as const;
export const FIXTURE_BUILD = {
  type: true,
  xCm: true,
  yCm: true,
  widthCm: true,
  heightCm: true,
  depthCm: true,
  pegPitchCm: true,
  text: true,
} as const;

const positionSide = side.extend(positionFields.pick(STANCE).shape);
const fixtureSide = side.extend(fixtureFields.pick(FIXTURE_BUILD).shape);
const segmentSide = side.extend(segmentFields.pick(SEGMENT_SIZE).shape);

const product = z.object({ id: z.string(), upc: z.string(), name: z.string() });

/** Visits store these as text, so a released field is never renamed. */
const differenceSchema = z.union([
  z.object({ kind: z.enum(['moved', 'facings', 'turned']), product, from: positionSide, to: positionSide }),
  z.object({ kind: z.literal('added'), product, from: z.null(), to: positionSide }),
  z.object({ kind: z.literal('removed'), product, from: positionSide, to: z.null() }),
  z.object({ kind: z.literal('fixture'), from: fixtureSide.nullable(), to: fixtureSide }),
  z.object({ kind: z.literal('fixture'), from: fixtureSide, to: z.null() }),
  z.object({ kind: z.literal('segment'), from: segmentSide.nullable(), to: segmentSide }),
  z.object({ kind: z.literal('segment'), from: segmentSide, to: z.null() }),
]);

export const differencesSchema = z.array(differenceSchema);

/** Plain JSON that needs neither plan to be read. No `from` means that the item is added; no `to`, that it is removed. */
export type Difference = z.output<typeof differenceSchema>;
export type DifferenceKind = Difference['kind'];
export type ProductDifference = Extract<Difference, { product: object }>;

export type Side = z.output<typeof side>;
export type PositionSide = z.output<typeof positionSide>;
export type FixtureSide = z.output<typeof fixtureSide>;
export type SegmentSide = z.output<typeof segmentSide>;

/** Where the item is in the second plan or, if it is removed, where it was in the first. */
export function sideOf({ from, to }: Difference): Side {
  return to ?? from;
}

export function fieldsOf<Key extends string, Item extends Record<NoInfer<Key>, unknown>>(
  item: Item,
  mask: Record<Key, true>,
): Pick<Item, Key> {
  const fields = {} as Pick<Item, Key>;
  for (const key in mask) fields[key] = item[key];
  return fields;
}

export function differsIn<Key extends string>(
  mask: Record<Key, true>,
  one: Record<NoInfer<Key>, unknown>,
  other: Record<NoInfer<Key>, unknown>,
): boolean {
  for (const key in mask) if (one[key] !== other[key]) return true;
  return false;
}
