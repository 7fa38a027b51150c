import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View, type TextInput } from 'react-native';

import { ProductResults } from '@/components/catalogue/ProductSearchList';
import { ScanSearchBar } from '@/components/scanning/ScanSearchBar';
import { Button, Copy, Notice, Pills, Placeholder } from '@/components/ui';
import type { Product } from '@/domain/rows';
import { useProductSearch } from '@/hooks/catalogue/use-product-search';
import { openSheet, useEditor } from '@/hooks/editor/use-editor';
import { closePicker, pickerTarget, setPickerQuery, soughtIn, usePicker } from '@/hooks/editor/use-picker';
import { useDismissKey } from '@/hooks/ui/use-dismiss-key';

import { PickerTarget } from './PickerTarget';
import { PlacedTag } from './PlacedTag';

const FACINGS = [1, 2, 3, 4].map((value) => ({ value, label: String(value) }));

const markPlaced = ({ id }: Product): ReactElement => <PlacedTag productId={id} />;

function NoHolder(): ReactElement {
  const { t } = useTranslation();

  function chooseFixture(): void {
    closePicker();
    openSheet('addFixture');
  }

  return (
    <Placeholder icon="server" title={t('editorSheets.noHolder')} message={t('editorSheets.noHolderHint')}>
      <Button icon="plus" label={t('editor.firstFixture')} onPress={chooseFixture} />
    </Placeholder>
  );
}

interface ProductPickerProps {
  /** Stands beside the drawing and not over it, and so takes the focus without a keyboard hiding everything. */
  docked: boolean;
  className: string;
}

/** Stays open while products are added, and leaves the selection's controls in use. */
export function ProductPicker({ docked, className }: ProductPickerProps): ReactElement {
  const { t } = useTranslation();
  const { facings, setFacings, refusal, pick, enter, walk } = usePicker();
  const hasTarget = useEditor((state) => pickerTarget(state) !== null);
  const query = useEditor((state) => state.pickerQuery);
  const results = useProductSearch();
  const field = useRef<TextInput>(null);
  const search = useEffectEvent(results.search);
  useEffect(() => search(soughtIn(query)), [query]);
  useDismissKey(closePicker);

  // In a browser a pressed button takes the focus, and would get the next code.
  function keepingFocus<Value>(act: (value: Value) => void): (value: Value) => void {
    return (value) => {
      act(value);
      if (docked && Platform.OS === 'web') field.current?.focus();
    };
  }

  function addScanned(code: string): void {
    setPickerQuery(code);
    void enter();
  }

  return (
    <View role="dialog" aria-label={t('editor.addProduct')} className={`border-t border-line bg-page ${className}`}>
      <PickerTarget onWalk={keepingFocus(walk)} />
      {hasTarget ? (
        <View className="flex-1 gap-2">
          <View className="gap-2 px-4">
            <ScanSearchBar
              ref={(input: unknown) => void (field.current = input as TextInput | null)}
              label={t('catalogue.search')}
              value={query}
              onChange={setPickerQuery}
              onSubmitEditing={enter}
              blurOnSubmit={Platform.OS !== 'web' && !docked}
              autoFocus={docked}
              onCode={keepingFocus(addScanned)}
            />
            <View className="flex-row items-center justify-between gap-2">
              <Copy variant="label" ink="neutral" className="shrink" aria-hidden>
                {t('editorSheets.picker.facings')}
              </Copy>
              <Pills
                label={t('editorSheets.picker.facings')}
                choices={FACINGS}
                value={facings}
                onChange={keepingFocus(setFacings)}
              />
            </View>
            {refusal ? <Notice text={refusal} /> : null}
          </View>
          <ProductResults results={results} onPick={keepingFocus(pick)} renderMark={markPlaced} />
        </View>
      ) : (
        <NoHolder />
      )}
    </View>
  );
}
