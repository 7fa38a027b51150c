import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Copy } from '@/components/ui';
import type { Fit } from '@/domain/layout';
import { fitText } from '@/hooks/editor/edit-texts';

import { FitBar } from './FitBar';

interface FitLinesProps {
  bar: ReactElement;
  note: ReactNode;
  /** How much is free, or over. */
  verdict: ReactNode;
  isOver: boolean;
}

export function FitLines({ bar, note, verdict, isOver }: FitLinesProps): ReactElement {
  return (
    <View className="gap-1">
      {bar}
      <View className="flex-row justify-between gap-2">
        <Copy variant="note" ink="neutral" numberOfLines={1} className="shrink">
          {note}
        </Copy>
        <Copy variant="label" ink={isOver ? 'alert' : 'good'} testID="fixture-fit">
          {verdict}
        </Copy>
      </View>
    </View>
  );
}

/** How full a fixture is, as a bar and in words. */
export function FitMeter({ fit, note }: { fit: Fit; note: string }): ReactElement {
  return <FitLines bar={<FitBar fit={fit} />} note={note} verdict={fitText(fit)} isOver={fit.overflow > 0} />;
}
