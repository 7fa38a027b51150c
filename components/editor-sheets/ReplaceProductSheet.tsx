import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProductSearchList } from '@/components/catalogue/ProductSearchList';
import { Notice, Sheet } from '@/components/ui';
import { replaceProduct } from '@/domain/building';
import type { Product } from '@/domain/rows';
import { closeSheet, editorState, selectedPlace } from '@/hooks/editor/use-editor';
import { useSheetEdit } from '@/hooks/editor/use-sheet-edit';

export function ReplaceProductSheet(): ReactElement | null {
  const { t } = useTranslation();
  const { refusal, attempt } = useSheetEdit();
  const [item] = useState(() => selectedPlace(editorState())?.position);
  if (!item) return null;
  const { id } = item.position;

  const replace = (product: Product): void => attempt((plan) => replaceProduct(plan, id, product));

  return (
    <Sheet tall title={t('editor.replaceProduct')} subtitle={item.product.name} onClose={closeSheet}>
      {refusal ? (
        <View className="px-4 pb-3">
          <Notice text={refusal} />
        </View>
      ) : null}
      <ProductSearchList onPick={replace} />
    </Sheet>
  );
}
