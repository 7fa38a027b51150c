import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, ChoiceField, Copy, FieldRow, Panel, SectionTitle } from '@/components/ui';
import { fieldsOf, type Field, type ImportOptions, type SheetKind } from '@/domain/importing';
import { inPiecesOf, type Columns } from '@/domain/sheets';

/** The others show once they have a column, or on request. */
const MAIN_FIELDS: Record<SheetKind, Field[]> = {
  products: ['upc', 'sku', 'name', 'brand', 'category', 'width', 'height', 'depth'],
  stores: ['code', 'name', 'city'],
  planograms: ['planogram', 'segment', 'shelf', 'position', 'facings', 'upc'],
};

interface ImportColumnsProps {
  kind: SheetKind;
  headers: string[];
  columns: Columns<Field>;
  /** The file cannot be imported with the columns as they are. */
  areWanted: boolean;
  onChange: (change: ImportOptions) => void;
}

export function ImportColumns({ kind, headers, columns, areWanted, onChange }: ImportColumnsProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const [showsAll, setShowsAll] = useState(false);
  const all = fieldsOf(kind);
  const shown = all.filter((field) => showsAll || MAIN_FIELDS[kind].includes(field) || columns[field] !== undefined);
  const choices = [
    { value: null, label: t('importing.noColumn') },
    ...headers.map((header, index) => ({
      value: index,
      label: header || t('importing.unnamedColumn', { number: index + 1 }),
    })),
  ];

  if (areWanted && !isOpen) setIsOpen(true);
  if (!isOpen) {
    const matches = all.flatMap((field) => {
      const header = headers[columns[field] ?? -1];
      return header === undefined ? [] : t('importing.match', { field: t(`importing.fields.${field}`), header });
    });
    return (
      <Panel>
        <Copy variant="note" ink="neutral">
          {matches.join(' · ')}
        </Copy>
        <Button label={t('importing.changeColumns')} kind="tinted" onPress={() => setIsOpen(true)} />
      </Panel>
    );
  }
  return (
    <>
      <SectionTitle>{t('importing.columns')}</SectionTitle>
      <Panel>
        {inPiecesOf(2, shown).map((fields) => (
          <FieldRow key={fields.join()}>
            {fields.map((field) => (
              <ChoiceField<number | null>
                inRow
                key={field}
                label={t(`importing.fields.${field}`)}
                choices={choices}
                value={columns[field] ?? null}
                onChange={(index) => onChange({ columns: { [field]: index } })}
              />
            ))}
            {fields.length === 1 && <View className="flex-1" />}
          </FieldRow>
        ))}
        {shown.length < all.length && (
          <Button label={t('importing.moreColumns')} kind="quiet" onPress={() => setShowsAll(true)} />
        )}
      </Panel>
    </>
  );
}
