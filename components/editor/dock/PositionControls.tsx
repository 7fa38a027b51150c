import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Copy } from '@/components/ui';
import { positionSize } from '@/domain/layout';
import { toCm } from '@/domain/rows';
import { warningText } from '@/hooks/editor/edit-texts';
import { useSelectedPlace } from '@/hooks/editor/use-editor';

import { PositionActions } from './PositionActions';
import { Stepper } from './Stepper';

interface CountRowProps {
  field: 'facingsHigh' | 'facingsDeep';
  count: number;
  note: string;
  /** Takes the note's place, so that the buttons stay under the thumb. */
  warning: string | null;
}

function CountRow({ field, count, note, warning }: CountRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-1">
      <View className="flex-1">
        <Copy variant="strong">{t(`editor.facings.${field}.name`)}</Copy>
        <Copy variant="note" ink={warning ? 'caution' : 'neutral'}>
          {warning ?? note}
        </Copy>
      </View>
      <Stepper field={field}>
        <Copy variant="title" aria-live="polite" testID={`${field}-count`} className="min-w-10 text-center">
          {count}
        </Copy>
      </Stepper>
    </View>
  );
}

/** What the facings bar has no room for. */
export function PositionControls(): ReactElement | null {
  const { t } = useTranslation();
  const { fixture, position: item } = useSelectedPlace() ?? {};
  if (!fixture || !item) return null;
  const { position, product } = item;
  const depth = { cm: toCm(positionSize(position, product).depth), room: fixture.fixture.depthCm };
  const tooTall = item.tooTallBy > 0 ? warningText({ code: 'tooTall', cm: toCm(item.tooTallBy) }) : null;
  const tooDeep = item.tooDeepBy > 0 ? warningText({ code: 'tooDeep', cm: toCm(item.tooDeepBy) }) : null;
  return (
    <View className="gap-3">
      <CountRow
        field="facingsHigh"
        count={position.facingsHigh}
        note={t('editor.usedHeight', { cm: toCm(item.height) })}
        warning={tooTall}
      />
      <CountRow
        field="facingsDeep"
        count={position.facingsDeep}
        note={t('editor.usedDepth', depth)}
        warning={tooDeep}
      />
      <PositionActions />
    </View>
  );
}
