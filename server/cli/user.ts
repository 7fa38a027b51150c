import { text as readAll } from 'node:stream/consumers';

import { Option, type Command } from 'commander';

import { newUserRequest, type UserChangeRequest } from '@/domain/accounts/requests';
import { foldCase, ROLES, type Role } from '@/domain/rows';
import { randomPassword } from '@/server/accounts/passwords';
import { accountByEmail } from '@/server/accounts/sessions';
import { addUser, changeUser } from '@/server/accounts/team';
import { findOrCreateWorkspace, findWorkspace, listWorkspaces } from '@/server/accounts/workspaces';
import { parseInput } from '@/server/request-refusal';
import { readSettings } from '@/server/settings';
import { liveRows, type WorkspaceStorage } from '@/server/storage/rows';
import { withStorage, type Storage } from '@/server/storage/storage';

import { print } from './print';

interface PasswordOptions {
  passwordStdin?: boolean;
}

interface AddOptions extends PasswordOptions {
  role: Role;
  name?: string;
  workspace?: string;
  store?: string;
}

/** Hands `apply` the piped password, or a random one that is then printed. */
async function withPassword(
  { passwordStdin }: PasswordOptions,
  apply: (password: string) => Promise<void>,
): Promise<void> {
  const password = passwordStdin ? (await readAll(process.stdin)).replace(/\r?\n$/, '') : randomPassword();
  await apply(password);
  if (!passwordStdin) print(`Password: ${password}`);
}

async function storeIdOf(workspace: WorkspaceStorage, code: string): Promise<string> {
  const store = (await liveRows(workspace, 'stores')).find((one) => foldCase(one.code) === foldCase(code));
  if (!store) throw new Error(`No store has the code ${code}.`);
  return store.id;
}

async function add(storage: Storage, email: string, password: string, options: AddOptions): Promise<void> {
  const { role, name, workspace: workspaceName, store } = options;
  // Checked first, so that a refused user leaves no empty workspace behind.
  const request = parseInput(newUserRequest, { email, name, password, role });
  if (await accountByEmail(storage, request.email)) throw new Error(`${request.email} already has an account.`);
  const workspace = await (store ? findWorkspace : findOrCreateWorkspace)(storage, workspaceName);
  await addUser(workspace, { ...request, singleStoreId: store ? await storeIdOf(workspace, store) : null });
  print(`Added ${request.email} as ${role}.`);
}

async function list(storage: Storage): Promise<void> {
  const lines = [['E-MAIL', 'ROLE', 'WORKSPACE', 'STORE', 'STATE']];
  for (const { id: workspaceId, name } of await listWorkspaces(storage)) {
    const workspace = { ...storage, workspaceId };
    const codes = new Map<string | null, string>(
      (await liveRows(workspace, 'stores')).map(({ id, code }) => [id, code]),
    );
    const users = (await liveRows(workspace, 'users')).sort((one, other) => one.email.localeCompare(other.email));
    for (const { email, role, singleStoreId, disabled } of users) {
      lines.push([email, role, name, codes.get(singleStoreId) ?? '-', disabled ? 'disabled' : 'active']);
    }
  }
  const widths = lines.reduce<number[]>(
    (most, line) => line.map((cell, at) => Math.max(cell.length, most[at] ?? 0)),
    [],
  );
  for (const line of lines)
    print(
      line
        .map((cell, at) => cell.padEnd(widths[at] ?? 0))
        .join('  ')
        .trimEnd(),
    );
}

function change(email: string, request: UserChangeRequest, done: string): Promise<void> {
  return withStorage(readSettings(), async (storage) => {
    const account = await accountByEmail(storage, email.trim().toLowerCase());
    if (!account) throw new Error(`No user has the e-mail ${email}.`);
    await changeUser({ ...storage, workspaceId: account.workspace_id }, account.user_id, request);
    print(`${done} ${account.email}.`);
  });
}

export function addUserCommands(program: Command): void {
  const user = program.command('user').description('manage who can sign in');
  const passwordStdin = new Option(
    '--password-stdin',
    'read the password from standard input, instead of making one up',
  );

  user
    .command('add <email>')
    .description('add a user')
    .addOption(new Option('--role <role>', 'what they may do').choices(ROLES).makeOptionMandatory())
    .option('--name <name>', 'what lists call them, in place of their e-mail')
    .option('--workspace <name>', 'their workspace, created if it is new')
    .option('--store <code>', 'put them in single-store mode, with this store')
    .addOption(passwordStdin)
    .action((email: string, options: AddOptions) =>
      withPassword(options, (password) =>
        withStorage(readSettings(), (storage) => add(storage, email, password, options)),
      ),
    );
  user
    .command('list')
    .description('list the users of every workspace')
    .action(() => withStorage(readSettings(), list));
  user
    .command('password <email>')
    .description('set a new password and sign the user out everywhere')
    .addOption(passwordStdin)
    .action((email: string, options: PasswordOptions) =>
      withPassword(options, (password) => change(email, { password }, 'Changed the password of')),
    );
  user
    .command('disable <email>')
    .description('sign the user out everywhere and refuse their sign-ins')
    .action((email: string) => change(email, { disabled: true }, 'Disabled'));
  user
    .command('enable <email>')
    .description('let a disabled user sign in again')
    .action((email: string) => change(email, { disabled: false }, 'Enabled'));
}
