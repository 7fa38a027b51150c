import { t } from 'i18next';

import { timeText } from '@/components/sync-status/words';
import type { Deed, ReviewRow } from '@/domain/review';
import { differenceWords } from '@/hooks/differences/words';
import type { NameOf } from '@/hooks/review/use-user-names';

export function joined(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function deedText({ at, by }: Deed, nameOf: NameOf): string {
  return joined(timeText(at), nameOf(by));
}

/** The visit or, where there has been none, the last edit. */
export function lastSeen({ visit, edit }: ReviewRow, nameOf: NameOf): { when: string; who: string } | null {
  if (visit) return { when: timeText(visit.at), who: nameOf(visit.by) };
  return edit && { when: timeText(edit.at), who: joined(t('review.states.edited'), nameOf(edit.by)) };
}

export function nameText({ name }: ReviewRow): string {
  return name || t('review.wholeStore');
}

export function planText({ plan, name, planogramId }: ReviewRow): string {
  if (!plan) return '';
  return joined(
    t(plan.name === name ? 'review.number' : 'review.numbered', plan),
    !planogramId && t('review.notSetUp'),
  );
}

export function firstDifferencesText({ firstDifferences, differences }: ReviewRow): string {
  const texts = firstDifferences.map((difference) => {
    const { subject, change } = differenceWords(difference, 'finding');
    return `${subject}: ${change}`;
  });
  const rest = (differences ?? 0) - texts.length;
  return [...texts, ...(rest > 0 ? [t('review.andMore', { n: rest })] : [])].join('; ');
}
