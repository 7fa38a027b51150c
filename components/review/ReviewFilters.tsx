import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { ChoiceField, IconButton, Pills, SearchBar } from '@/components/ui';
import { MOST_SEARCH_LENGTH, REVIEW_SORTS, REVIEW_VIEWS } from '@/domain/review';
import type { Review } from '@/hooks/review/use-review';
import { useIsDesktop } from '@/hooks/ui/use-is-desktop';

import { PlanProgressList } from './PlanProgressList';
import { ReportNotice } from './ReportNotice';

/** For cards. A table sorts by its headings. */
function SortField({ review: { query, sortBy } }: { review: Review }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-end gap-2">
      <ChoiceField
        inRow
        label={t('review.sortBy')}
        choices={REVIEW_SORTS.map((value) => ({ value, label: t(`review.columns.${value}`) }))}
        value={query.sort}
        onChange={(sort) => sort !== query.sort && sortBy(sort)}
      />
      <IconButton
        kind="outline"
        className="h-12 w-12"
        icon={query.order === 'ascending' ? 'arrow-up' : 'arrow-down'}
        label={t('review.reverse')}
        onPress={() => sortBy(query.sort)}
      />
    </View>
  );
}

export function ReviewFilters({ review }: { review: Review }): ReactElement {
  const { t } = useTranslation();
  const isDesktop = useIsDesktop();
  const { data, query, filter } = review;
  const choices = REVIEW_VIEWS.map((value) => {
    const view = t(`review.views.${value}`);
    return { value, label: data ? t('review.viewWithCount', { view, n: data.counts[value] }) : view };
  });
  const views = (
    <Pills label={t('review.show')} choices={choices} value={query.view} onChange={(view) => filter({ view })} />
  );
  if (review.isBlank) return <ReportNotice report={review} />;
  return (
    <View className="gap-3 pb-3">
      <ReportNotice report={review} />
      <PlanProgressList plans={data?.plans ?? []} chosenId={query.planId} onChoose={(planId) => filter({ planId })} />
      <View className={isDesktop ? 'flex-row items-center gap-3' : 'gap-3'}>
        <View className={isDesktop ? 'flex-1' : ''}>
          <SearchBar
            label={t('review.search')}
            value={query.search}
            onChange={(typed) => filter({ search: typed.slice(0, MOST_SEARCH_LENGTH) })}
          />
        </View>
        {isDesktop ? (
          views
        ) : (
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            style={{ marginHorizontal: -16 }}
            contentContainerStyle={{ paddingHorizontal: 16 }}
          >
            {views}
          </ScrollView>
        )}
      </View>
      {!isDesktop && review.total > 1 && <SortField review={review} />}
    </View>
  );
}
