import { useTranslation } from 'react-i18next';

import type { NewUserRequest, PasswordChangeRequest, UserChangeRequest } from '@/domain/accounts/requests';
import { CallError } from '@/hooks/session/use-session';
import { useCurrentUser, useWorkspace } from '@/hooks/session/use-workspace';
import { appSession } from '@/services/auth/app-session.service';
import { addUser, changeOwnPassword, changeUser, NoAnswerError } from '@/services/team/team.service';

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
  const { email } = useCurrentUser();

  function explain(error: unknown, ifUnanswered: string = t('team.unanswered')): never {
    if (error instanceof NoAnswerError) throw new Error(ifUnanswered);
    throw error instanceof CallError && error.kind === 'offline' ? new Error(t('team.needsConnection')) : error;
  }

  return {
    addUser: (request) => addUser(workspace, request).catch(explain),
    changeUser: (id, request) => changeUser(workspace, id, request).catch(explain),
    changeOwnPassword: (request) =>
      changeOwnPassword(workspace, email, request).then(
        (reply) => appSession.adopt(reply),
        (error: unknown) => explain(error, t('team.ownPassword.unanswered')),
      ),
  };
}
