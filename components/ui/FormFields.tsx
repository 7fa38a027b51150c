import { useState, type ReactElement } from 'react';
import { useController, type Control, type FieldError, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { isProblemKey, parseDecimal } from '@/domain/rows';

import { Pills, type Choice } from './Pills';
import { Labelled, TextField, type TextFieldProps } from './TextField';

interface Bound<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values>;
}

/** Schemas report a key; `setError` may give a finished sentence. */
function useErrorText(error: FieldError | undefined): string | undefined {
  const { t } = useTranslation();
  const message = error?.message;
  return message && isProblemKey(message) ? t(`problems.${message}`) : message;
}

export function FormText<Values extends FieldValues>({
  control,
  name,
  ...rest
}: Bound<Values> & TextFieldProps): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  const error = useErrorText(fieldState.error);
  return <TextField ref={ref} value={value ?? ''} onChangeText={onChange} error={error} {...rest} />;
}

/** Keeps what was typed on screen and gives the form its number, so the row's own schema can judge it. */
export function FormNumber<Values extends FieldValues>({
  control,
  name,
  ...rest
}: Bound<Values> & TextFieldProps): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  const error = useErrorText(fieldState.error);
  const [typed, setTyped] = useState('');
  const shown = Object.is(parseDecimal(typed), value) ? typed : Number.isFinite(value) ? String(value) : '';

  function change(text: string): void {
    setTyped(text);
    onChange(parseDecimal(text));
  }

  return <TextField ref={ref} value={shown} onChangeText={change} error={error} inputMode="decimal" {...rest} />;
}

interface FormChoiceProps<Values extends FieldValues> extends Bound<Values> {
  label: string;
  hint?: string;
  choices: readonly Choice<unknown>[];
}

export function FormChoice<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  choices,
}: FormChoiceProps<Values>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <Labelled label={label} hint={hint} error={useErrorText(fieldState.error)}>
      <Pills label={label} choices={choices} value={field.value} onChange={field.onChange} />
    </Labelled>
  );
}
