import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Tag, type IconName } from '@/components/ui';
import type { Tone } from '@/constants/theme';
import type { AssignmentState } from '@/domain/publishing';

export const STATE_LOOKS: Record<AssignmentState, { tone: Tone; icon: IconName }> = {
  due: { tone: 'brand', icon: 'calendar' },
  overdue: { tone: 'alert', icon: 'alert-circle' },
  started: { tone: 'brand', icon: 'play' },
  done: { tone: 'good', icon: 'check' },
  accepted: { tone: 'good', icon: 'check-circle' },
  returned: { tone: 'caution', icon: 'corner-up-left' },
  withdrawn: { tone: 'neutral', icon: 'slash' },
  replaced: { tone: 'neutral', icon: 'chevrons-right' },
};

export function StateTag({ state }: { state: AssignmentState }): ReactElement {
  const { t } = useTranslation();
  return <Tag {...STATE_LOOKS[state]} label={t(`publishing.states.${state}`)} />;
}
