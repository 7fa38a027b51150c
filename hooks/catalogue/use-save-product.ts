import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { added, singleChange, updated } from '@/domain/editing/change-set';
import { gtinKey, newRow, type Fields, type Product } from '@/domain/rows';
import { addressText } from '@/hooks/analysis/address-text';
import { warningText } from '@/hooks/editor/edit-texts';
import { useWorkspace } from '@/hooks/session/use-workspace';
import { ask } from '@/hooks/ui/use-question';
import { selectMisfits, type PlanogramMisfit } from '@/services/catalogue/product-uses.queries';
import { selectProductsByUpc } from '@/services/catalogue/products.queries';
import { findRow } from '@/services/database/rows.queries';

import { useHasCatalogue } from './use-has-catalogue';

export type ProductValues = Fields<'products'>;

export type SaveOutcome =
  { status: 'saved'; product: Product } | { status: 'upcTaken'; by: Product } | { status: 'kept' };

const MOST_OVERFILLS_NAMED = 30;

function describeOverfills(t: TFunction, overfills: PlanogramMisfit[]): string {
  const lines = overfills.slice(0, MOST_OVERFILLS_NAMED).map((overfill) =>
    t('catalogue.overfill.line', {
      planogram: overfill.planogram.name,
      store: overfill.storeName,
      place: addressText(overfill.address),
      warning: warningText(overfill),
    }),
  );
  const rest = overfills.length - lines.length;
  return [...lines, ...(rest > 0 ? [t('catalogue.andMore', { count: rest })] : [])].join('\n');
}

/** Adds a product, or with an id lays the touched fields on the product as it is now. */
export function useSaveProduct(
  id?: string,
): (all: ProductValues, touched: Partial<ProductValues>) => Promise<SaveOutcome> {
  const { t } = useTranslation();
  const { database } = useWorkspace();
  const hasWholeCatalogue = useHasCatalogue();

  async function current(productId: string): Promise<Product> {
    const product = await database.read((sql) => findRow(sql, 'products', productId));
    if (!product) throw new Error(t('catalogue.deletedMeanwhile'));
    return product;
  }

  async function otherWithUpc(upc: string): Promise<Product | undefined> {
    if (!hasWholeCatalogue) throw new Error(t('catalogue.stillDownloading'));
    const holders = await database.read((sql) => selectProductsByUpc(sql, [gtinKey(upc)]));
    return holders.find((holder) => holder.id !== id);
  }

  async function sizeIsAgreed(resized: Product): Promise<boolean> {
    const overfills = await database.read((sql) => selectMisfits(sql, [resized]));
    if (overfills.length === 0) return true;
    return ask({
      title: t('catalogue.overfill.title', { count: overfills.length }),
      message: describeOverfills(t, overfills),
      confirmLabel: t('catalogue.overfill.confirm'),
      cancelLabel: t('common.keepEditing'),
    });
  }

  return async (all, touched) => {
    const by = !id || touched.upc ? await otherWithUpc(all.upc) : undefined;
    if (by) return { status: 'upcTaken', by };

    if (!id) {
      const product = newRow<'products'>(database.newId(), all);
      await database.commit(singleChange(added('products', product)));
      return { status: 'saved', product };
    }
    const isResized = 'widthCm' in touched || 'heightCm' in touched || 'depthCm' in touched;
    if (isResized && !(await sizeIsAgreed({ ...(await current(id)), ...touched }))) return { status: 'kept' };
    // Read again, since a sync may have come while the question was open.
    const before = await current(id);
    await database.commit(singleChange(updated('products', before, touched)));
    return { status: 'saved', product: { ...before, ...touched } };
  };
}
