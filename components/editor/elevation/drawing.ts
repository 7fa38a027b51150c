import type { ViewStyle } from 'react-native';

import { mutedPack, packColours, type PackColours } from '@/constants/elevation';
import { matchesRule } from '@/domain/analysis';
import type { Box, PositionLayout, Stock } from '@/domain/layout';
import type { HighlightRule } from '@/domain/rows';

import type { Names } from './names';

/** How everything is drawn. A new one redraws the whole planogram. */
export interface Look {
  /** Points per step of a `Length`. */
  scale: number;
  showImages: boolean;
  showLabels: boolean;
  rule: HighlightRule | null;
  /** Set for a large planogram, which leaves out what is far from the viewport, and gives up detail sooner. */
  culls: boolean;
  names: Names;
}

export function frame(box: Box, scale: number): ViewStyle {
  return { left: box.x * scale, bottom: box.y * scale, width: box.width * scale, height: box.height * scale };
}

export function isCrowded(item: PositionLayout): boolean {
  return item.clashes || item.collides;
}

export function isCautioned(item: PositionLayout): boolean {
  return item.tooDeepBy > 0 || item.tooTallBy > 0 || item.obstructed;
}

const HIGHLIGHT_OPACITY = '99';

export function packColoursOf(stock: Stock, rule: HighlightRule | null): PackColours {
  if (rule) return matchesRule(rule, stock) ? { face: rule.colour + HIGHLIGHT_OPACITY, edge: rule.colour } : mutedPack;
  const key = stock.product.brand || stock.product.upc;
  let hash = 0;
  for (let at = 0; at < key.length; at++) hash = (hash * 31 + key.charCodeAt(at)) % 65_521;
  return packColours[hash % packColours.length] ?? mutedPack;
}
