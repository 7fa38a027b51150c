import { toLength, type Fixture, type Length, type Orientation, type Position, type Product } from '@/domain/rows';

export interface Size {
  width: Length;
  height: Length;
  depth: Length;
}

type Side = 'widthCm' | 'heightCm' | 'depthCm';

/** Which of the product's sides runs across, up and back. */
const SIDES: Record<Orientation, [Side, Side, Side]> = {
  front: ['widthCm', 'heightCm', 'depthCm'],
  front90: ['heightCm', 'widthCm', 'depthCm'],
  side: ['depthCm', 'heightCm', 'widthCm'],
  side90: ['heightCm', 'depthCm', 'widthCm'],
  top: ['widthCm', 'depthCm', 'heightCm'],
  top90: ['depthCm', 'widthCm', 'heightCm'],
};

/** The room that one pack takes. Every size of a placed product comes from here. */
export function facingSize(product: Pick<Product, Side>, orientation: Orientation): Size {
  const [across, up, back] = SIDES[orientation];
  return { width: toLength(product[across]), height: toLength(product[up]), depth: toLength(product[back]) };
}

export function positionSize(position: Position, product: Product): Size {
  const { width, height, depth } = facingSize(product, position.orientation);
  return {
    width: width * position.facingsWide,
    height: height * position.facingsHigh,
    depth: depth * position.facingsDeep,
  };
}

export function tooDeepBy(position: Position, product: Product, fixture: Fixture): Length {
  return Math.max(0, positionSize(position, product).depth - toLength(fixture.depthCm));
}

/** How many packs fit one behind the other: 0 if not even one does. */
export function packsThatFitDeep(product: Product, orientation: Orientation, fixture: Fixture): number {
  return Math.floor(toLength(fixture.depthCm) / facingSize(product, orientation).depth);
}
