import { useLocalQuery, type LocalQuery } from '@/hooks/data/use-local-query';
import { selectTeam, type Team } from '@/services/team/team.queries';

export function useTeam(): LocalQuery<Team> {
  return useLocalQuery(selectTeam, [], ['users', 'stores']);
}
