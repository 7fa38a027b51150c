import type { ReactElement } from 'react';
import { View } from 'react-native';

import { tones, type Tone } from '@/constants/theme';

interface MeterProps {
  label: string;
  /** From 0 to 1. */
  share: number;
  tone?: Tone;
}

export function Meter({ label, share, tone = 'brand' }: MeterProps): ReactElement {
  const percent = Math.round(Math.min(1, Math.max(0, share)) * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-2 overflow-hidden rounded-full bg-line"
    >
      <View className="h-full rounded-full" style={{ width: `${percent}%`, backgroundColor: tones[tone].colour }} />
    </View>
  );
}
