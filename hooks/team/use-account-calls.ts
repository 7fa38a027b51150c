import { useTranslation } from 'react-i18next';

import type { NewUserRequest, PasswordChangeRequest, UserChangeRequest } from '@/domain/accounts/requests';
import { CallError, useSession } from '@/hooks/session/use-session';
import { useWorkspace } from '@/hooks/session/use-workspace';
import { addUser, changeOwnPassword, changeUser } from '@/services/team/team.service';

interface AccountCalls {
  addUser: (request: NewUserRequest) => Promise<void>;
  changeUser: (id: string, request: UserChangeRequest) => Promise<void>;
  changeOwnPassword: (request: PasswordChangeRequest) => Promise<void>;
}

/** Whether the server refused a call with this error code, such as `email_taken`. */
export function isRefusal(error: unknown, code: string): error is Error {
  return error instanceof CallError && error.details.reply?.error === code;
}

/** These go straight to the server and are never queued, since the queue must not hold a password. */
export function useAccountCalls(): AccountCalls {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { adopt } = useSession();

  function explain(error: unknown): never {
    throw error instanceof CallError && error.kind === 'offline' ? new Error(t('team.needsConnection')) : error;
  }

  return {
    addUser: (request) => addUser(workspace, request).catch(explain),
    changeUser: (id, request) => changeUser(workspace, id, request).catch(explain),
    changeOwnPassword: (request) => changeOwnPassword(workspace, request).then(adopt, explain),
  };
}
