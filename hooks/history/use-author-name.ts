import { t } from 'i18next';

import { useUserNames, type NameOf } from '@/hooks/review/use-user-names';

export function useAuthorName(): NameOf {
  const nameOf = useUserNames();
  return (userId) => nameOf(userId) || t(userId === null ? 'history.commandLine' : 'history.someone');
}
