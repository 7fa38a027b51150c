import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type DimensionValue } from 'react-native';

import { Copy } from '@/components/ui';
import type { Fit } from '@/domain/layout';
import type { Length } from '@/domain/rows';
import { fitText } from '@/hooks/editor/edit-texts';

interface FitMeterProps {
  fit: Fit;
  /** The selected position's part of what is used. */
  own?: Length;
  note: string;
}

/** The fixture's width as a bar: what others take, what the selection takes, and what is free or over. */
export function FitMeter({ fit, own = 0, note }: FitMeterProps): ReactElement {
  const { t } = useTranslation();
  const whole = fit.room + fit.overflow;
  const share = (length: Length): DimensionValue => `${(100 * Math.min(length, whole)) / whole}%`;
  return (
    <View className="gap-1">
      <View
        role="progressbar"
        aria-label={t('editor.meter')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.min(100, Math.round((100 * fit.used) / fit.room))}
        className="h-2 flex-row overflow-hidden rounded-full bg-line"
      >
        <View className="bg-ink-faint" style={{ width: share(fit.used - own) }} />
        <View className="bg-brand" style={{ width: share(own) }} />
        {fit.overflow > 0 && (
          <View
            className="absolute bottom-0 right-0 top-0 min-w-1.5 border-l-2 border-card bg-alert-solid"
            style={{ width: share(fit.overflow) }}
          />
        )}
      </View>
      <View className="flex-row justify-between gap-2">
        <Copy variant="note" ink="neutral" numberOfLines={1} className="shrink">
          {note}
        </Copy>
        <Copy variant="label" ink={fit.overflow > 0 ? 'alert' : 'good'} testID="fixture-fit">
          {fitText(fit)}
        </Copy>
      </View>
    </View>
  );
}
