import { router } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { DifferenceList } from '@/components/differences/DifferenceList';
import { IconButton, LoadFailure, Loading, Panel, Placeholder, ScreenBody, SectionTitle } from '@/components/ui';
import { WideScreen } from '@/components/ui/WideScreen';
import { sideOf } from '@/domain/compare';
import { compareShelf, type ReviewDetail } from '@/domain/review';
import type { Verdict } from '@/domain/rows';
import { useReviewDetail, type DetailAddress } from '@/hooks/review/use-review-detail';
import { useUserNames } from '@/hooks/review/use-user-names';
import { useGoBack } from '@/hooks/ui/use-go-back';
import { useIsDesktop } from '@/hooks/ui/use-is-desktop';

import { Findings } from './Findings';
import { ReportNotice } from './ReportNotice';
import { ShelfComparison } from './ShelfComparison';
import { VerdictButtons } from './VerdictButtons';
import { VisitFacts } from './VisitFacts';
import { nameText } from './words';

/** The tab bar already keeps clear of the home bar. */
const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

function VisitReport({ detail, verdict }: { detail: ReviewDetail; verdict: Verdict | null }): ReactElement {
  const { t } = useTranslation();
  const isDesktop = useIsDesktop();
  const nameOf = useUserNames();
  const comparison = useMemo(() => compareShelf(detail), [detail]);
  const { differences } = comparison;
  const [segment, setSegment] = useState(differences?.[0] ? sideOf(differences[0]).address.segment : 1);
  const { visit, plan, findings } = detail;

  const facts = <VisitFacts detail={detail} verdict={verdict} nameOf={nameOf} />;
  const pictures = (detail.row.planogramId ?? plan) && (
    <ShelfComparison
      comparison={comparison}
      hasPlan={!!plan}
      segment={segment}
      onSegment={setSegment}
      nameOf={nameOf}
    />
  );
  const lists = (
    <>
      {differences && (
        <Panel className="pt-2">
          <SectionTitle>{t(visit ? 'review.columns.differences' : 'review.visit.differencesNow')}</SectionTitle>
          <DifferenceList
            differences={differences}
            voice="finding"
            onPress={(difference) => setSegment(sideOf(difference).address.segment)}
          />
        </Panel>
      )}
      {visit && (
        <Panel className="pt-2">
          <SectionTitle>{t('review.visit.findings')}</SectionTitle>
          <Findings findings={findings} />
        </Panel>
      )}
    </>
  );
  return (
    <View className={isDesktop ? 'flex-row items-start gap-3' : 'gap-3'}>
      {isDesktop && pictures ? <View className="flex-[5]">{pictures}</View> : null}
      <View className={isDesktop ? 'flex-[3] gap-3' : 'gap-3'}>
        {facts}
        {isDesktop ? null : pictures}
        {lists}
      </View>
    </View>
  );
}

/** One row of the review, with one of its visits. */
export function VisitScreen(address: DetailAddress): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack('/review');
  const report = useReviewDetail(address);
  const { data, error, trouble, verdict, reload } = report;
  const detail = data?.detail;

  if (!detail) {
    const reason = trouble ? 'absent' : 'gone';
    const missing = (
      <Placeholder
        icon={trouble ? 'cloud-off' : 'search'}
        title={t(`review.visit.${reason}`)}
        message={t(`review.visit.${reason}Hint`)}
      />
    );
    return (
      <WideScreen title={t('review.visit.title')} onBack={goBack}>
        {error ? <LoadFailure error={error} onRetry={reload} /> : data?.isCurrent ? missing : <Loading />}
      </WideScreen>
    );
  }

  const { row, visit } = detail;
  const actions = row.planogramId && (
    <IconButton
      icon="edit-2"
      label={t('review.visit.openEditor')}
      onPress={() => router.push(`/planograms/${row.planogramId}`)}
    />
  );
  const footer = visit && <VerdictButtons detail={detail} visitId={visit.id} verdict={verdict} onAnswered={goBack} />;
  return (
    <WideScreen title={nameText(row)} subtitle={row.store.name} onBack={goBack} actions={actions}>
      <SafeAreaInsetsContext value={NO_INSETS}>
        <ScreenBody footer={footer}>
          <ReportNotice report={report} />
          <VisitReport key={visit?.id} detail={detail} verdict={verdict} />
        </ScreenBody>
      </SafeAreaInsetsContext>
    </WideScreen>
  );
}
