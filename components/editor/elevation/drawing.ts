import type { ViewStyle } from 'react-native';

import { mutedPack, packColours, type PackColours } from '@/constants/elevation';
import { matchesRule } from '@/domain/analysis';
import type { Box, Stock } from '@/domain/layout';
import type { HighlightRule } from '@/domain/rows';

import type { Names } from './names';

/** How everything is drawn. A new one redraws the whole planogram. */
export interface Look {
  /** Points per step of a `Length`. */
  scale: number;
  showImages: boolean;
  showLabels: boolean;
  rule: HighlightRule | null;
  /** Whether fixtures and positions far from the viewport are left out, and not only facings and labels. */
  culls: boolean;
  names: Names;
}

export function frame(box: Box, scale: number): ViewStyle {
  return { left: box.x * scale, bottom: box.y * scale, width: box.width * scale, height: box.height * scale };
}

const HIGHLIGHT_OPACITY = '99';

export function packColoursOf(stock: Stock, rule: HighlightRule | null): PackColours {
  if (rule) return matchesRule(rule, stock) ? { face: rule.colour + HIGHLIGHT_OPACITY, edge: rule.colour } : mutedPack;
  const key = stock.product.brand || stock.product.upc;
  let hash = 0;
  for (let at = 0; at < key.length; at++) hash = (hash * 31 + key.charCodeAt(at)) % 65_521;
  return packColours[hash % packColours.length] ?? mutedPack;
}
