import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm, type DefaultValues, type FieldValues, type Resolver, type UseFormReturn } from 'react-hook-form';
import type { ZodType } from 'zod';

/** A form that a domain schema validates. It keeps its first values, so a sync never disturbs what is typed. */
export function useCheckedForm<Values extends FieldValues>(
  schema: ZodType<Values>,
  firstValues: DefaultValues<NoInfer<Values>>,
): UseFormReturn<Values> {
  const resolver = zodResolver(schema as ZodType<Values, FieldValues>) as Resolver<Values>;
  const form = useForm<Values>({ resolver, defaultValues: firstValues });

  // Why the last save failed says nothing about other values.
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ type, errors }) => type === 'change' && errors?.root && form.clearErrors('root'),
      }),
    [form],
  );
  return form;
}
