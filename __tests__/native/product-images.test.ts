import { randomUUID } from 'node:crypto';

import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { printToFileAsync } from 'expo-print';
import { screen, waitFor } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { aJpeg } from '@/__tests__/support/files';
import { goTo, layOut, press, setUpPhone } from '@/__tests__/support/native';
import { aStockedShelf } from '@/__tests__/support/rows';

jest.mock('expo-image-manipulator', () => ({
  ...jest.requireActual('expo-image-manipulator'),
  ImageManipulator: { manipulate: jest.fn() },
}));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  getPendingResultAsync: jest.fn(async () => null),
}));

const picker = jest.mocked(ImagePicker);
const phone = setUpPhone();
const { tables, planogram, position } = aStockedShelf();

function inCache() {
  const file = new File(Paths.cache, randomUUID());
  file.write(new Uint8Array(aJpeg()));
  return file.uri;
}

const allowCamera = (granted: boolean) =>
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted } as ImagePicker.PermissionResponse);

test('a photo from the form is scaled down, drawn on every facing and inlined in the PDF, with no upload', async () => {
  const fileSystem = jest.requireActual('../../node_modules/expo-file-system/src/ExpoFileSystem').default;
  jest.spyOn(fileSystem.FileSystemUploadTask.prototype, 'start').mockRejectedValue(new Error('No connection'));
  const saveAsync = jest.fn(async () => ({ uri: inCache(), base64: 'U0NBTEVE' }));
  const bitmap = { width: 3000, height: 4000, saveAsync, release() {} };
  const context = { resize: jest.fn().mockReturnThis(), renderAsync: async () => bitmap, release() {} };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context as never);
  const photo = { uri: inCache(), width: 3000, height: 4000 };
  picker.launchCameraAsync.mockResolvedValue({ canceled: false, assets: [photo] });
  await phone.server.seed({ ...tables, positions: [{ ...position, facingsWide: 3, facingsHigh: 2 }] });

  await phone.open('/products');
  await press(/Oat flakes/);
  allowCamera(false);
  await press('Take photo');
  await screen.findByText('Camera access needed');
  allowCamera(true);
  await press('Take photo');
  await screen.findByRole('button', { name: 'Remove image' });
  expect(screen.getByTestId('product-image').props.accessible).toBe(true);
  expect(context.resize).toHaveBeenCalledWith({ width: 384, height: 512 });
  expect(saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
  expect(new File(photo.uri).exists).toBe(false);
  await press('Save');
  await screen.findByText('Saved Oat flakes');

  await goTo(`/planograms/${planogram.id}`);
  await screen.findByRole('button', { name: 'PDF' });
  layOut();
  await screen.findAllByTestId('facing-images');
  const facings = screen.getByTestId('canvas').findAllByType(Image);
  expect(facings.map(({ props }) => new File(props.source).exists)).toEqual(Array(6).fill(true));
  expect(facings[0].props.contentFit).toBe({ ios: 'fill', android: 'cover' }[Platform.OS]);

  jest.mocked(printToFileAsync).mockResolvedValue({ uri: inCache(), numberOfPages: 2 });
  await press('PDF');
  await press('Export');
  await waitFor(() => expect(screen.queryByText('Export PDF')).not.toBeOnTheScreen());
  expect(jest.mocked(printToFileAsync).mock.lastCall?.[0]?.html).toContain('data:image/jpeg;base64,U0NBTEVE');
});
