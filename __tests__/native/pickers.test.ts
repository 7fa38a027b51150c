import { launchImageLibraryAsync, type ImagePickerResult } from 'expo-image-picker';
import { Platform } from 'react-native';

import { pickFiles } from '@/services/media/picking/pickers.adapter';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));

const CANCELLED: ImagePickerResult = { canceled: true, assets: null };

test('Android says why its picker does not open while it owes an answer', async () => {
  let answer = (_: ImagePickerResult) => {};
  jest
    .mocked(launchImageLibraryAsync)
    .mockResolvedValue(CANCELLED)
    .mockReturnValueOnce(new Promise((resolve) => (answer = resolve)));
  const first = pickFiles('gallery');

  const second = await pickFiles('gallery').catch((error: Error) => error.message);
  expect(second).toEqual(Platform.OS === 'android' ? expect.stringContaining('open it again') : []);
  answer(CANCELLED);
  expect([await first, await pickFiles('gallery')]).toEqual([[], []]);
});
