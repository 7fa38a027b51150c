import { z } from 'zod';

import { planWarnings, type Misfit, type PlacedWarning } from '@/domain/analysis';
import { replaceProduct } from '@/domain/building/replace-product';
import type { RowChange } from '@/domain/editing/change-set';
import { addressOf, walkPositions, withChanges, type Address, type Plan } from '@/domain/layout';
import type { ProductUsesReply } from '@/domain/protocol/wire';
import type { Product } from '@/domain/rows';
import { id } from '@/domain/rows/values';

export const MAX_PREVIEWS_PER_CALL = 100;

export const previewRequest = z.object({ oldId: id, newId: id, planogramIds: z.array(id).max(MAX_PREVIEWS_PER_CALL) });

export type Placement = ProductUsesReply['uses'][number];

export interface ReplacementPreview {
  planogramId: string;
  /** How many positions get the new product. */
  replaced: number;
  /** Where the old one stays, because the new one is too deep or has no room on its pegs. */
  kept: Address[];
  /** The overflows and other warnings that it brings or makes worse. */
  misfits: Misfit[];
}

interface Replacement {
  changes: RowChange[];
  kept: Address[];
  next: Plan;
}

/** Replaces a product in each of its positions, as the editor does in one. */
export function replaceThroughout(plan: Plan, oldId: string, product: Product): Replacement {
  const replacement: Replacement = { changes: [], kept: [], next: plan };
  for (const place of walkPositions(plan)) {
    const { id: positionId, productId } = place.position.position;
    if (productId !== oldId) continue;
    const result = replaceProduct(replacement.next, positionId, product);
    if (result.ok) {
      const { changes } = result.changeSet;
      const isKnown = replacement.next.rows.products.has(product.id);
      replacement.changes.push(...changes);
      replacement.next = withChanges(replacement.next, changes, isKnown ? [] : [product]);
    } else {
      replacement.kept.push(addressOf(plan, place));
    }
  }
  return replacement;
}

export function previewReplacement(plan: Plan, oldId: string, product: Product): ReplacementPreview {
  const { changes, kept, next } = replaceThroughout(plan, oldId, product);
  const earlier = planWarnings(plan);
  const isNoWorse = ({ item, code, cm }: PlacedWarning): boolean =>
    earlier.some((known) => known.item.id === item.id && known.code === code && known.cm >= cm);
  const misfits = planWarnings(next)
    .filter((warning) => !isNoWorse(warning))
    .map(({ code, cm, place }) => ({ code, cm, address: addressOf(next, place) }));
  return { planogramId: plan.planogram.id, replaced: changes.length, kept, misfits };
}
