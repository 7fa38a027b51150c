import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { WorkspaceExportSheet } from '@/components/exporting/WorkspaceExportSheet';
import { MenuRow, Panel, Screen, ScreenBody, SectionTitle } from '@/components/ui';
import { EXPORT_KINDS, type ExportKind } from '@/domain/exporting';
import { useImportKinds } from '@/hooks/importing/use-import-kinds';
import { useGoBack } from '@/hooks/ui/use-go-back';

const ICONS = {
  stores: 'map-pin',
  products: 'package',
  pictures: 'image',
  planograms: 'layout',
  positions: 'list',
} as const;

/** The way to every import and export. With a store, those of planograms start from it. */
export function FilesScreen({ storeId }: { storeId?: string }): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack('/products');
  const kinds = useImportKinds();
  const [exporting, setExporting] = useState<ExportKind | null>(null);
  return (
    <Screen title={t('importing.title')} onBack={goBack}>
      <ScreenBody>
        <SectionTitle>{t('importing.bringIn')}</SectionTitle>
        <Panel className="py-2">
          {kinds.map((kind) => (
            <MenuRow
              key={kind}
              icon={ICONS[kind]}
              label={t(`importing.kinds.${kind}.action`)}
              hint={t(`importing.kinds.${kind}.short`)}
              onPress={() => router.push({ pathname: '/import', params: { kind, ...(storeId && { storeId }) } })}
            />
          ))}
        </Panel>
        <SectionTitle>{t('importing.takeOut')}</SectionTitle>
        <Panel className="py-2">
          {EXPORT_KINDS.map((kind) => (
            <MenuRow
              key={kind}
              icon={ICONS[kind]}
              label={t(`importing.export.${kind}.action`)}
              onPress={() => setExporting(kind)}
            />
          ))}
        </Panel>
      </ScreenBody>
      {exporting && (
        <WorkspaceExportSheet
          kind={exporting}
          storeId={exporting === 'positions' ? storeId : undefined}
          onClose={() => setExporting(null)}
        />
      )}
    </Screen>
  );
}
