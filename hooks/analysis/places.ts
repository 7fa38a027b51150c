import { t } from 'i18next';

import type { ItemRef, Place, Plan } from '@/domain/layout';
import type { Fixture } from '@/domain/rows';
import { closeSheet, openSheet, select, selectAndReveal } from '@/hooks/editor/use-editor';

export function fixtureName({ type, text }: Fixture): string {
  return [t(`editor.fixtureTypes.${type}`), type === 'sign' && text].filter(Boolean).join(': ');
}

/** Where to look: the segment, and the fixture within it. */
export function placeText(plan: Plan, { segment, fixture }: Place): string {
  const number = plan.segments.indexOf(segment) + 1;
  if (!fixture) return t('editor.segment', { number });
  const { type, yCm } = fixture.fixture;
  return t('editor.place', { number, type: t(`editor.fixtureTypes.${type}`), height: yCm });
}

/** Leaves the open sheet for the item. */
export function goTo(item: ItemRef): void {
  closeSheet();
  selectAndReveal(item);
}

/** Details are those of the selection, and with none, of the planogram. */
export function showPlanogramDetails(): void {
  select(null);
  openSheet('details');
}
