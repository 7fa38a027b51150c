import type { SegmentLayout } from '@/domain/layout';
import { contentOf, newRow, type Fields, type Row } from '@/domain/rows';

import { drawnFields } from './arrange';
import { added, type NewId, type RowChange } from './change-set';

type PlanTable = 'planograms' | 'segments' | 'fixtures' | 'positions';

/** A new row with the user's fields of `row`, and none of the server's. */
export function copyOf<T extends PlanTable>(table: T, row: Row<T>, id: string, patch: Partial<Fields<T>>): Row<T> {
  return newRow(id, { ...contentOf(row), ...patch } as Fields<T>) as Row<T>;
}

/** Adds to the segment `segmentId` all that `source` holds, as it is drawn. */
export function copyContents(source: SegmentLayout, segmentId: string, newId: NewId): RowChange[] {
  return source.fixtures.flatMap((layout) => {
    const fixture = copyOf('fixtures', layout.fixture, newId(), { segmentId });
    const positions = layout.positions.map((item) =>
      copyOf('positions', item.position, newId(), { fixtureId: fixture.id, ...drawnFields(layout, item) }),
    );
    return [added('fixtures', fixture), ...positions.map((position) => added('positions', position))];
  });
}
