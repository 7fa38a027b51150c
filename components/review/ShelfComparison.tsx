import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PlanPicture } from '@/components/differences/PlanPicture';
import { ChoiceField, Copy, Notice, Panel, Pills } from '@/components/ui';
import { sideOf } from '@/domain/compare';
import type { Comparison } from '@/domain/review';
import type { NameOf } from '@/hooks/review/use-user-names';
import { useIsTablet } from '@/hooks/ui/use-is-tablet';

import { Photos } from './Photos';
import { joined } from './words';

const MOST_PILLS = { phone: 2, tablet: 6 };
const PICTURE_HEIGHT = 380;

interface ShelfComparisonProps {
  comparison: Comparison;
  hasPlan: boolean;
  /** From 1. */
  segment: number;
  onSegment: (segment: number) => void;
  nameOf: NameOf;
}

function Side({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View className="flex-1 gap-2">
      <Copy variant="label">{title}</Copy>
      {children}
    </View>
  );
}

/** One segment of the published plan beside the same of the shelf, with its photos. */
export function ShelfComparison(props: ShelfComparisonProps): ReactElement {
  const { comparison, hasPlan, segment, onSegment, nameOf } = props;
  const { t } = useTranslation();
  const { published, shelf, isAsFound, hasChanged, photos } = comparison;
  const marks = comparison.marks ?? [];
  const length = Math.max(published?.segments.length ?? 0, shelf?.segments.length ?? 0);
  const choices = Array.from({ length }, (_, at) => {
    const number = at + 1;
    const count = marks.filter((difference) => sideOf(difference).address.segment === number).length;
    const label = joined(
      t('review.visit.segmentNumber', { number }),
      count > 0 && t('differences.count', { count }),
      photos.has(number) && t('review.counts.photos', { count: photos.get(number)?.length }),
    );
    return { value: number, label };
  });
  const Chooser = length > MOST_PILLS[useIsTablet() ? 'tablet' : 'phone'] ? ChoiceField<number> : Pills<number>;
  const shelfTitle = t(isAsFound ? 'review.visit.asFound' : 'review.visit.now');

  function renderSide(side: 'from' | 'to', title: string, absent: string): ReactElement {
    const plan = side === 'from' ? published : shelf;
    const drawn = { segment: segment - 1, differences: marks, side, label: title, height: PICTURE_HEIGHT };
    return (
      <Side title={title}>
        {plan?.segments[segment - 1] ? (
          <PlanPicture plan={plan} {...drawn} />
        ) : (
          <Copy variant="note" ink="neutral">
            {plan ? t('review.visit.noSegment', { number: segment }) : absent}
          </Copy>
        )}
      </Side>
    );
  }

  return (
    <Panel>
      {hasChanged && (
        <Notice
          tone={isAsFound ? 'brand' : 'caution'}
          icon="clock"
          text={t(isAsFound ? 'review.visit.changed' : 'review.visit.drawnAsNow')}
        />
      )}
      {length > 1 && (
        <Chooser label={t('review.visit.segment')} choices={choices} value={segment} onChange={onSegment} />
      )}
      <View className="flex-row gap-3">
        {hasPlan && renderSide('from', t('review.visit.published'), t('review.visit.noLayout'))}
        {renderSide('to', shelfTitle, t('review.visit.noShelf'))}
      </View>
      <Photos
        key={segment}
        title={t('review.visit.segmentPhotos', { number: segment })}
        photos={photos.get(segment)}
        nameOf={nameOf}
      />
      <Photos title={t('review.visit.otherPhotos')} photos={photos.get(0)} nameOf={nameOf} />
    </Panel>
  );
}
