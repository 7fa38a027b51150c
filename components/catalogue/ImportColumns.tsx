import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Panel, ChoiceField, Copy, FieldRow, Labelled, Pills } from '@/components/ui';
import {
  FILE_UNITS,
  planColumns,
  SIZE_FIELDS,
  type CatalogueField,
  type CatalogueTable,
  type ImportOptions,
  type Unit,
} from '@/domain/importing';

const FIELD_ROWS: CatalogueField[][] = [
  ['upc', 'name'],
  ['brand', 'category'],
  ['width', 'height'],
  ['depth', 'unit'],
];

interface ImportColumnsProps {
  table: CatalogueTable;
  options: ImportOptions;
  onChange: (options: ImportOptions) => void;
}

export function ImportColumns({ table, options, onChange }: ImportColumnsProps): ReactElement {
  const { t } = useTranslation();
  const { columns, units } = planColumns(table, options);
  const choices = [
    { value: null, label: t('importing.noColumn') },
    ...table.headers.map((header, index) => ({
      value: index,
      label: header || t('importing.unnamedColumn', { number: index + 1 }),
    })),
  ];
  const givenUnits = SIZE_FIELDS.flatMap((field) => units[field] ?? []).map((unit) => t(`importing.units.${unit}`));

  return (
    <Panel>
      {FIELD_ROWS.map((fields) => (
        <FieldRow key={fields.join()}>
          {fields.map((field) => (
            <ChoiceField<number | null>
              inRow
              key={field}
              label={t(`importing.fields.${field}`)}
              choices={choices}
              value={columns[field] ?? null}
              onChange={(index) => onChange({ ...options, columns: { ...options.columns, [field]: index } })}
            />
          ))}
        </FieldRow>
      ))}
      {givenUnits.length === SIZE_FIELDS.length ? (
        <Copy variant="note" ink="neutral">
          {t('importing.unitFromFile', { units: [...new Set(givenUnits)].join(', ') })}
        </Copy>
      ) : (
        <Labelled label={t('importing.unit')} hint={t('importing.unitHint')}>
          <Pills<Unit>
            label={t('importing.unit')}
            choices={FILE_UNITS.map((unit) => ({ value: unit, label: t(`importing.units.${unit}`) }))}
            value={options.unit ?? 'cm'}
            onChange={(unit) => onChange({ ...options, unit })}
          />
        </Labelled>
      )}
    </Panel>
  );
}
