import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Tag } from '@/components/ui';
import type { Tone } from '@/constants/theme';
import type { ReviewRow, ReviewState } from '@/domain/review';

const TONES: Record<ReviewState, Tone> = {
  overdue: 'alert',
  done: 'brand',
  checked: 'brand',
  returned: 'caution',
  started: 'caution',
  due: 'neutral',
  accepted: 'good',
  edited: 'neutral',
};

export function StateTag({ row: { state, isLate } }: { row: ReviewRow }): ReactElement {
  const { t } = useTranslation();
  const label = t(`review.states.${state}`);
  if (isLate && state !== 'overdue') return <Tag tone="alert" label={t('review.lateState', { state: label })} />;
  return <Tag tone={TONES[state]} label={label} />;
}
