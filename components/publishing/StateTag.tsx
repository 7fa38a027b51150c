import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Tag, type IconName } from '@/components/ui';
import type { Tone } from '@/constants/theme';
import type { AssignmentState } from '@/domain/publishing';

const STATE_LOOKS: Record<AssignmentState, { tone: Tone; icon: IconName }> = {
  due: { tone: 'brand', icon: 'calendar' },
  overdue: { tone: 'alert', icon: 'alert-circle' },
  started: { tone: 'brand', icon: 'play' },
  done: { tone: 'good', icon: 'check' },
  accepted: { tone: 'good', icon: 'check-circle' },
  returned: { tone: 'caution', icon: 'corner-up-left' },
  withdrawn: { tone: 'neutral', icon: 'slash' },
  replaced: { tone: 'neutral', icon: 'chevrons-right' },
};

/** `due` is the date in words. It says all there is to say of a plan that is only due. */
export function StateTag({ state, due }: { state: AssignmentState; due?: string }): ReactElement {
  const { t } = useTranslation();
  const label = t(`publishing.states.${state}`);
  if (state === 'due') return <Tag {...STATE_LOOKS.due} label={due ?? label} />;
  return (
    <>
      <Tag {...STATE_LOOKS[state]} label={label} />
      {due && <Tag icon="calendar" label={due} />}
    </>
  );
}
