import { randomUUID } from 'node:crypto';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { getFreeDiskStorageAsync } from 'expo-file-system/legacy';
import { Image } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { startActivityAsync } from 'expo-intent-launcher';
import { fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { shareAsync } from 'expo-sharing';
import { useVideoPlayer } from 'expo-video';
import { Linking, Platform } from 'react-native';

import { aHeic, aJpeg, anMp4, aPdf } from '@/__tests__/support/files';
import { layOut, press, setUpPhone } from '@/__tests__/support/native';
import type * as NodeTransfers from '@/__tests__/support/node-transfers';
import { requireOutsideJest } from '@/__tests__/support/outside-jest';
import { aStockedShelf } from '@/__tests__/support/rows';
import { MEGABYTE } from '@/domain/rows';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ...jest.requireActual('expo-image-manipulator'),
  ImageManipulator: { manipulate: jest.fn() },
}));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(async () => null),
}));

const { attachPhoto, postFile, getFile } = requireOutsideJest<typeof NodeTransfers>('./node-transfers.ts');
const picker = jest.mocked(ImagePicker);
const phone = setUpPhone();
const { tables, planogram } = aStockedShelf();
const KEPT = /\/document\/media\/\w+\/[\w-]{36}\./;
/** The testing library takes each of two modal sheets to be hidden by the other. */
const STACKED = { includeHiddenElements: true };

// expo-file-system's own JavaScript runs. Only its native transfers are replaced, by real requests to the server.
const fileSystem = jest.requireActual('../../node_modules/expo-file-system/src/ExpoFileSystem').default;
const upload = jest.spyOn(fileSystem.FileSystemUploadTask.prototype, 'start');
const download = jest.spyOn(fileSystem, 'downloadFileAsync');

beforeAll(() => phone.server.seed(tables));
beforeEach(() => {
  jest.clearAllMocks();
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true } as ImagePicker.PermissionResponse);
  upload.mockImplementation((url, file, options) => postFile(url, file.name, file.bytesSync(), options));
  download.mockImplementation(async (url, to, { headers }) => {
    to.write(await getFile(url, headers));
    return to.uri;
  });
});

function inCache(bytes: Buffer, folder = Paths.cache) {
  const file = new File(folder, randomUUID());
  file.write(new Uint8Array(bytes));
  return file.uri;
}

function inCacheFolder(name: string, bytes: Buffer) {
  const folder = new Directory(Paths.cache, name);
  folder.create({ idempotent: true });
  return new File(inCache(bytes, folder));
}

function picked(bytes: Buffer, asset: Partial<ImagePicker.ImagePickerAsset> = {}) {
  return { canceled: false as const, assets: [{ uri: inCache(bytes), width: 1, height: 1, fileName: null, ...asset }] };
}

async function openTab() {
  await phone.open(`/planograms/${planogram.id}`);
  await screen.findByRole('button', { name: 'PDF' });
  layOut();
  await press('More');
  await press('Planogram details');
  await press(/^Attachments/, 'radio');
}

async function shownImage() {
  const preview = await screen.findByTestId('attachment-preview', STACKED);
  const { accessible, source } = preview.findByType(Image).props;
  expect(accessible).toBe(true);
  return source;
}

function stored(name: RegExp) {
  return waitFor(async () => {
    const row = (await phone.server.liveRows('attachments')).find(({ fileName }) => name.test(fileName));
    if (!row) throw new Error(`The server has no ${name}.`);
    return row;
  });
}

test('a photo moves out of the cache, streams up in a foreground session and is shown from the device', async () => {
  const photo = picked(aJpeg());
  picker.launchCameraAsync.mockResolvedValue(photo);
  await openTab();
  await press('Take photo');

  const { id, fileName, sizeBytes } = await stored(/^IMG_\d{8}_\d{6}\.jpg$/);
  expect([sizeBytes, new File(photo.assets[0].uri).exists]).toEqual([2000, false]);
  expect(picker.launchCameraAsync).toHaveBeenCalledWith(
    expect.objectContaining({ mediaTypes: 'images', quality: Platform.OS === 'ios' ? 0.85 : 1 }),
  );
  expect(upload).toHaveBeenCalledWith(`${phone.server.url}/attachments/uploads/${id}`, expect.anything(), {
    httpMethod: 'PATCH',
    uploadType: 0,
    sessionType: 'foreground',
    headers: expect.objectContaining({ Authorization: expect.stringMatching(/^Bearer /), 'Upload-Offset': '0' }),
  });

  await press(new RegExp(`^${fileName}`));
  expect(await shownImage()).toMatch(KEPT);
  expect(download).not.toHaveBeenCalled();
});

