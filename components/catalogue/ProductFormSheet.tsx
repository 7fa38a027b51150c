import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { withAttachmentsTab } from '@/components/attachments/DetailsTabs';
import { ProductPlaces } from '@/components/scanning/ProductPlaces';
import { FormSheet } from '@/components/ui';
import { productFields, type Product } from '@/domain/rows';
import { useImageDraft } from '@/hooks/catalogue/use-image-draft';
import { useSaveProduct, type ProductValues } from '@/hooks/catalogue/use-save-product';
import { useCheckedForm } from '@/hooks/ui/use-checked-form';
import { showToast } from '@/hooks/ui/use-shown-toast';

import { DeleteProductButton } from './DeleteProductButton';
import { ProductFields } from './ProductFields';
import { ProductImageField } from './ProductImageField';

const BLANK = { upc: '', sku: '', name: '', brand: '', category: '', imageUrl: null };

interface ProductFormSheetProps {
  /** Without one, the form adds a product. */
  product?: Product;
  onClose: () => void;
  onSaved?: (product: Product) => void;
}

export function ProductFormSheet({ product, onClose, onSaved }: ProductFormSheetProps): ReactElement | null {
  const { t } = useTranslation();
  const form = useCheckedForm<ProductValues>(productFields, product ?? BLANK);
  const save = useSaveProduct(product?.id);
  const image = useImageDraft(product);
  const isFocused = useIsFocused();

  async function submit(all: ProductValues, touched: Partial<ProductValues>): Promise<void> {
    if (image.busy) throw new Error(t('catalogue.image.stillScaling'));
    const outcome = await save(all, touched);
    if (outcome.status === 'upcTaken') {
      form.setError('upc', { message: t('catalogue.upcTaken', { name: outcome.by.name }) }, { shouldFocus: true });
    } else if (outcome.status === 'saved') {
      const failure = await image.saveTo(outcome.product);
      showToast(
        failure ? { kind: 'error', text: failure } : { text: t('catalogue.saved', { name: outcome.product.name }) },
      );
      onSaved?.(outcome.product);
      onClose();
    }
  }

  // It makes way for the editor at one of its places, and keeps what was typed.
  if (!isFocused) return null;
  return (
    <FormSheet
      title={t(product ? 'catalogue.edit' : 'catalogue.add')}
      form={form}
      unsaved={image.isChanged}
      onSubmit={submit}
      onClose={onClose}
      frame={product && withAttachmentsTab({ parentType: 'product', parentId: product.id })}
      footer={
        product && (
          <>
            <ProductPlaces productId={product.id} />
            <DeleteProductButton product={product} onDeleted={onClose} />
          </>
        )
      }
    >
      <ProductImageField draft={image} />
      <ProductFields control={form.control} isNew={!product} />
    </FormSheet>
  );
}
