import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Tag } from '@/components/ui';
import type { SubjectKey } from '@/domain/visits';
import { useVisit } from '@/hooks/visits/use-visit';

import { FINDING_ICONS } from './icons';

export function MarkTag({ subjectKey }: { subjectKey: SubjectKey }): ReactElement | null {
  const { t } = useTranslation();
  const mark = useVisit(({ marks }) => marks.get(subjectKey));
  if (!mark) return null;
  const tone = mark === 'done' ? 'good' : 'caution';
  return <Tag testID="mark" label={t(`visits.kinds.${mark}`)} icon={FINDING_ICONS[mark]} tone={tone} />;
}
