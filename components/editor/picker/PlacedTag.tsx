import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Tag } from '@/components/ui';
import type { Position } from '@/domain/rows';
import { useEditor } from '@/hooks/editor/use-editor';

/** Made once for each state of the plan, however many cards ask. */
const placedIn = new WeakMap<ReadonlyMap<string, Position>, Set<string>>();

function placedProducts(positions: ReadonlyMap<string, Position>): Set<string> {
  const placed = placedIn.get(positions) ?? new Set(Array.from(positions.values(), ({ productId }) => productId));
  placedIn.set(positions, placed);
  return placed;
}

/** Marks a product that the open planogram already holds. */
export function PlacedTag({ productId }: { productId: string }): ReactElement | null {
  const { t } = useTranslation();
  const isPlaced = useEditor(({ plan }) => plan !== null && placedProducts(plan.rows.positions).has(productId));
  return isPlaced ? <Tag tone="good" icon="check" label={t('editorSheets.picker.placed')} /> : null;
}
