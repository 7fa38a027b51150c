import { t } from 'i18next';

import { useLocalQuery } from '@/hooks/data/use-local-query';
import { selectUserNames } from '@/services/history/held.queries';

export function useAuthorName(): (userId: string | null) => string {
  const { data: names } = useLocalQuery(selectUserNames, [], ['users']);
  return (userId) => (userId === null ? t('history.commandLine') : (names?.get(userId) ?? t('history.someone')));
}
