import { useTranslation } from 'react-i18next';

import { CATALOGUE_FIELDS, CatalogueError, type Fault } from '@/domain/importing';
import { isProblemKey } from '@/domain/rows';

/** Words for what is wrong with a row, or for whatever stopped an import. */
export function useFaultText(): (cause: Fault | Error) => string {
  const { t } = useTranslation();

  function describe({ key, values = {} }: Fault): string {
    const field = CATALOGUE_FIELDS.find((one) => one === values.field);
    const problem = String(values.problem);
    return t(`importing.faults.${key}`, {
      replace: {
        ...values,
        field: field && t(`importing.fields.${field}`),
        problem: isProblemKey(problem) && t(`problems.${problem}`),
      },
    });
  }

  return (cause) => {
    if (cause instanceof CatalogueError) return describe(cause.fault);
    return cause instanceof Error ? cause.message : describe(cause);
  };
}
