import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CheckRow, ChoiceField, Labelled, Panel, Pills, TextField } from '@/components/ui';
import { CHECK_DIGITS, FILE_UNITS, type ImportOptions, type OpenQuestions } from '@/domain/importing';
import { MAX_DIMENSION_CM, MIN_DIMENSION_CM } from '@/domain/rows';
import { parseLength } from '@/domain/units';
import { useStoreChoices } from '@/hooks/importing/use-store-choices';
import { useUnits } from '@/hooks/settings/use-units';

interface LengthAnswerProps {
  name: 'depth' | 'segmentWidth';
  onChange: (cm: number | undefined) => void;
}

function LengthAnswer({ name, onChange }: LengthAnswerProps): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const [typed, setTyped] = useState('');
  const lengthOf = (text: string): number | undefined => {
    const cm = parseLength(text, units);
    return cm >= MIN_DIMENSION_CM && cm <= MAX_DIMENSION_CM ? cm : undefined;
  };
  return (
    <TextField
      label={t(`importing.answers.${name}`, { units })}
      hint={t(`importing.answers.${name}Hint`)}
      error={typed.trim() !== '' && lengthOf(typed) === undefined ? t('problems.dimension') : undefined}
      value={typed}
      autoCapitalize="none"
      autoCorrect={false}
      onChangeText={(text) => {
        setTyped(text);
        onChange(lengthOf(text));
      }}
    />
  );
}

interface ImportAnswersProps {
  open: OpenQuestions;
  options: ImportOptions;
  /** The fault that stopped the preview, if one did. */
  stoppedBy?: string;
  onChange: (change: ImportOptions) => void;
}

/** Asks for what the file leaves open. */
export function ImportAnswers({ open, options, stoppedBy, onChange }: ImportAnswersProps): ReactElement | null {
  const { t } = useTranslation();
  const units = useUnits();
  const { stores = [], areAll } = useStoreChoices();
  const asksCheckDigits = stoppedBy === 'checkDigits' || options.checkDigits !== undefined;
  const asksUnit = stoppedBy === 'implausibleSizes' || stoppedBy === 'unknownColumnUnit';
  if (!asksCheckDigits && !asksUnit && !Object.values(open).includes(true)) return null;

  const storeChoices = [
    {
      value: undefined,
      label: t(open.storeIsNamed ? 'importing.answers.storeOfFile' : 'importing.answers.chooseStore'),
    },
    ...stores.map(({ id, name }) => ({ value: id, label: name })),
  ].filter(({ value }) => value !== undefined || areAll);
  return (
    <Panel>
      {open.store && (areAll || stores.length > 1) && (
        <ChoiceField
          label={t('importing.fields.store')}
          choices={storeChoices}
          value={options.storeId}
          onChange={(storeId) => onChange({ storeId })}
        />
      )}
      {asksCheckDigits && (
        <Labelled label={t('importing.answers.checkDigits')}>
          <Pills
            label={t('importing.answers.checkDigits')}
            choices={CHECK_DIGITS.map((value) => ({ value, label: t(`importing.answers.${value}`) }))}
            value={options.checkDigits}
            onChange={(checkDigits) => onChange({ checkDigits })}
          />
        </Labelled>
      )}
      {(open.unit || asksUnit) && (
        <Labelled label={t('importing.answers.unit')} hint={t('importing.answers.unitHint')}>
          <Pills
            label={t('importing.answers.unit')}
            choices={FILE_UNITS.map((value) => ({ value, label: t(`importing.units.${value}`) }))}
            value={options.unit ?? (asksUnit ? undefined : units)}
            onChange={(unit) => onChange({ unit })}
          />
        </Labelled>
      )}
      {open.segmentWidth && (
        <LengthAnswer name="segmentWidth" onChange={(segmentWidthCm) => onChange({ segmentWidthCm })} />
      )}
      {open.depth && <LengthAnswer name="depth" onChange={(depthCm) => onChange({ depthCm })} />}
      {open.shelfOrder && (
        <CheckRow
          label={t('importing.answers.topShelfFirst')}
          checked={options.topShelfFirst ?? false}
          onChange={(topShelfFirst) => onChange({ topShelfFirst })}
        />
      )}
    </Panel>
  );
}
