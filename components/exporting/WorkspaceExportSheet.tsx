import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceField } from '@/components/ui';
import type { ExportKind } from '@/domain/exporting';
import { useHasCatalogue } from '@/hooks/catalogue/use-has-catalogue';
import { useWorkspaceSheet } from '@/hooks/exporting/use-workspace-sheet';
import { useStoreChoices } from '@/hooks/importing/use-store-choices';

import { ExportSheet } from './ExportSheet';

interface WorkspaceExportSheetProps {
  kind: ExportKind;
  storeId?: string;
  onClose: () => void;
}

/** For the workspace, or one of its stores. */
export function WorkspaceExportSheet({ kind, storeId, onClose }: WorkspaceExportSheetProps): ReactElement {
  const { t } = useTranslation();
  const { stores = [], areAll } = useStoreChoices();
  const [chosenId, setChosenId] = useState(storeId ?? null);
  const chosen = stores.find(({ id }) => id === chosenId);
  const everyStore = areAll || kind === 'products' ? undefined : stores.map(({ id }) => id);
  const make = useWorkspaceSheet(kind, { storeIds: chosen ? [chosen.id] : everyStore });
  const choices = [
    { value: null, label: t(kind === 'products' ? 'importing.export.wholeCatalogue' : 'importing.export.allStores') },
    ...stores.map(({ id, name }) => ({ value: id, label: name })),
  ];
  return (
    <ExportSheet
      title={t(`importing.export.${kind}.action`)}
      fileName={[t(`importing.export.${kind}.name`), chosen?.name].filter(Boolean).join(' - ')}
      make={make}
      waiting={useHasCatalogue() ? undefined : t('importing.export.stillDownloading')}
      onClose={onClose}
    >
      {kind !== 'stores' && stores.length > (areAll ? 0 : 1) && (
        <ChoiceField label={t('importing.fields.store')} choices={choices} value={chosenId} onChange={setChosenId} />
      )}
    </ExportSheet>
  );
}
