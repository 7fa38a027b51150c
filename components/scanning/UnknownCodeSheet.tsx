import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Copy, Notice, Sheet } from '@/components/ui';
import { useHoldings } from '@/hooks/sync/use-holdings';
import { showFailure, showToast } from '@/hooks/ui/use-shown-toast';

interface UnknownCodeSheetProps {
  code: string;
  onKeep?: (code: string) => unknown;
  onClose: () => void;
}

export function UnknownCodeSheet({ code, onKeep, onClose }: UnknownCodeSheetProps): ReactElement {
  const { t } = useTranslation();
  const hasCatalogue = useHoldings((holdings) => holdings.hasCatalogue);

  async function keep(): Promise<void> {
    await onKeep?.(code);
    showToast({ text: t('scanning.kept', { code }) });
    onClose();
  }

  return (
    <Sheet title={t('scanning.unknown')} onClose={onClose}>
      <Copy variant="strong">{t('scanning.unknownCode', { code })}</Copy>
      {hasCatalogue ? (
        <Copy variant="note" ink="neutral">
          {t('scanning.unknownCodeHint')}
        </Copy>
      ) : (
        <Notice tone="caution" icon="download-cloud" text={t('scanning.partOfCatalogue')} />
      )}
      {onKeep && <Button icon="flag" label={t('scanning.keep')} onPress={() => keep().catch(showFailure)} />}
    </Sheet>
  );
}
