import { useIsFocused } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, View } from 'react-native';

import { Button, Sheet } from '@/components/ui';
import { looksLikeCode } from '@/domain/finding';
import { useFindField, type Sought } from '@/hooks/scanning/use-find';
import { useHardwareScanner } from '@/hooks/scanning/use-hardware-scanner';

import { FindResults } from './FindResults';
import { ScanSearchBar } from './ScanSearchBar';

interface FindBodyProps {
  storeId: string;
  /** What was sought before the sheet made way for the editor. */
  last: Sought;
  onSought: (sought: Sought) => void;
}

/** Holds its own state: props reach a sheet's content a render late, which would drop a hardware scanner's keys. */
function FindBody({ storeId, last, onSought }: FindBodyProps): ReactElement {
  const { t } = useTranslation();
  const [sought, setSought] = useState(last);
  const { typed, type, enter } = useFindField(last, (next) => {
    setSought(next);
    onSought(next);
  });
  useHardwareScanner(enter, true);

  function submit(text: string): void {
    enter(text);
    // After a code the field keeps the focus, for a hardware scanner's next one.
    if (Platform.OS !== 'web' && !looksLikeCode(text.trim())) Keyboard.dismiss();
  }

  return (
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
  );
}

/** The way from a store's list to where a pack goes. Its sheet makes way for the editor, and is back afterwards. */
export function FindProduct({ storeId }: { storeId: string }): ReactElement {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const [sought, setSought] = useState<Sought | null>(null);
  const open = (): void => setSought({ text: '', isWhole: false });
  return (
    <View className="px-4 pb-2">
      <Button kind="tinted" icon="search" label={t('scanning.find')} onPress={open} />
      {sought && isFocused && (
        <Sheet tall title={t('scanning.find')} onClose={() => setSought(null)}>
          <FindBody storeId={storeId} last={sought} onSought={(next) => setSought((now) => now && next)} />
        </Sheet>
      )}
    </View>
  );
}