test('a refused camera offers Settings, and the gallery still works and converts a HEIC named .jpeg', async () => {
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false } as ImagePicker.PermissionResponse);
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await openTab();
  await press('Take photo');
  expect(await screen.findByText('Camera access needed')).toBeOnTheScreen();
  await press('Open Settings');
  expect([openSettings.mock.calls.length, picker.launchCameraAsync.mock.calls.length]).toEqual([1, 0]);

  const saveAsync = jest.fn(async () => ({ uri: inCache(aJpeg(3000)) }));
  const context = { renderAsync: async () => ({ saveAsync, release() {} }), release() {} };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context as never);
  picker.launchImageLibraryAsync.mockResolvedValue(picked(aHeic(), { fileName: 'End cap.jpeg', fileSize: 1 }));
  await press('Gallery');
  expect(await stored(/^End cap\.jpg$/)).toMatchObject({ mime: 'image/jpeg', sizeBytes: 3000 });
  expect(saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
});

test('a recording past the limit can be saved elsewhere, and one within it plays from the device', async () => {
  const tooLong = picked(anMp4(), { type: 'video', duration: 181_000 });
  picker.launchCameraAsync.mockResolvedValueOnce(tooLong);
  picker.launchCameraAsync.mockResolvedValueOnce(picked(anMp4(), { type: 'video', duration: 180_000 }));
  await openTab();
  await press('Take video');
  fireEvent(await screen.findByLabelText('Keep this file?', STACKED), 'accessibilityEscape');
  fireEvent.press(await screen.findByText('Save a copy', STACKED));
  fireEvent.press(await screen.findByText('Done', STACKED));
  expect(await screen.findByText(/The limit for videos is 3 minutes\.$/)).toBeOnTheScreen();
  const { uri } = tooLong.assets[0];
  expect([jest.mocked(shareAsync).mock.lastCall?.[0], new File(uri).exists]).toEqual([uri, true]);
  await press('Take video');

  const { fileName } = await stored(/^VID_.*\.mp4$/);
  const options = expect.objectContaining({ mediaTypes: 'videos', videoMaxDuration: 180 });
  expect([picker.launchCameraAsync.mock.lastCall, upload.mock.calls.length]).toEqual([[options], 1]);
  await press(new RegExp(`^${fileName}`));
  await waitFor(() => expect(useVideoPlayer).toHaveBeenCalledWith(expect.stringMatching(KEPT)));
});

test('a video that fails before its preview listens is offered to another app', async () => {
  jest.mocked(useVideoPlayer).mockReturnValueOnce({ status: 'error', addListener: () => ({ remove() {} }) });
  picker.launchImageLibraryAsync.mockResolvedValueOnce(
    picked(anMp4(), { type: 'video', duration: 1000, fileName: 'Broken.mp4' }),
  );
  await openTab();
  await press('Gallery');
  await stored(/^Broken\.mp4$/);
  await press(/^Broken\.mp4/);
  expect(await screen.findByText('Open in another app', STACKED)).toBeOnTheScreen();
});

test("a document opens in the system's viewer, as a copy under its own name", async () => {
  const viewedEarlier = inCacheFolder('viewed', aPdf());
  const asset = { uri: inCache(aPdf()), name: 'Guide [2].pdf', lastModified: 0 };
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });
  jest.spyOn(fileSystem.FileSystemFile.prototype, 'contentUri', 'get').mockReturnValue('content://copy');
  await openTab();
  await press('Document');
  await stored(/^Guide/);
  expect(jest.mocked(getDocumentAsync).mock.lastCall?.[0]?.type).toHaveLength(3);

  await press(/^Guide/);
  if (Platform.OS === 'android') {
    const intent = { data: 'content://copy', type: 'application/pdf', flags: 1 };
    await waitFor(() => expect(startActivityAsync).toHaveBeenCalledWith('android.intent.action.VIEW', intent));
    jest.mocked(startActivityAsync).mockRejectedValueOnce(new Error('No Activity found to handle Intent'));
    await press(/^Guide/);
  }
  await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(1));
  const [uri] = jest.mocked(shareAsync).mock.lastCall!;
  expect([decodeURI(uri), new File(uri).size]).toEqual([expect.stringMatching(/cache\/viewed\/Guide 2\.pdf$/), 2000]);
  expect(viewedEarlier.exists).toBe(false);
});

