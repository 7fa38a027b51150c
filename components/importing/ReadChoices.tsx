import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceField, Copy, Panel } from '@/components/ui';
import { FileError, quoted, type ReadOptions, type Table } from '@/domain/sheets';
import type { Paced } from '@/hooks/importing/use-paced';

const ENCODINGS = [
  'utf-8',
  'windows-1252',
  'macintosh',
  'windows-1250',
  'windows-1251',
  'windows-1253',
  'windows-1254',
  'utf-16le',
  'shift_jis',
  'gb18030',
  'big5',
  'euc-kr',
] as const;

/** A cell that a wrong encoding would garble. */
function tellingCell({ rows }: Table): string | undefined {
  const isTelling = (cell: unknown): cell is string => typeof cell === 'string' && /[^\0-~]/.test(cell);
  return rows.find(({ cells }) => cells.some(isTelling))?.cells.find(isTelling);
}

interface ReadChoicesProps {
  read: Paced<Table>;
  options: ReadOptions;
  /** The workbook's sheets, known from any earlier reading. */
  sheets: string[];
  onChange: (options: ReadOptions) => void;
}

/** The encoding of a CSV file that is not UTF-8, or the sheet of a workbook that has several. */
export function ReadChoices({
  read: { result, error },
  options,
  sheets,
  onChange,
}: ReadChoicesProps): ReactElement | null {
  const { t } = useTranslation();
  if (sheets.length > 1) {
    return (
      <Panel>
        <ChoiceField
          label={t('importing.sheet')}
          choices={sheets.map((value) => ({ value, label: value }))}
          value={options.sheet ?? result?.sheet ?? ''}
          onChange={(sheet) => onChange({ sheet })}
        />
      </Panel>
    );
  }
  if (!options.encoding && !(error instanceof FileError && error.fault.key === 'encoding')) return null;
  const cell = result && tellingCell(result);
  return (
    <Panel>
      <ChoiceField<string>
        label={t('importing.encoding')}
        choices={ENCODINGS.map((value) => ({ value, label: t(`importing.encodings.${value}`) }))}
        value={options.encoding ?? 'utf-8'}
        onChange={(encoding) => onChange({ encoding })}
      />
      {cell !== undefined && (
        <Copy variant="note" ink="neutral">
          {t('importing.readsAs', { cell: quoted(cell) })}
        </Copy>
      )}
    </Panel>
  );
}
