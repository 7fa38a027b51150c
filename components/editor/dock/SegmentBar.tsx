import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Copy } from '@/components/ui';
import { mirrorSegment } from '@/domain/editing';
import type { Segment } from '@/domain/rows';
import { useEdits } from '@/hooks/editor/use-edits';

import { ItemBar } from './ItemBar';

export function SegmentBar({ segment, number }: { segment: Segment; number: number }): ReactElement {
  const { t } = useTranslation();
  const edits = useEdits();
  return (
    <ItemBar
      title={t('editor.segment', { number })}
      subtitle={t('editor.size', { width: segment.widthCm, height: segment.heightCm })}
      mainAction={{
        icon: 'repeat',
        label: t('editor.mirrorSegment'),
        onPress: () => edits.run((plan) => mirrorSegment(plan, segment.id)),
      }}
    >
      <Copy variant="note" ink="neutral">
        {t('editor.hints.segment')}
      </Copy>
    </ItemBar>
  );
}
