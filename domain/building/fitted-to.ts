import { clamp } from '@/domain/layout';
import { toCm, toLength, type Fixture, type Length } from '@/domain/rows';

/** A copy's x and width in another segment: one that spanned its own spans that too, and any other is kept inside. */
export function fittedTo(room: Length, fixture: Fixture, ownRoom: Length): Pick<Fixture, 'xCm' | 'widthCm'> {
  const own = toLength(fixture.widthCm);
  const width = own === ownRoom ? room : Math.min(own, room);
  return { xCm: toCm(clamp(toLength(fixture.xCm), 0, room - width)), widthCm: toCm(width) };
}
