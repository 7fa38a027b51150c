import { t } from 'i18next';

import type { Place, Plan } from '@/domain/layout';

function segmentNumber(plan: Plan, { segment }: Place): number {
  return plan.segments.findIndex((layout) => layout.segment.id === segment.segment.id) + 1;
}

/** Names the fixture of a place, or its segment if it has none. */
export function placeName(plan: Plan, place: Place): string {
  const number = segmentNumber(plan, place);
  if (!place.fixture) return t('editor.segment', { number });
  return t('editorSheets.fixtureInSegment', {
    fixture: t(`editor.fixtureTypes.${place.fixture.fixture.type}`),
    number,
  });
}
