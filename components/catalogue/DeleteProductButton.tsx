import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Copy, ListCard, Notice, Sheet } from '@/components/ui';
import type { Product } from '@/domain/rows';
import { useDeleteProduct } from '@/hooks/catalogue/use-delete-product';

const MOST_PLANOGRAMS_NAMED = 100;

export function DeleteProductButton({ product, onDeleted }: { product: Product; onDeleted: () => void }): ReactElement {
  const { t } = useTranslation();
  const { remove, blockedBy, dismissBlock } = useDeleteProduct(product, onDeleted);
  const unnamed = blockedBy.length - MOST_PLANOGRAMS_NAMED;
  return (
    <>
      <Button label={t('catalogue.delete.action')} kind="dangerTinted" icon="trash-2" onPress={remove} />
      {blockedBy.length > 0 && (
        <Sheet title={t('catalogue.delete.blockedTitle')} onClose={dismissBlock}>
          <Notice text={t('catalogue.delete.blocked', { name: product.name, count: blockedBy.length })} />
          <View className="gap-3">
            {blockedBy.slice(0, MOST_PLANOGRAMS_NAMED).map(({ planogram, storeName }) => (
              <ListCard key={planogram.id} title={planogram.name} subtitle={storeName} leading="layout" />
            ))}
            {unnamed > 0 && <Copy ink="neutral">{t('catalogue.andMore', { count: unnamed })}</Copy>}
          </View>
        </Sheet>
      )}
    </>
  );
}
