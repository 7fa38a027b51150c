import '@/locales';

import { addressOf, planOf, walkPositions } from '@/domain/layout';
import { addressText } from '@/hooks/analysis/address-text';

import { everyFixture } from '../../support/every-fixture';

test('a place is said by segment, by fixture from the floor, and from the left or by peg', () => {
  const plan = planOf(everyFixture());
  const said = walkPositions(plan).map((place) => addressText(addressOf(plan, place)));
  expect([2, 3, 7, 9, 12, 14, 16].map((at) => said[at])).toEqual([
    'Segment 1, bar 1, 3rd from left',
    'Segment 1, shelf 2, 1st from left',
    'Segment 1, shelf 1, 2nd from left',
    'Segment 1, bin 1, 1st from left',
    'Segment 2, pegboard 2, row 1, column 14',
    'Segment 2, pegboard 1, row 2, column 14',
    'Segment 2, chest 1, 1st from left',
  ]);
  const [, segment] = plan.segments;
  expect(
    [{ segment }, { segment, fixture: segment.fixtures[0] }].map((place) => addressText(addressOf(plan, place))),
  ).toEqual(['Segment 2', 'Segment 2, pegboard 2']);
});
