import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, IconButton, ListCard, Notice, ScreenBody } from '@/components/ui';
import type { ImportKind, SourceFile } from '@/domain/importing';
import { useFaultText } from '@/hooks/importing/use-fault-text';
import { useImportRun } from '@/hooks/importing/use-import-run';

import { ImportCounts } from './ImportCounts';
import { PicturesPreview } from './PicturesPreview';
import { Progress } from './Progress';
import { Remarks } from './Remarks';
import { SheetPreview } from './SheetPreview';

interface FileImportProps {
  kind: ImportKind;
  files: [SourceFile, ...SourceFile[]];
  storeId?: string;
  onChooseAnother: () => void;
  onDone: () => void;
}

/** Takes what was chosen from its preview to its result. */
export function FileImport({ kind, files, storeId, onChooseAnother, onDone }: FileImportProps): ReactElement {
  const { t } = useTranslation();
  const faultText = useFaultText();
  const { percent, result, error, saveSheet, savePictures } = useImportRun(kind);
  const isRunning = percent !== undefined;

  const heading = (
    <>
      <ListCard
        title={files.length > 1 ? t('importing.files', { count: files.length }) : files[0].path}
        leading={kind === 'pictures' ? 'image' : 'file-text'}
        trailing={
          <IconButton
            icon="folder"
            label={t('importing.chooseAnother')}
            disabled={isRunning}
            onPress={onChooseAnother}
          />
        }
      />
      {error && <Notice text={t('importing.stopped', { reason: faultText(error) })} />}
    </>
  );

  if (isRunning || result) {
    return (
      <ScreenBody>
        {heading}
        {result ? (
          <>
            <Notice tone="good" icon="check-circle" text={t('importing.saved')} />
            <ImportCounts report={result} />
            <Button label={t('importing.done')} onPress={onDone} />
            <Remarks report={result} />
          </>
        ) : (
          <Progress label={t('importing.running')} percent={percent} />
        )}
      </ScreenBody>
    );
  }
  return kind === 'pictures' ? (
    <PicturesPreview files={files} onStart={savePictures}>
      {heading}
    </PicturesPreview>
  ) : (
    <SheetPreview kind={kind} file={files[0]} storeId={storeId} onStart={saveSheet}>
      {heading}
    </SheetPreview>
  );
}
