import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Copy } from '@/components/ui';
import { mirrorSegment } from '@/domain/editing';
import type { Segment } from '@/domain/rows';
import { openSheet, useEditor } from '@/hooks/editor/use-editor';
import { useEdits } from '@/hooks/editor/use-edits';

import { DockHeading } from './DockHeading';

export function SegmentBar({ segment, number }: { segment: Segment; number: number }): ReactElement {
  const { t } = useTranslation();
  const edits = useEdits();
  const readOnly = useEditor((state) => state.readOnly);
  return (
    <View className="grow justify-between gap-2">
      <DockHeading
        title={t('editor.segment', { number })}
        subtitle={t('editor.size', { width: segment.widthCm, height: segment.heightCm })}
      />
      <Copy variant="note" ink="neutral">
        {t('editor.hints.segment')}
      </Copy>
      <View className="flex-row gap-2">
        <Button
          kind="tinted"
          icon="repeat"
          label={t('editor.mirrorSegment')}
          disabled={readOnly}
          className="shrink grow"
          onPress={() => edits.run((plan) => mirrorSegment(plan, segment.id))}
        />
        <Button
          kind="tinted"
          icon="more-horizontal"
          label={t('editor.actions')}
          className="grow"
          onPress={() => openSheet('actions')}
        />
      </View>
    </View>
  );
}
