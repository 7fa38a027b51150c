import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TwinsNotice } from '@/components/history/TwinsNotice';
import { Button, FloatingButton, IconButton } from '@/components/ui';
import { WideScreen } from '@/components/ui/WideScreen';
import { useMayEditProducts } from '@/hooks/catalogue/use-product';
import { useSyncNow } from '@/hooks/sync/use-sync-state';
import { useIsDesktop } from '@/hooks/ui/use-is-desktop';

import { ProductFormSheet } from './ProductFormSheet';
import { ProductSearchList } from './ProductSearchList';
import { ProductSheet } from './ProductSheet';
import { ProductsTable } from './ProductsTable';

export function ProductsScreen(): ReactElement {
  const { t } = useTranslation();
  const mayEdit = useMayEditProducts();
  const isDesktop = useIsDesktop();
  const syncNow = useSyncNow();
  const [openId, setOpenId] = useState<string | null>(null);
  const [isAdding, setIsAdding] = useState(false);

  const openFiles = (): void => router.push('/import');
  const actions = (
    <>
      <IconButton label={t('catalogue.export')} icon="download" onPress={openFiles} />
      {mayEdit && <Button label={t('catalogue.import')} kind="tinted" icon="upload" onPress={openFiles} />}
      {mayEdit && isDesktop && (
        <Button label={t('catalogue.add')} icon="plus" className="ml-1" onPress={() => setIsAdding(true)} />
      )}
    </>
  );
  return (
    <WideScreen title={t('catalogue.title')} actions={actions}>
      <TwinsNotice />
      <ProductSearchList
        onPick={({ id }) => setOpenId(id)}
        emptyHint={t('catalogue.empty.managerHere')}
        onRefresh={syncNow}
        Results={isDesktop ? ProductsTable : undefined}
      />
      {mayEdit && !isDesktop && <FloatingButton label={t('catalogue.add')} onPress={() => setIsAdding(true)} />}
      {isAdding && <ProductFormSheet onClose={() => setIsAdding(false)} />}
      {openId && <ProductSheet productId={openId} onClose={() => setOpenId(null)} />}
    </WideScreen>
  );
}
