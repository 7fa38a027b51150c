/** @jsxImportSource react */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type DimensionValue } from 'react-native';

import { Patch } from '@/components/editor/elevation/Patch';
import { colours } from '@/constants/theme';
import type { Fit } from '@/domain/layout';
import type { Length } from '@/domain/rows';

interface FitBarProps {
  fit: Fit;
  /** The selected position's part of what is used. */
  own?: Length;
}

/** The fixture's width as a bar: what others take, what the selection takes, and what is free or over. */
export function FitBar({ fit, own = 0 }: FitBarProps): ReactElement {
  const { t } = useTranslation();
  const whole = fit.room + fit.overflow;
  const share = (length: Length): DimensionValue => `${(100 * Math.min(length, whole)) / whole}%`;
  const others = share(fit.used - own);
  return (
    <View
      role="progressbar"
      aria-label={t('editor.meter')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.min(100, Math.round((100 * fit.used) / fit.room))}
      style={styles.track}
    >
      <Patch style={[styles.others, { width: others }]} />
      <Patch style={[styles.own, { left: others, width: share(own) }]} />
      {fit.overflow > 0 && <Patch style={[styles.over, { width: share(fit.overflow) }]} />}
    </View>
  );
}

const HEIGHT = 8;

const styles = StyleSheet.create({
  track: { height: HEIGHT, overflow: 'hidden', borderRadius: HEIGHT / 2, backgroundColor: colours.line.DEFAULT },
  others: { left: 0, height: HEIGHT, backgroundColor: colours.ink.faint },
  own: { height: HEIGHT, backgroundColor: colours.brand.DEFAULT },
  over: {
    right: 0,
    height: HEIGHT,
    minWidth: 6,
    borderLeftWidth: 2,
    borderColor: colours.card,
    backgroundColor: colours.alert.solid,
  },
});
