import { drawnFields } from '@/domain/editing/arrange';
import { added, gaveWay, removed, updated, type RowChange } from '@/domain/editing/change-set';
import { copyOf } from '@/domain/editing/copy';
import { itemWithId, type FixturePlace, type Plan, type PositionPlace, type SegmentLayout } from '@/domain/layout';
import { changedFields, descriptorOf, toCm, type Fields, type Row } from '@/domain/rows';

import { fieldsOf, FIXTURE_BUILD, SEGMENT_SIZE, STANCE } from './difference';
import { matchPlans } from './match';

type PlanTable = 'planograms' | 'segments' | 'fixtures' | 'positions';

/** Nothing, if the row is as wanted. Unless it is `deliberate`, a change in fields that give way only makes room. */
function changed<T extends PlanTable>(
  table: T,
  row: Row<T>,
  wanted: Partial<Fields<T>>,
  deliberate = false,
): RowChange[] {
  const patch = changedFields(table, row, { ...row, ...wanted });
  const fields = Object.keys(patch);
  if (fields.length === 0) return [];
  const onlyGivesWay = !deliberate && fields.every((field) => descriptorOf(table).givesWay.includes(field));
  return [(onlyGivesWay ? gaveWay : updated)(table, row, patch as Partial<Row<T>>)];
}

/**
 * The changes that give `current` the layout of `target`, parents added first and children deleted first.
 * Items that stay or move keep their ids. A new row takes `newIdFor` of its id in `target`, and `newIdFor` of that
 * if `current` holds it already. The planogram keeps its name, category and status.
 */
export function makeEqual(current: Plan, target: Plan, newIdFor: (targetId: string) => string): RowChange[] {
  const { segments, fixtures, stayed, others } = matchPlans(current, target);
  const kept = new Map([
    ...segments.pairs.map(({ from, to }) => [to.segment.id, from.segment.id] as const),
    ...fixtures.pairs.map(({ from, to }) => [to.fixture.fixture.id, from.fixture.fixture.id] as const),
  ]);
  const freeId = (id: string): string => (itemWithId(current, id) ? freeId(newIdFor(id)) : id);
  const idFor = (targetId: string): string => kept.get(targetId) ?? freeId(newIdFor(targetId));

  const segmentAs = (layout: SegmentLayout): Fields<'segments'> => ({
    ...fieldsOf(layout.segment, SEGMENT_SIZE),
    planogramId: current.planogram.id,
    index: target.segments.indexOf(layout),
    xCm: toCm(layout.x),
  });
  const fixtureAs = ({ fixture: { fixture } }: FixturePlace): Fields<'fixtures'> => ({
    ...fieldsOf(fixture, FIXTURE_BUILD),
    segmentId: idFor(fixture.segmentId),
  });
  const positionAs = ({ fixture, position }: PositionPlace): Fields<'positions'> => ({
    ...fieldsOf(position.position, STANCE),
    ...drawnFields(fixture, position),
    productId: position.product.id,
    fixtureId: idFor(fixture.fixture.id),
  });
  const copied = <T extends PlanTable>(table: T, row: Row<T>, fields: Fields<T>): RowChange =>
    added(table, copyOf(table, row, idFor(row.id), fields));

  return [
    ...changed('planograms', current.planogram, { widthCm: toCm(target.width), heightCm: toCm(target.height) }),
    ...segments.pairs.flatMap(({ from, to }) => changed('segments', from.segment, segmentAs(to))),
    ...segments.to.map((layout) => copied('segments', layout.segment, segmentAs(layout))),
    ...fixtures.pairs.flatMap(({ from, to }) => changed('fixtures', from.fixture.fixture, fixtureAs(to), true)),
    ...fixtures.to.map((place) => copied('fixtures', place.fixture.fixture, fixtureAs(place))),
    ...others.from.map(({ position }) => removed('positions', position.position)),
    ...stayed.flatMap(({ from, to }) => changed('positions', from.position.position, positionAs(to))),
    ...others.pairs.flatMap(({ from, to }) => changed('positions', from.position.position, positionAs(to), true)),
    ...others.to.map((place) => copied('positions', place.position.position, positionAs(place))),
    ...fixtures.from.map(({ fixture }) => removed('fixtures', fixture.fixture)),
    ...segments.from.map(({ segment }) => removed('segments', segment)),
  ];
}
