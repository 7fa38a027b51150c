import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProductCard } from '@/components/catalogue/ProductCard';
import { Copy, MenuRow, Notice, Sheet } from '@/components/ui';
import { replaceProduct } from '@/domain/building';
import { addPosition } from '@/domain/editing';
import type { Product } from '@/domain/rows';
import { placeText } from '@/hooks/analysis/places';
import { selectedPlace, useEditor } from '@/hooks/editor/use-editor';
import { pickerTarget } from '@/hooks/editor/use-picker';
import { useSheetEdit } from '@/hooks/editor/use-sheet-edit';

/** Offers a scanned product a place in the open planogram. */
export function UnplacedSheet({ product, onClose }: { product: Product; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { refusal, attempt } = useSheetEdit(onClose);
  const state = useEditor((all) => all);
  const target = pickerTarget(state);
  const selected = selectedPlace(state)?.position;
  const afterId = selected?.position.id;

  return (
    <Sheet title={t('scanning.notInPlanogram')} onClose={onClose}>
      <ProductCard product={product} />
      {refusal ? <Notice text={refusal} /> : null}
      <View>
        {state.plan && target ? (
          <MenuRow
            icon="plus"
            label={t('scanning.add')}
            hint={placeText(state.plan, target)}
            onPress={() =>
              attempt((plan, newId) => addPosition(plan, target.fixture.fixture.id, product, newId, { afterId }))
            }
          />
        ) : (
          <Copy ink="neutral">{t('editorSheets.noHolderHint')}</Copy>
        )}
        {selected && (
          <MenuRow
            icon="repeat"
            label={t('scanning.replace')}
            hint={selected.product.name}
            onPress={() => attempt((plan) => replaceProduct(plan, selected.position.id, product))}
          />
        )}
      </View>
    </Sheet>
  );
}