test("a colleague's photo is kept only when there is room and it arrives whole", async () => {
  const { token } = await phone.server.signIn();
  await attachPhoto(phone.server.url, token, { parentType: 'planogram', parentId: planogram.id }, 'Theirs.jpg');
  const refusal = Platform.OS === 'ios' ? 'response has status 503' : 'response has status: 503';
  download.mockRejectedValueOnce(new Error(refusal)).mockImplementationOnce(async (_url, to) => {
    to.write('<html>Sign in to the Wi-Fi</html>');
    return to.uri;
  });
  await openTab();
  jest.mocked(getFreeDiskStorageAsync).mockResolvedValueOnce(1000);
  await press(/^Theirs/);
  expect(await screen.findByText(/no room for this file/, STACKED)).toBeOnTheScreen();
  fireEvent.press(screen.getByText('Try again', STACKED));
  expect(await screen.findByText(/cannot answer right now/, STACKED)).toBeOnTheScreen();
  fireEvent.press(screen.getByText('Try again', STACKED));
  expect(await screen.findByText(/Connect to download it/, STACKED)).toBeOnTheScreen();
  fireEvent.press(screen.getByText('Try again', STACKED));

  const uri = await shownImage();
  expect([uri, new File(uri).size]).toEqual([expect.stringMatching(KEPT), 2000]);
});

test('a video goes up in pieces of at most a megabyte, and leaves none behind', async () => {
  const video = anMp4(2.5 * MEGABYTE);
  const sizes: number[] = [];
  upload.mockImplementation((url, file, options) => {
    sizes.push(file.size / MEGABYTE);
    return postFile(url, file.name, file.bytesSync(), options);
  });
  picker.launchImageLibraryAsync.mockResolvedValueOnce(picked(video, { fileName: 'Long.mp4' }));
  await openTab();
  await press('Gallery');
  const { id } = await stored(/^Long/);
  const reply = await (await phone.server.signIn()).send(`/attachments/${id}`);
  expect(video.equals(Buffer.from(await reply.arrayBuffer()))).toBe(true);
  expect(Math.max(...sizes)).toBeLessThanOrEqual(1);
  expect(new Directory(Paths.cache, 'transfers').list()).toEqual([]);
});

test('a photo goes to the share sheet under its name', async () => {
  picker.launchImageLibraryAsync.mockResolvedValueOnce(picked(aJpeg(), { fileName: 'Side wing.jpg' }));
  await openTab();
  await press('Gallery');
  await stored(/^Side wing/);
  await press(/^Side wing/);
  await shownImage();
  fireEvent.press(screen.getByLabelText('Share or save', STACKED));
  const options = expect.objectContaining({ mimeType: 'image/jpeg' });
  await waitFor(() => expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/Side( |%20)wing\.jpg$/), options));
});

test('the camera stays shut while a recording and its copy might not fit', async () => {
  await openTab();
  jest.mocked(getFreeDiskStorageAsync).mockResolvedValueOnce(250 * 1024 * 1024);
  await press('Take video');
  expect(await screen.findByText(/Free 170 MB and try again/)).toBeOnTheScreen();
  expect(picker.launchCameraAsync).not.toHaveBeenCalled();
});

describe('when the system ends the app behind the camera', () => {
  const pickIsOver = () =>
    waitFor(async () => expect((await AsyncStorage.getAllKeys()).join()).not.toContain('picking'));

  // A real start would begin with a picker that owes no answer.
  let endPick: (error: Error) => void;
  afterEach(() => endPick(new Error('The process has ended.')));

  beforeEach(async () => {
    inCacheFolder('ImagePicker', aJpeg(9000));
    picker.launchCameraAsync.mockReturnValue(new Promise((_, reject) => (endPick = reject)));
    await openTab();
    await press('Take photo');
    await waitFor(() => expect(picker.launchCameraAsync).toHaveBeenCalled());
    screen.unmount();
  });

  test('the next start attaches the photo that the picker hands over', async () => {
    picker.getPendingResultAsync.mockResolvedValueOnce(picked(aJpeg(), { fileName: 'Late.jpg' }));
    await phone.open();
    expect(await stored(/^Late/)).toMatchObject({ parentId: planogram.id });
    await pickIsOver();
  });

  test('the next start finds a photo that the picker forgot, and takes no part of a copy and no older file', async () => {
    const [part, whole] = [1234, 4321].map((size) => inCacheFolder('ImagePicker', aJpeg(size)).uri);
    await phone.open();
    await pickIsOver();
    expect([new File(part).exists, new File(whole).exists]).toEqual([true, false]);
    await waitFor(async () =>
      expect(await phone.server.liveRows('attachments')).toContainEqual(
        expect.objectContaining({ sizeBytes: 4321, parentId: planogram.id }),
      ),
    );
  });

  test('the empty file of a cancelled capture is passed over', async () => {
    const empty = inCacheFolder('ImagePicker', Buffer.alloc(0));
    await phone.open();
    await pickIsOver();
    expect([empty.exists, upload.mock.calls.length]).toEqual([true, 0]);
  });
});
