import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PdfSheet } from '@/components/pdf/PdfSheet';
import { Button } from '@/components/ui';
import type { Plan } from '@/domain/layout';
import type { StoreAssignment } from '@/domain/publishing';
import type { PublishedPlan } from '@/domain/rows';

interface PrintButtonProps {
  plan: Plan;
  published: PublishedPlan;
  assignment?: StoreAssignment;
}

export function PrintButton(subject: PrintButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button kind="outline" icon="printer" label={t('publishing.reset.print')} onPress={() => setIsOpen(true)} />
      {isOpen && <PdfSheet {...subject} onClose={() => setIsOpen(false)} />}
    </>
  );
}
