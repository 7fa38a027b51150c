import { screen, waitFor } from 'expo-router/testing-library';
import { getItemAsync } from 'expo-secure-store';

import { layOut, goTo, press, setUpPhone, startApp } from '@/__tests__/support/native';
import { aStockedShelf } from '@/__tests__/support/rows';
import { singleChange, updated } from '@/domain/editing/change-set';
import type { SessionService } from '@/services/auth/session.service';

const [SUCCESS, FAILED] = [1, 2];
const phone = setUpPhone();
const { tables, planogram, position } = aStockedShelf();
const facingsOnServer = async () => (await phone.server.row('positions', position.id)).facingsWide;

/** A process with no screen, as Android starts for a background task. It shares only the device's storage. */
function startHeadless() {
  let started!: { session: SessionService; runTask: () => Promise<number> };
  jest.isolateModules(() => {
    jest.requireActual('@/services/background/background-task.adapter');
    started = {
      session: jest.requireActual('@/services/auth/app-session.service').appSession,
      runTask: jest.requireMock('expo-task-manager').defineTask.mock.lastCall[1],
    };
  });
  return started;
}

function workspaceOf(session: SessionService) {
  const state = session.state.getState();
  if (state.status !== 'open') throw new Error(`The session is ${state.status}.`);
  return state.workspace as typeof state.workspace & { close(): Promise<void> };
}

/** Nothing more runs, and nobody has signed out. */
const kill = (session: SessionService) => workspaceOf(session).close();

async function editOfflineAndDie(facingsWide: number) {
  const { session } = startHeadless();
  await session.restore();
  const { database, engine } = workspaceOf(session);
  await engine.sync();
  const before = await phone.server.row('positions', position.id);
  await phone.server.stop();
  await database.commit(singleChange(updated('positions', before, { facingsWide })));
  await kill(session);
}

async function withFailingKeychain(steps: () => Promise<unknown>) {
  const read = jest.mocked(getItemAsync).getMockImplementation();
  jest.mocked(getItemAsync).mockRejectedValue(new Error('Could not decrypt the value.'));
  await steps().finally(() => jest.mocked(getItemAsync).mockImplementation(read));
}

beforeAll(async () => {
  await phone.server.seed(tables);
  const { session } = startHeadless();
  await session.signIn({ email: (await phone.server.addUser()).email, password: phone.password });
  await workspaceOf(session).engine.sync();
  await kill(session);
});

test("the background task sends a killed process's edit once the keychain and the server answer", async () => {
  await editOfflineAndDie(2);

  await withFailingKeychain(async () => expect(await startHeadless().runTask()).toBe(FAILED));

  const { session, runTask } = startHeadless();
  expect(await runTask()).toBe(FAILED);
  const { engine } = workspaceOf(session);
  await phone.server.start();
  expect(await runTask()).toBe(SUCCESS);
  expect(await facingsOnServer()).toBe(2);
  expect(workspaceOf(session).engine).toBe(engine);
  await kill(session);
});

test("a start that finds the keychain failing signs nobody out, and then shows and sends the killed process's edit", async () => {
  await editOfflineAndDie(3);
  await withFailingKeychain(async () => {
    startApp();
    await screen.findByText('Your data could not be opened');
  });
  await press('Try again');
  await screen.findAllByText(/1 pending/);
  await goTo(`/planograms/${planogram.id}?item=${position.id}`);
  await screen.findByRole('button', { name: 'PDF' });
  layOut();
  expect(await screen.findByTestId('facings-count')).toHaveTextContent('3');

  await phone.server.start();
  await waitFor(async () => expect(await facingsOnServer()).toBe(3));
});
