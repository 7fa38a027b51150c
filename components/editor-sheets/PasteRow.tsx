import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuRow } from '@/components/ui';
import { useClipboard } from '@/hooks/editor/use-clipboard';

/** Shown once something has been copied. */
export function PasteRow(): ReactElement | null {
  const { t } = useTranslation();
  const { held, paste } = useClipboard();
  return held ? <MenuRow icon="clipboard" label={t('editor.paste')} hint={held} onPress={paste} /> : null;
}
