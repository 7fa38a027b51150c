import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Copy, IconButton } from '@/components/ui';
import { differenceWords } from '@/hooks/differences/words';
import { useShortcuts } from '@/hooks/editor/use-shortcuts';
import { useIsShort } from '@/hooks/ui/use-is-short';
import { showStep } from '@/hooks/visits/route';
import { useVisit } from '@/hooks/visits/use-visit';

import { DifferencePicture } from './DifferencePicture';
import { MarkButtons } from './MarkButtons';
import { MarkTag } from './MarkTag';

/** One step of a reset: what to do, to which pack, and where. */
export function StepBar({ step }: { step: number }): ReactElement | null {
  const { t } = useTranslation();
  const steps = useVisit((state) => state.steps);
  const isShort = useIsShort();
  const turn = (by: number) => (): void => showStep((step + by + steps.length) % steps.length);
  useShortcuts({ ArrowLeft: turn(-1), ArrowRight: turn(1) });
  const difference = steps[step];
  if (!difference) return null;
  const { subject, change, place } = differenceWords(difference, 'instruction');
  const product = 'product' in difference ? difference.product : null;
  return (
    <View className="gap-2">
      <View
        testID="step"
        aria-live="polite"
        className={`flex-row items-center gap-3 ${isShort ? 'min-h-20' : 'min-h-28'}`}
      >
        <DifferencePicture difference={difference} size={isShort ? 56 : 72} />
        <View className="flex-1">
          <Copy variant="strong" ink="brand">
            {change}
          </Copy>
          <Copy variant="label">{subject}</Copy>
          <View className="min-h-6 flex-row flex-wrap items-center gap-x-2">
            {product && (
              <Copy variant="caption" ink="neutral">
                {product.upc}
              </Copy>
            )}
            <MarkTag subjectKey={step} />
          </View>
        </View>
      </View>
      <View className="flex-row items-center gap-2">
        <IconButton icon="chevron-left" kind="outline" label={t('visits.previousStep')} onPress={turn(-1)} />
        <Copy variant="label" className="flex-1 text-center">
          {place}
        </Copy>
        <IconButton icon="chevron-right" kind="outline" label={t('visits.nextStep')} onPress={turn(1)} />
      </View>
      <MarkButtons subjectKey={step} positionId={difference.to?.id} isStock={!!product && !!difference.to} />
    </View>
  );
}
