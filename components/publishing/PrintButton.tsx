import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PdfSheet } from '@/components/pdf/PdfSheet';
import { Button } from '@/components/ui';
import type { Plan } from '@/domain/layout';

export function PrintButton({ published }: { published: Plan }): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button kind="outline" icon="printer" label={t('publishing.reset.print')} onPress={() => setIsOpen(true)} />
      {isOpen && <PdfSheet plan={published} onClose={() => setIsOpen(false)} />}
    </>
  );
}
