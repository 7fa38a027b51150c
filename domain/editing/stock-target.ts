import { walkFixtures, type FixturePlace, type Place, type Plan } from '@/domain/layout';
import { holdsPositions } from '@/domain/rows';

/** Where a new product goes: the selected fixture, else the last usable one of the selected segment or of the plan. */
export function stockTarget(plan: Plan, selected: Place | null): FixturePlace | null {
  const usable = walkFixtures(plan).filter(({ fixture }) => holdsPositions(fixture.fixture.type));
  const nearby = usable.filter(({ segment }) => segment.segment.id === selected?.segment.segment.id);
  const chosen = nearby.find(({ fixture }) => fixture.fixture.id === selected?.fixture?.fixture.id);
  return chosen ?? nearby.at(-1) ?? usable.at(-1) ?? null;
}
