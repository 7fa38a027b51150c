import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CardList, Copy, Pills, Placeholder, Sheet, type Choice } from '@/components/ui';
import {
  planWarnings,
  SHARE_GROUPINGS,
  sharesOfShelf,
  type PlacedWarning,
  type Share,
  type ShareGrouping,
} from '@/domain/analysis';
import { closeSheet, useEditor } from '@/hooks/editor/use-editor';

import { ShareBar } from './ShareBar';
import { SpaceSummary } from './SpaceSummary';
import { WarningCard } from './WarningCard';

type Listing = ShareGrouping | 'warnings';

export function AnalysisSheet(): ReactElement | null {
  const { t } = useTranslation();
  const plan = useEditor((state) => state.plan);
  const [listing, setListing] = useState<Listing>('brand');
  if (!plan) return null;

  const warnings = planWarnings(plan);
  const by = listing === 'warnings' ? null : listing;
  const listings: Choice<Listing>[] = [
    ...SHARE_GROUPINGS.map((value) => ({ value, label: t(`analysis.views.${value}`) })),
    { value: 'warnings', label: t('analysis.views.warnings', { n: warnings.length }) },
  ];
  return (
    <Sheet tall title={t('editor.analysis')} subtitle={plan.planogram.name} onClose={closeSheet}>
      <CardList<Share | PlacedWarning>
        data={by ? sharesOfShelf(plan, by) : warnings}
        keyExtractor={(entry) => ('code' in entry ? `${entry.item.id} ${entry.code}` : `share ${entry.key}`)}
        renderCard={(entry) =>
          'code' in entry ? <WarningCard plan={plan} warning={entry} /> : <ShareBar group={entry} by={by ?? 'brand'} />
        }
        ListHeaderComponent={
          <View className="gap-4 pb-3">
            <SpaceSummary plan={plan} />
            <Pills label={t('analysis.views.label')} choices={listings} value={listing} onChange={setListing} />
            {by && (
              <Copy role="heading" aria-level={3} variant="strong">
                {t('analysis.shareHeading')}
              </Copy>
            )}
          </View>
        }
        ListEmptyComponent={
          by ? (
            <Placeholder icon="package" title={t('analysis.noStock')} message={t('analysis.noStockHint')} />
          ) : (
            <Placeholder
              icon="check"
              tone="good"
              title={t('analysis.noWarnings')}
              message={t('analysis.noWarningsHint')}
            />
          )
        }
      />
    </Sheet>
  );
}
