import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Labelled, Pills } from '@/components/ui';
import type { Planogram } from '@/domain/rows';
import { useWorkspaceSheet } from '@/hooks/exporting/use-workspace-sheet';

import { ExportSheet } from './ExportSheet';

const KINDS = ['positions', 'products'] as const;

export function PlanogramExportSheet({
  planogram,
  onClose,
}: {
  planogram: Planogram;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const [kind, setKind] = useState<(typeof KINDS)[number]>('positions');
  const make = useWorkspaceSheet(kind, { storeIds: [planogram.storeId], planogramId: planogram.id });
  const choices = KINDS.map((value) => ({ value, label: t(`importing.export.${value}.name`) }));
  return (
    <ExportSheet
      title={t('importing.export.planogram')}
      fileName={`${t(`importing.export.${kind}.name`)} - ${planogram.name}`}
      make={make}
      onClose={onClose}
    >
      <Labelled label={t('importing.export.content')}>
        <Pills label={t('importing.export.content')} choices={choices} value={kind} onChange={setKind} />
      </Labelled>
    </ExportSheet>
  );
}
