import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Panel, Copy, IconButton, ListCard, Meter, Notice, ScreenBody } from '@/components/ui';
import type { ImportOptions } from '@/domain/importing';
import type { CatalogueFile } from '@/hooks/catalogue/use-catalogue-file';
import { useImportRun } from '@/hooks/catalogue/use-import-run';

import { ImportCounts } from './ImportCounts';
import { ImportSetup } from './ImportSetup';
import { RefusedRows } from './RefusedRows';

interface FileImportProps {
  file: CatalogueFile;
  onChooseAnother: () => void;
  onDone: () => void;
}

/** Takes one file from its preview to its result. */
export function FileImport({ file: { name, table }, onChooseAnother, onDone }: FileImportProps): ReactElement {
  const { t } = useTranslation();
  const [options, setOptions] = useState<ImportOptions>({});
  const { progress, report, error, start } = useImportRun();
  const isRunning = progress !== undefined;

  const heading = (
    <>
      <ListCard
        title={name}
        subtitle={t('importing.rows', { count: table.rows.length })}
        leading="file-text"
        trailing={
          <IconButton
            icon="folder"
            label={t('importing.chooseAnother')}
            disabled={isRunning}
            onPress={onChooseAnother}
          />
        }
      />
      {error && <Notice text={t('importing.stopped', { reason: error.message })} />}
    </>
  );

  if (!isRunning && !report) {
    return (
      <ImportSetup table={table} options={options} onChange={setOptions} onStart={() => start(table, options)}>
        {heading}
      </ImportSetup>
    );
  }
  return (
    <ScreenBody>
      {heading}
      {isRunning ? (
        <Panel>
          <Copy variant="strong">{t('importing.percent', { percent: Math.round(progress * 100) })}</Copy>
          <Meter label={t('importing.running')} share={progress} />
        </Panel>
      ) : (
        report && (
          <>
            <Notice tone="good" icon="check-circle" text={t('importing.saved')} />
            <ImportCounts report={report} />
            <Button label={t('importing.showProducts')} onPress={onDone} />
            <RefusedRows rows={report.refused} />
          </>
        )
      )}
    </ScreenBody>
  );
}
