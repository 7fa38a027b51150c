import { File, Paths } from 'expo-file-system';
import { activateKeepAwakeAsync } from 'expo-keep-awake';
import { screen, waitFor } from 'expo-router/testing-library';
import { defineTask } from 'expo-task-manager';

import { aJpeg } from '@/__tests__/support/files';
import { layOut, press, setAppState, setUpPhone } from '@/__tests__/support/native';
import { device } from '@/__tests__/support/native-device';
import type * as NodeTransfers from '@/__tests__/support/node-transfers';
import { requireOutsideJest } from '@/__tests__/support/outside-jest';
import { aStockedShelf } from '@/__tests__/support/rows';
import { appSession } from '@/services/auth/app-session.service';
import { SyncScheduler } from '@/services/sync/sync-scheduler.service';

const { postFile } = requireOutsideJest<typeof NodeTransfers>('./node-transfers.ts');
const phone = setUpPhone();
const { tables, planogram, position } = aStockedShelf();

beforeAll(() => phone.server.seed(tables));
afterEach(() => setAppState('active'));

async function selectPosition() {
  await phone.open(`/planograms/${planogram.id}?item=${position.id}`);
  await screen.findByRole('button', { name: 'PDF' });
  layOut();
  return Number((await phone.server.row('positions', position.id)).facingsWide);
}

/** As a paused Android app does. The scheduler then starts no sync of its own. */
function stopTimers() {
  return jest.spyOn(SyncScheduler.prototype as unknown as { syncIn(): void }, 'syncIn').mockImplementation(() => {});
}

const serverHas = (facingsWide: number) =>
  waitFor(async () => expect(await phone.server.row('positions', position.id)).toMatchObject({ facingsWide }));

test('the screen stays on through the first download and no longer, and a background sync is asked for', async () => {
  await phone.open();
  expect(activateKeepAwakeAsync).toHaveBeenCalled();
  await waitFor(() => expect(device.wakeLocks.size).toBe(0));
  expect([...device.tasks.values()]).toEqual([{ minimumInterval: 15 }]);
});

test('leaving sends the edits that wait', async () => {
  const facings = await selectPosition();
  const timers = stopTimers();
  await press('Add facing');
  await screen.findAllByText(/1 pending/);
  setAppState('background');
  await serverHas(facings + 1);
  timers.mockRestore();
});

test('an edit that is stored only after the app has left is sent too', async () => {
  const facings = await selectPosition();
  const timers = stopTimers();
  setAppState('background');
  await press('Add facing');
  await serverHas(facings + 1);
  timers.mockRestore();
});

test('what could not be sent on leaving goes on coming back', async () => {
  const facings = await selectPosition();
  const timers = stopTimers();
  await phone.server.stop();
  await press('Add facing');
  await screen.findAllByText(/1 pending/);
  setAppState('background');
  await screen.findByText(/Offline/);

  await phone.server.start();
  setAppState('active');
  await serverHas(facings + 1);
  await screen.findAllByText(/Synced/);
  timers.mockRestore();
});

test('the screen stays on through an upload, and the background task ends only once the file has arrived', async () => {
  const fileSystem = jest.requireActual('../../node_modules/expo-file-system/src/ExpoFileSystem').default;
  let release!: () => void;
  const released = new Promise<void>((resolve) => (release = resolve));
  const upload = jest
    .spyOn(fileSystem.FileSystemUploadTask.prototype, 'start')
    .mockImplementation(async (url, file, options) => {
      await released;
      return postFile(url, file.name, file.bytesSync(), options);
    });
  await phone.open();
  const session = appSession.state.getState();
  if (session.status !== 'open') throw new Error('Not signed in.');
  const { media, engine } = session.workspace;
  const photo = new File(Paths.cache, 'shelf.jpg');
  photo.write(new Uint8Array(aJpeg()));
  await media.attach({ parentType: 'planogram', parentId: planogram.id }, { uri: photo.uri, name: photo.name });
  await waitFor(() => expect(upload).toHaveBeenCalled());
  expect(device.wakeLocks.size).toBe(1);

  setAppState('background');
  const [, runTask] = jest.mocked(defineTask).mock.lastCall!;
  const filesAtItsEnd = runTask({} as never).then(() => phone.server.liveRows('attachments'));
  await engine.sync();
  await engine.sync();
  release();
  expect(await filesAtItsEnd).toMatchObject([{ fileName: 'shelf.jpg' }]);
  setAppState('active');
  await screen.findAllByText(/Synced/);
  expect(device.wakeLocks.size).toBe(0);
});

test('a sign-out ends the background sync', async () => {
  await phone.open('/account');
  await press('Sign out');
  await screen.findByLabelText('E-mail');
  await waitFor(() => expect(device.tasks.size).toBe(0));
});
