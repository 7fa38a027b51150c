/** @jsxImportSource react */
import type { ReactElement } from 'react';

import { mutedPack } from '@/constants/elevation';
import { colours } from '@/constants/theme';
import { matchesRule } from '@/domain/analysis';
import type { StockBlock } from '@/domain/drawing';
import type { HighlightRule } from '@/domain/rows';

import { frame, isCautioned, isCrowded, packColoursOf, type Look } from './drawing';
import { Patch } from './Patch';

/** Out of 255. One match among many must still be seen. */
const FAINTEST_TINT = 96;

function colourOf({ items }: StockBlock, rule: HighlightRule | null): string {
  if (rule) {
    const share = items.filter((item) => matchesRule(rule, item)).length / items.length;
    const strength = Math.round(FAINTEST_TINT + (255 - FAINTEST_TINT) * share);
    return share > 0 ? rule.colour + strength.toString(16) : mutedPack.edge;
  }
  if (items.some(isCrowded)) return colours.alert.solid;
  return items.some(isCautioned) ? colours.caution.DEFAULT : packColoursOf(items[0], null).edge;
}

/** Stands for several positions that are too small to make out. It has no border, which iOS would draw as a bitmap. */
export function BlockView({ block, look }: { block: StockBlock; look: Look }): ReactElement {
  return (
    <Patch testID="stock-block" style={[frame(block, look.scale), { backgroundColor: colourOf(block, look.rule) }]} />
  );
}
