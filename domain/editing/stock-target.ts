import { walkFixtures, type FixturePlace, type Place, type Plan } from '@/domain/layout';
import { holdsPositions } from '@/domain/rows';

/** The fixtures that can hold products, in walking order. */
export function stockable(plan: Plan): FixturePlace[] {
  return walkFixtures(plan).filter(({ fixture }) => holdsPositions(fixture.fixture.type));
}

function firstEmptyOrLast(places: FixturePlace[]): FixturePlace | undefined {
  return places.find(({ fixture }) => fixture.positions.length === 0) ?? places.at(-1);
}

/** Where a new product goes: the selected fixture, else the first empty or the last one of its segment or of the plan. */
export function stockTarget(plan: Plan, selected: Place | null): FixturePlace | null {
  const usable = stockable(plan);
  const nearby = usable.filter(({ segment }) => segment.segment.id === selected?.segment.segment.id);
  const chosen = nearby.find(({ fixture }) => fixture.fixture.id === selected?.fixture?.fixture.id);
  return chosen ?? firstEmptyOrLast(nearby) ?? firstEmptyOrLast(usable) ?? null;
}
