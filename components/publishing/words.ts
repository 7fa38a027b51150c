import { differenceInCalendarDays, format, isThisYear, parseISO } from 'date-fns';
import { t } from 'i18next';

import { dayOf } from '@/domain/publishing';
import type { PublishedPlan, Store } from '@/domain/rows';

export function dayText(day: string): string {
  const date = parseISO(day);
  return format(date, isThisYear(date) ? 'EEE d MMM' : 'EEE d MMM yyyy');
}

export function dueText(dueOn: string, today = dayOf(new Date())): string {
  const daysLeft = differenceInCalendarDays(parseISO(dueOn), parseISO(today));
  if (daysLeft === 0) return t('publishing.due.today');
  if (daysLeft === 1) return t('publishing.due.tomorrow');
  return t(daysLeft < 0 ? 'publishing.due.past' : 'publishing.due.on', { day: dayText(dueOn) });
}

const MOST_STORES_NAMED = 3;

export function storesText(stores: readonly Store[]): string {
  const names = stores.slice(0, MOST_STORES_NAMED).map(({ name }) => name);
  const more = stores.length > names.length ? ['…'] : [];
  return t('publishing.stores.chosen', { count: stores.length, names: [...names, ...more].join(', ') });
}

export function termText({ dueOn, withdrawn }: PublishedPlan, today?: string): string {
  return withdrawn ? t('publishing.states.withdrawn') : dueText(dueOn, today);
}
