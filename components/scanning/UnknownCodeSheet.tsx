import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Copy, Notice, Sheet } from '@/components/ui';
import { useEditor } from '@/hooks/editor/use-editor';
import { useHoldings } from '@/hooks/sync/use-holdings';

import { KeepCodeButton } from './KeepCodeButton';

export function UnknownCodeSheet({ code, onClose }: { code: string; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const hasCatalogue = useHoldings((holdings) => holdings.hasCatalogue);
  const planogram = useEditor(({ plan }) => plan?.planogram);
  return (
    <Sheet title={t('scanning.unknown')} onClose={onClose}>
      <Copy variant="strong">{t('scanning.unknownCode', { code })}</Copy>
      {!hasCatalogue && <Notice tone="caution" icon="download-cloud" text={t('scanning.partOfCatalogue')} />}
      <Copy variant="note" ink="neutral">
        {t('scanning.keepHint')}
      </Copy>
      {planogram && <KeepCodeButton key={code} code={code} storeId={planogram.storeId} planogramId={planogram.id} />}
    </Sheet>
  );
}
