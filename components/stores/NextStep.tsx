import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconSquare, ListCard } from '@/components/ui';
import { useHasCatalogue } from '@/hooks/catalogue/use-has-catalogue';
import { useProductSearch } from '@/hooks/catalogue/use-product-search';

/** Leads the manager of a workspace that has stores and no planogram yet to its products, and then into a store. */
export function NextStep({ onOpenStore }: { onOpenStore: () => void }): ReactElement | null {
  const { t } = useTranslation();
  const hasCatalogue = useHasCatalogue();
  const { data } = useProductSearch();
  if (!hasCatalogue || !data) return null;
  const step = data.products.length === 0 ? 'products' : 'planogram';
  return (
    <View className="px-4 pb-3">
      <ListCard
        testID="next-step"
        leading={<IconSquare name="arrow-right" />}
        title={t(`stores.next.${step}`)}
        subtitle={t(`stores.next.${step}Hint`)}
        onPress={step === 'products' ? () => router.navigate('/products') : onOpenStore}
      />
    </View>
  );
}
