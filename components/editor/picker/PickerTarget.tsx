import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Copy, IconButton } from '@/components/ui';
import { placeText } from '@/hooks/analysis/places';
import { useEditor } from '@/hooks/editor/use-editor';
import { closePicker, pickerTarget } from '@/hooks/editor/use-picker';
import { useClearOfToast } from '@/hooks/ui/use-toast-place';

/** The picker's header: the fixture that products go to, and the way to its neighbours. */
export function PickerTarget({ onWalk }: { onWalk: (step: 1 | -1) => void }): ReactElement {
  const { t } = useTranslation();
  const name = useEditor((state) => {
    const target = pickerTarget(state);
    return state.plan && target && placeText(state.plan, target);
  });
  const bar = useClearOfToast();
  return (
    <View ref={bar} className="min-h-14 flex-row items-center pl-4 pr-1">
      <View className="flex-1">
        <Copy role="heading" aria-level={2} variant="strong" numberOfLines={1}>
          {t('editor.addProduct')}
        </Copy>
        {name ? (
          <Copy variant="note" ink="neutral" aria-live="polite" testID="picker-target">
            {name}
          </Copy>
        ) : null}
      </View>
      {name ? (
        <>
          <IconButton icon="arrow-up" label={t('editorSheets.picker.previous')} onPress={() => onWalk(-1)} />
          <IconButton icon="arrow-down" label={t('editorSheets.picker.next')} onPress={() => onWalk(1)} />
        </>
      ) : null}
      <IconButton icon="x" label={t('common.close')} onPress={closePicker} />
    </View>
  );
}
