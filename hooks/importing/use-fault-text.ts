import { useTranslation } from 'react-i18next';

import type { Field } from '@/domain/importing';
import { isProblemKey } from '@/domain/rows';
import { FileError, type Fault } from '@/domain/sheets';
import { lengthTerms } from '@/domain/units';
import { useUnits } from '@/hooks/settings/use-units';

/** Words for what is wrong with a row, or for whatever stopped an import or an export. */
export function useFaultText(): (cause: Fault | Error) => string {
  const { t } = useTranslation();
  const units = useUnits();

  function describe({ key, values = {} }: Fault): string {
    const problem = String(values.problem);
    return t(`importing.faults.${key}`, {
      ...lengthTerms(units),
      ...values,
      field: values.field && t(`importing.fields.${values.field as Field}`),
      problem: isProblemKey(problem) && t(`problems.${problem}`),
    });
  }

  return (cause) => {
    if (cause instanceof FileError) return describe(cause.fault);
    return cause instanceof Error ? cause.message : describe(cause);
  };
}
