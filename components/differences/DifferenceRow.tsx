import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Copy, IconSquare } from '@/components/ui';
import type { Difference } from '@/domain/compare';
import { differenceWords, type Voice } from '@/hooks/differences/words';
import { oncePerTap } from '@/hooks/ui/use-tap-shield';

import { DIFFERENCE_SIGNS } from './signs';

const ROW = '-mx-2 flex-row items-center gap-3 rounded-input p-2';

interface DifferenceRowProps {
  difference: Difference;
  voice: Voice;
  /** Shown at the right, such as the product's picture. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function DifferenceRow({ difference, voice, trailing, onPress }: DifferenceRowProps): ReactElement {
  const { subject, change, place } = differenceWords(difference, voice);
  const { icon, tone } = DIFFERENCE_SIGNS[difference.kind];
  const content = (
    <>
      <IconSquare name={icon} tone={tone} size={40} />
      <View testID="difference" className="flex-1">
        <Copy variant="strong">{subject}</Copy>
        <Copy variant="note">{change}</Copy>
        <Copy variant="note" ink="neutral">
          {place}
        </Copy>
      </View>
      {trailing}
    </>
  );
  return onPress ? (
    <Pressable role="button" onPress={oncePerTap(onPress)} className={`${ROW} active:bg-fill`}>
      {content}
    </Pressable>
  ) : (
    <View className={ROW}>{content}</View>
  );
}
