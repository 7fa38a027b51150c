import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProductSearchList } from '@/components/catalogue/ProductSearchList';
import { Button, Notice, Placeholder, Sheet } from '@/components/ui';
import { addPosition, stockTarget } from '@/domain/editing';
import type { Product } from '@/domain/rows';
import { closeSheet, openSheet, useEditor, useSelectedPlace } from '@/hooks/editor/use-editor';
import { useEdits } from '@/hooks/editor/use-edits';

import { placeName } from './names';

export function AddProductSheet(): ReactElement | null {
  const { t } = useTranslation();
  const edits = useEdits();
  const plan = useEditor((state) => state.plan);
  const selected = useSelectedPlace();
  const [refusal, setRefusal] = useState<string | null>(null);
  if (!plan) return null;

  const target = stockTarget(plan, selected);
  if (!target) {
    return (
      <Sheet key="nowhere" title={t('editor.addProduct')} onClose={closeSheet}>
        <Placeholder icon="server" title={t('editorSheets.noHolder')} message={t('editorSheets.noHolderHint')}>
          <Button icon="plus" label={t('editor.firstFixture')} onPress={() => openSheet('addFixture')} />
        </Placeholder>
      </Sheet>
    );
  }
  const fixtureId = target.fixture.fixture.id;

  function add(product: Product): void {
    try {
      edits.submit((current, newId) => addPosition(current, fixtureId, product, newId));
      closeSheet();
    } catch (error) {
      setRefusal((error as Error).message);
    }
  }

  return (
    <Sheet tall title={t('editor.addProduct')} subtitle={placeName(plan, target)} onClose={closeSheet}>
      {refusal ? (
        <View className="px-4 pb-3">
          <Notice text={refusal} />
        </View>
      ) : null}
      <ProductSearchList onPick={add} />
    </Sheet>
  );
}
