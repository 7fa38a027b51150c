import type { Units } from '@/domain/units';
import { useLocalQuery } from '@/hooks/data/use-local-query';
import { selectUnits } from '@/services/settings/settings.queries';

export function useUnits(): Units {
  return useLocalQuery(selectUnits, [], ['settings']).data ?? 'cm';
}
