import { useState, type ReactElement } from 'react';
import {
  useController,
  type Control,
  type ControllerRenderProps,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { isProblemKey, parseDecimal } from '@/domain/rows';
import { formatAmount, parseLength } from '@/domain/units';
import { useUnits } from '@/hooks/settings/use-units';

import { Pills, type Choice } from './Pills';
import { FieldRow, Labelled, TextField, type TextFieldProps } from './TextField';

interface Bound<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values>;
}

type BoundField<Values extends FieldValues> = ControllerRenderProps<Values> & { error?: string };

/** A field's value, with its error in words: schemas report a key, and `setError` may give a finished sentence. */
function useField<Values extends FieldValues>(bound: Bound<Values>): BoundField<Values> {
  const { t } = useTranslation();
  const { field, fieldState } = useController(bound);
  const message = fieldState.error?.message;
  return { ...field, error: message && isProblemKey(message) ? t(`problems.${message}`) : message };
}

type TypedProps<Values extends FieldValues> = Bound<Values> & TextFieldProps;

export function FormText<Values extends FieldValues>({ control, name, ...rest }: TypedProps<Values>): ReactElement {
  const { ref, value, onChange, error } = useField({ control, name });
  return <TextField ref={ref} value={value ?? ''} onChangeText={onChange} error={error} {...rest} />;
}

/** Keeps what was typed on screen and gives the form its number, so the row's own schema can judge it. */
export function FormNumber<Values extends FieldValues>({ control, name, ...rest }: TypedProps<Values>): ReactElement {
  const { ref, value, onChange, error } = useField({ control, name });
  const [typed, setTyped] = useState('');
  const shown = Object.is(parseDecimal(typed), value) ? typed : Number.isFinite(value) ? String(value) : '';

  function change(text: string): void {
    setTyped(text);
    onChange(parseDecimal(text));
  }

  return <TextField ref={ref} value={shown} onChangeText={change} error={error} inputMode="decimal" {...rest} />;
}

/** Digits first, with the space, slash, quote and letters of `3 1/4"` or `4 ft` at hand. */
const LENGTH_KEYPAD = Platform.select({ ios: 'numbers-and-punctuation', android: 'visible-password' } as const);

/** Gives the form centimetres, and shows the workspace's units, which it adds to the label. */
export function FormLength<Values extends FieldValues>({
  control,
  name,
  label,
  ...rest
}: TypedProps<Values>): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const { ref, value, onChange, error } = useField({ control, name });
  const [stored] = useState<number>(value);
  const [typed, setTyped] = useState('');
  const textOf = (cm: number): string => (Number.isFinite(cm) ? formatAmount(cm, units) : '');
  // What is shown is rounded, so the same digits stand for the stored length and not for their own.
  const read = (text: string): number => (text && text === textOf(stored) ? stored : parseLength(text, units));

  function change(text: string): void {
    setTyped(text);
    onChange(read(text));
  }

  return (
    <TextField
      ref={ref}
      label={t('lengths.label', { label, units })}
      value={Object.is(read(typed), value) ? typed : textOf(value)}
      onChangeText={change}
      error={error}
      keyboardType={LENGTH_KEYPAD}
      autoCapitalize="none"
      autoCorrect={false}
      {...rest}
    />
  );
}

interface FormSizeProps<Values extends FieldValues> {
  control: Control<Values>;
  withDepth?: boolean;
  /** Where "Height" would mislead, as for a shelf's board. */
  heightLabel?: string;
}

/** The width and height of a row, side by side. */
export function FormSize<Values extends { widthCm: number; heightCm: number }>({
  control,
  withDepth,
  heightLabel,
}: FormSizeProps<Values>): ReactElement {
  const { t } = useTranslation();
  const names = withDepth ? (['widthCm', 'heightCm', 'depthCm'] as const) : (['widthCm', 'heightCm'] as const);
  return (
    <FieldRow>
      {names.map((name) => (
        <FormLength
          key={name}
          inRow
          control={control}
          name={name as FieldPath<Values>}
          label={(name === 'heightCm' && heightLabel) || t(`lengths.${name}`)}
        />
      ))}
    </FieldRow>
  );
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
  const { value, onChange, error } = useField({ control, name });
  return (
    <Labelled label={label} hint={hint} error={error}>
      <Pills label={label} choices={choices} value={value} onChange={onChange} />
    </Labelled>
  );
}
