import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, FloatingButton, IconButton, Screen } from '@/components/ui';
import { useMayEditProducts } from '@/hooks/catalogue/use-product';
import { useSyncNow } from '@/hooks/sync/use-sync-state';

import { ProductFormSheet } from './ProductFormSheet';
import { ProductSearchList } from './ProductSearchList';
import { ProductSheet } from './ProductSheet';

export function ProductsScreen(): ReactElement {
  const { t } = useTranslation();
  const mayEdit = useMayEditProducts();
  const syncNow = useSyncNow();
  const [openId, setOpenId] = useState<string | null>(null);
  const [isAdding, setIsAdding] = useState(false);

  const openFiles = (): void => router.push('/import');
  const actions = (
    <>
      <IconButton label={t('catalogue.export')} icon="download" onPress={openFiles} />
      {mayEdit && <Button label={t('catalogue.import')} kind="tinted" icon="upload" onPress={openFiles} />}
    </>
  );
  return (
    <Screen title={t('catalogue.title')} actions={actions}>
      <ProductSearchList
        onPick={({ id }) => setOpenId(id)}
        emptyHint={t('catalogue.empty.managerHere')}
        onRefresh={syncNow}
      />
      {mayEdit && <FloatingButton label={t('catalogue.add')} onPress={() => setIsAdding(true)} />}
      {isAdding && <ProductFormSheet onClose={() => setIsAdding(false)} />}
      {openId && <ProductSheet productId={openId} onClose={() => setOpenId(null)} />}
    </Screen>
  );
}
