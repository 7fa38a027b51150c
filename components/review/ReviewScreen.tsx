import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ExportSheet } from '@/components/exporting/ExportSheet';
import { Button, CardList, Copy, LoadFailure, Loading, NoMatches, Placeholder } from '@/components/ui';
import { WideScreen } from '@/components/ui/WideScreen';
import { rowKeyOf, type ReviewRow } from '@/domain/review';
import { useReview, type Review } from '@/hooks/review/use-review';
import { useUserNames } from '@/hooks/review/use-user-names';
import { useVisitSelection } from '@/hooks/review/use-visit-selection';
import { useSyncNow } from '@/hooks/sync/use-sync-state';
import { useIsDesktop } from '@/hooks/ui/use-is-desktop';

import { ReviewCard } from './ReviewCard';
import { ReviewFilters } from './ReviewFilters';
import { ReviewTable } from './ReviewTable';
import { SelectionBar } from './Selection';

function NoRows({ review }: { review: Review }): ReactElement {
  const { t } = useTranslation();
  const { data, error, reload, query, trouble, filter } = review;
  if (error) return <LoadFailure error={error} onRetry={reload} />;
  if (!data?.isCurrent) return <Loading />;
  if (data.counts.all === 0 && query.search.trim()) return <NoMatches query={query.search} />;
  if (review.isBlank) {
    const message = t(trouble ? 'review.emptyOffline' : 'review.emptyHint');
    return <Placeholder icon="clipboard" title={t('review.empty')} message={message} />;
  }
  return (
    <Placeholder icon="filter" title={t('review.noRows')} message={t('review.noRowsHint')}>
      <Button kind="tinted" label={t('review.showAll')} onPress={() => filter({ view: 'all', planId: undefined })} />
    </Placeholder>
  );
}

/** The visit is part of the address, so that a newer one does not take its place under the manager's thumb. */
function open({ store, id, visit }: ReviewRow): void {
  router.push({ pathname: '/review/[id]', params: { id, storeId: store.id, visitId: visit?.id } });
}

export function ReviewScreen(): ReactElement {
  const { t } = useTranslation();
  const isDesktop = useIsDesktop();
  const review = useReview();
  const { rows, total, query, trouble, isBlank } = review;
  const nameOf = useUserNames();
  const selection = useVisitSelection(review);
  const syncNow = useSyncNow();
  const [isExporting, setIsExporting] = useState(false);
  const actions = !isBlank && (
    <Button kind="tinted" icon="download" label={t('review.export')} onPress={() => setIsExporting(true)} />
  );

  return (
    <WideScreen title={t('navigation.review')} actions={actions}>
      {isDesktop ? (
        <>
          <View className="px-4">
            <ReviewFilters review={review} />
          </View>
          <ReviewTable
            review={review}
            nameOf={nameOf}
            selection={selection}
            empty={<NoRows review={review} />}
            onOpen={open}
          />
        </>
      ) : (
        <CardList
          data={rows}
          keyExtractor={rowKeyOf}
          renderCard={(row) => <ReviewCard row={row} nameOf={nameOf} selection={selection} onOpen={() => open(row)} />}
          ListHeaderComponent={<ReviewFilters review={review} />}
          ListEmptyComponent={<NoRows review={review} />}
          onEndReached={review.loadMore}
          onEndReachedThreshold={0.5}
          onRefresh={() => syncNow().then(review.reload)}
        />
      )}
      <SelectionBar selection={selection} />
      {isExporting && (
        <ExportSheet
          title={t('review.exportTitle')}
          fileName={`${t('navigation.review')} ${query.today}`}
          make={review.makeSheet}
          waiting={trouble ? t('review.exportOffline') : undefined}
          onClose={() => setIsExporting(false)}
        >
          {!trouble && <Copy ink="neutral">{t('review.exportRows', { count: total })}</Copy>}
        </ExportSheet>
      )}
    </WideScreen>
  );
}
