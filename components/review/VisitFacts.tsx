import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { dayText } from '@/components/publishing/words';
import { ChoiceField, Copy, FactRow, Notice, Panel } from '@/components/ui';
import { awaitingIn, type ReviewDetail } from '@/domain/review';
import type { Verdict } from '@/domain/rows';
import type { NameOf } from '@/hooks/review/use-user-names';

import { deedText, joined } from './words';

interface VisitFactsProps {
  detail: ReviewDetail;
  verdict: Verdict | null;
  nameOf: NameOf;
}

function VerdictNotice({ verdict: given, nameOf }: { verdict: Verdict; nameOf: NameOf }): ReactElement {
  const { t } = useTranslation();
  const { verdict, note, editedAt, updatedBy } = given;
  const text = joined(t(`review.states.${verdict}`), editedAt && deedText({ at: editedAt, by: updatedBy }, nameOf));
  const look =
    verdict === 'accepted'
      ? ({ tone: 'good', icon: 'check' } as const)
      : ({ tone: 'caution', icon: 'corner-up-left' } as const);
  return (
    <Notice text={text} {...look}>
      {note ? <Copy>{note}</Copy> : null}
    </Notice>
  );
}

export function VisitFacts({ detail, verdict, nameOf }: VisitFactsProps): ReactElement {
  const { t } = useTranslation();
  const { row, plan, visit, visits } = detail;
  const awaiting = awaitingIn(row);
  const choices = visits.map((one) => ({
    value: one.id,
    label: joined(deedText(one, nameOf), awaiting.includes(one.id) && t('review.views.toReview')),
  }));
  return (
    <Panel>
      {verdict && <VerdictNotice verdict={verdict} nameOf={nameOf} />}
      {plan && (
        <>
          <FactRow label={t('review.visit.published')} value={t('review.numbered', { ...plan })} />
          <FactRow label={t('review.columns.due')} value={dayText(plan.dueOn)} />
        </>
      )}
      {visit ? (
        <FactRow
          label={t(`review.visit.kinds.${visit.kind}`)}
          value={deedText({ at: visit.finishedAt ?? visit.startedAt, by: visit.updatedBy }, nameOf)}
        />
      ) : (
        <FactRow label={t('review.columns.state')} value={t(`review.states.${row.state}`)} />
      )}
      {row.edit && <FactRow label={t('review.visit.lastEdit')} value={deedText(row.edit, nameOf)} />}
      {visit?.note ? <Copy selectable>{t('review.visit.note', { note: visit.note })}</Copy> : null}
      {visit && choices.length > 1 && (
        <ChoiceField
          label={t('review.visit.title')}
          choices={choices}
          value={visit.id}
          onChange={(visitId) => router.setParams({ visitId })}
        />
      )}
    </Panel>
  );
}
