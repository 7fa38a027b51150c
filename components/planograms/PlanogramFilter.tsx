import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Pills, SearchBar } from '@/components/ui';
import { foldForSearch, PLANOGRAM_STATUSES, type Planogram, type PlanogramStatus } from '@/domain/rows';

export interface Filter {
  query: string;
  status: PlanogramStatus | null;
}

export const NO_FILTER: Filter = { query: '', status: null };

export function filtered(planograms: Planogram[], { query, status }: Filter): Planogram[] {
  const words = foldForSearch(query).split(/\s+/).filter(Boolean);
  return planograms.filter((planogram) => {
    const text = foldForSearch(`${planogram.name} ${planogram.category}`);
    return (!status || planogram.status === status) && words.every((word) => text.includes(word));
  });
}

interface PlanogramFilterProps {
  planograms: Planogram[];
  filter: Filter;
  onChange: (change: Partial<Filter>) => void;
}

/** Shows only the controls that could narrow this list, or that do. */
export function PlanogramFilter({ planograms, filter, onChange }: PlanogramFilterProps): ReactElement {
  const { t } = useTranslation();
  const statuses = PLANOGRAM_STATUSES.filter(
    (status) => status === filter.status || planograms.some((planogram) => planogram.status === status),
  );
  return (
    <>
      {(planograms.length > 1 || filter.query !== '') && (
        <SearchBar label={t('planograms.search')} onChange={(query) => onChange({ query })} />
      )}
      {statuses.length > 1 && (
        <Pills
          label={t('planograms.status')}
          choices={[
            { value: null, label: t('planograms.anyStatus') },
            ...statuses.map((value) => ({ value, label: t(`planograms.statuses.${value}`) })),
          ]}
          value={filter.status}
          onChange={(status) => onChange({ status })}
        />
      )}
    </>
  );
}
