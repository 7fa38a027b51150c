import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ReplaceEverywhereSheet } from '@/components/replacing/ReplaceEverywhereSheet';
import { Button, Copy, ListCard, Notice, Sheet } from '@/components/ui';
import type { Product } from '@/domain/rows';
import { useDeleteProduct } from '@/hooks/catalogue/use-delete-product';

const MOST_PLANOGRAMS_NAMED = 100;

interface DeleteProductButtonProps {
  product: Product;
  /** Closes the product's form, also when the user leaves for a planogram. */
  onDeleted: () => void;
}

/** The two ways to be rid of a product: another takes its places, and it is deleted once it has none. */
export function DeleteProductButton({ product, onDeleted: closeForm }: DeleteProductButtonProps): ReactElement {
  const { t } = useTranslation();
  const { remove, block, dismissBlock } = useDeleteProduct(product, closeForm);
  const [isReplacing, setIsReplacing] = useState(false);
  const blockedBy = block?.uses ?? [];
  const unnamed = blockedBy.length - MOST_PLANOGRAMS_NAMED;

  function replace(): void {
    dismissBlock();
    setIsReplacing(true);
  }

  function open(planogramId: string): void {
    closeForm();
    router.push(`/planograms/${planogramId}`);
  }

  const replaceButton = <Button label={t('history.replace.title')} kind="tinted" icon="repeat" onPress={replace} />;
  return (
    <>
      {replaceButton}
      <Button label={t('catalogue.delete.action')} kind="dangerTinted" icon="trash-2" onPress={remove} />
      {block && (
        <Sheet title={t('catalogue.delete.blockedTitle')} onClose={dismissBlock}>
          <Notice text={t('catalogue.delete.blocked', { name: product.name, count: blockedBy.length })} />
          {block.isPartial && <Notice tone="caution" icon="wifi-off" text={t('history.uses.partial')} />}
          {replaceButton}
          <View className="gap-3">
            {blockedBy.slice(0, MOST_PLANOGRAMS_NAMED).map(({ planogramId, planogramName, storeName }) => (
              <ListCard
                key={planogramId}
                title={planogramName}
                subtitle={storeName}
                leading="layout"
                onPress={() => open(planogramId)}
              />
            ))}
            {unnamed > 0 && <Copy ink="neutral">{t('catalogue.andMore', { count: unnamed })}</Copy>}
          </View>
        </Sheet>
      )}
      {isReplacing && <ReplaceEverywhereSheet product={product} onClose={() => setIsReplacing(false)} />}
    </>
  );
}
