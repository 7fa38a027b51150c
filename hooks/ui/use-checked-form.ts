import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type DefaultValues, type FieldValues, type Resolver, type UseFormReturn } from 'react-hook-form';
import type { ZodType } from 'zod';

/** A form that a domain schema validates. It keeps its first values, so a sync never disturbs what is typed. */
export function useCheckedForm<Values extends FieldValues>(
  schema: ZodType<Values>,
  firstValues: DefaultValues<NoInfer<Values>>,
): UseFormReturn<Values> {
  const resolver = zodResolver(schema as ZodType<Values, FieldValues>) as Resolver<Values>;
  return useForm<Values>({ resolver, defaultValues: firstValues });
}
