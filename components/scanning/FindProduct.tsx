import { useIsFocused } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, View } from 'react-native';

import { Button, Sheet } from '@/components/ui';
import { looksLikeCode } from '@/domain/finding';
import { useFindField } from '@/hooks/scanning/use-find';
import { useHardwareScanner } from '@/hooks/scanning/use-hardware-scanner';

import { FindResults } from './FindResults';
import { ScanSearchBar } from './ScanSearchBar';

function FindSheet({ storeId, onClose }: { storeId: string; onClose: () => void }): ReactElement | null {
  const { t } = useTranslation();
  const { typed, sought, type, enter } = useFindField();
  const isFocused = useIsFocused();
  useHardwareScanner(enter, true);

  function submit(text: string): void {
    enter(text);
    // After a code the field keeps the focus, for a hardware scanner's next one.
    if (Platform.OS !== 'web' && !looksLikeCode(text.trim())) Keyboard.dismiss();
  }

  // It makes way for the editor, and is back with its answer afterwards.
  if (!isFocused) return null;
  return (
    <Sheet tall title={t('scanning.find')} onClose={onClose}>
      <View className="flex-1 gap-3">
        <View className="px-4">
          <ScanSearchBar
            label={t('scanning.field')}
            value={typed}
            onChange={type}
            onSubmitEditing={({ nativeEvent }) => submit(nativeEvent.text)}
            blurOnSubmit={false}
            autoFocus={sought.text === ''}
            onCode={enter}
          />
        </View>
        <FindResults storeId={storeId} sought={sought} />
      </View>
    </Sheet>
  );
}

/** The way from a store's list to where a pack goes. */
export function FindProduct({ storeId }: { storeId: string }): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View className="px-4 pb-2">
      <Button kind="tinted" icon="search" label={t('scanning.find')} onPress={() => setIsOpen(true)} />
      {isOpen && <FindSheet storeId={storeId} onClose={() => setIsOpen(false)} />}
    </View>
  );
}
