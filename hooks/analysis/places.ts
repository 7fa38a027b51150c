import { t } from 'i18next';

import { addressOf, type ItemRef, type Place, type Plan } from '@/domain/layout';
import type { Fixture } from '@/domain/rows';
import { closeSheet, openSheet, select, selectAndReveal } from '@/hooks/editor/use-editor';

import { addressText } from './address-text';

export function fixtureName({ type, text }: Fixture): string {
  return [t(`editor.fixtureTypes.${type}`), type === 'sign' && text].filter(Boolean).join(': ');
}

export function placeText(plan: Plan, place: Place): string {
  return addressText(addressOf(plan, place));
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
