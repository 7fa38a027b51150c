import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Sheet, TextField } from '@/components/ui';
import { useHardwareScanner } from '@/hooks/scanning/use-hardware-scanner';
import { useScan } from '@/hooks/scanning/use-scan';

import { Viewfinder } from './Viewfinder';

/** Holds its own text: props reach a sheet's content a render late, which would drop a hardware scanner's keys. */
function TypedCode({ onEnter }: { onEnter: (typed: string) => void }): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  return (
    <>
      <TextField
        label={t('scanning.typeInstead')}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={({ nativeEvent }) => onEnter(nativeEvent.text)}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
      />
      {typed.trim() !== '' && <Button label={t('scanning.useCode')} onPress={() => onEnter(typed)} />}
    </>
  );
}

interface ScanSheetProps {
  onCode: (code: string) => void;
  onClose: () => void;
}

/** Gets one code: from the camera, a hardware scanner or the keyboard. */
export function ScanSheet({ onCode, onClose }: ScanSheetProps): ReactElement {
  const { t } = useTranslation();
  const { read, enter } = useScan(onCode);
  useHardwareScanner(enter, true);
  return (
    <Sheet title={t('scanning.scan')} onClose={onClose}>
      <Viewfinder onRead={read} />
      <TypedCode onEnter={enter} />
    </Sheet>
  );
}
