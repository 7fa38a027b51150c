import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Progress } from '@/components/importing/Progress';
import { Button, Labelled, Notice, Pills, Sheet } from '@/components/ui';
import { SHEET_FORMATS, type SheetFormat } from '@/domain/sheets';
import { useSheetExport, type SheetMaker } from '@/hooks/exporting/use-sheet-export';

interface ExportSheetProps {
  title: string;
  /** Without its ending. */
  fileName: string;
  make: SheetMaker;
  /** Why it cannot start yet. */
  waiting?: string;
  onClose: () => void;
  /** Choices of what to export. */
  children?: ReactNode;
}

/** Exports any list as XLSX or CSV. */
export function ExportSheet({ title, fileName, make, waiting, onClose, children }: ExportSheetProps): ReactElement {
  const { t } = useTranslation();
  const [format, setFormat] = useState<SheetFormat>('xlsx');
  const { percent, failure, start } = useSheetExport(onClose);
  const choices = SHEET_FORMATS.map((value) => ({ value, label: t(`importing.export.formats.${value}`) }));
  return (
    <Sheet title={title} onClose={onClose}>
      {children}
      <Labelled label={t('importing.export.format')}>
        <Pills label={t('importing.export.format')} choices={choices} value={format} onChange={setFormat} />
      </Labelled>
      {waiting !== undefined && <Notice tone="caution" icon="download-cloud" text={waiting} />}
      {failure !== undefined && <Notice text={failure} />}
      {percent !== undefined && <Progress label={t('importing.export.running')} percent={percent} />}
      <Button
        label={t('importing.export.start')}
        icon="share"
        busy={percent !== undefined}
        disabled={waiting !== undefined}
        onPress={() => start(fileName, format, make)}
      />
    </Sheet>
  );
}
