/** @jsxImportSource react */
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text } from 'react-native';

import { colours } from '@/constants/theme';
import type { Segment } from '@/domain/rows';
import { selectAndReveal } from '@/hooks/editor/use-editor';

import { Patch } from './Patch';

interface SegmentTabProps {
  segment: Segment;
  /** From 1. */
  number: number;
  selected: boolean;
  /** In points. */
  width: number;
}

const ROOM_FOR_WIDTH = 120;

/** Stands above its segment. */
export const SegmentTab = memo(function SegmentTab({
  segment,
  number,
  selected,
  width,
}: SegmentTabProps): ReactElement {
  const { t } = useTranslation();
  const { id, widthCm } = segment;
  return (
    <Patch
      testID={`segment-${id}`}
      label={t('editor.segment', { number })}
      style={styles.tabRow}
      onActivate={() => selectAndReveal({ kind: 'segment', id })}
    >
      <Text
        allowFontScaling={false}
        numberOfLines={1}
        style={[styles.tab, selected && styles.selectedTab, width < 40 && styles.tightTab]}
      >
        {width < ROOM_FOR_WIDTH ? number : t('editor.segmentTab', { number, width: widthCm })}
      </Text>
    </Patch>
  );
});

const styles = StyleSheet.create({
  tabRow: {
    left: 0,
    width: '100%',
    top: -44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: 8,
  },
  tab: {
    color: colours.ink.soft,
    backgroundColor: colours.card,
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '600',
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: 12,
    overflow: 'hidden',
  },
  tightTab: { paddingHorizontal: 2, fontSize: 10 },
  selectedTab: { color: colours.card, backgroundColor: colours.brand.DEFAULT },
});
