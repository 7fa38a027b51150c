import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, View } from 'react-native';

import { oncePerTap } from '@/hooks/ui/use-tap-shield';

import { ScanSheet } from './ScanSheet';

/** The icon font has no barcode. */
const BAR_WIDTHS = [2, 1, 3, 1, 2, 3];

interface ScanButtonProps {
  onCode: (code: string) => void;
  /** Without the tint that it has beside a field. */
  quiet?: boolean;
}

/** The app's one scanner: a button that opens the camera, and closes it on the first code. */
export function ScanButton({ onCode, quiet = false }: ScanButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  function open(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function finish(code: string): void {
    setIsOpen(false);
    onCode(code);
  }

  const surface = quiet ? 'h-11 w-11 active:bg-line' : 'h-12 w-12 bg-brand-tint active:bg-brand-edge';
  return (
    <>
      <Pressable
        role="button"
        aria-label={t('scanning.scan')}
        onPress={oncePerTap(open)}
        className={`flex-row items-center justify-center gap-0.5 rounded-input ${surface}`}
      >
        {BAR_WIDTHS.map((width, at) => (
          <View key={at} className={`h-4 ${quiet ? 'bg-ink-soft' : 'bg-brand'}`} style={{ width }} />
        ))}
      </Pressable>
      {isOpen && <ScanSheet onCode={finish} onClose={() => setIsOpen(false)} />}
    </>
  );
}
