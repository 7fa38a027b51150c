import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { screen, waitFor } from 'expo-router/testing-library';
import { shareAsync } from 'expo-sharing';

import { goTo, press, setUpPhone } from '@/__tests__/support/native';
import { deliverFile } from '@/services/exporting/deliver-file.adapter';
import { sheetFile } from '@/services/exporting/out-file';
import { asPickedFile } from '@/services/importing/source-files.adapter';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const phone = setUpPhone();

function pickNext(uri: string) {
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValueOnce({ canceled: false, assets: [{ uri, name: 'Range', lastModified: 0 }] });
}

test('a phone reads Windows-1252, shares a workbook, and reads that back', async () => {
  const file = new File(Paths.cache, 'range.csv');
  file.write(Uint8Array.from('upc,name,w,h,d\n04252614,Cr\xe8me,6,12,6', (letter) => letter.charCodeAt(0)));
  await phone.open('/import?kind=products');
  pickNext(file.uri);
  await press('Choose a file');
  await press('Encoding: UTF-8');
  await press('Western European (Windows-1252)', 'radio');
  await press('Import 1 product');
  await waitFor(async () => expect(await phone.server.liveRows('products')).toMatchObject([{ name: 'Crème' }]));

  await goTo('/import');
  await press('Export products');
  await press('Export');
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const [uri, options] = jest.mocked(shareAsync).mock.calls[0]!;
  expect([uri, options?.UTI]).toEqual([
    expect.stringMatching(/Products\.xlsx$/),
    'org.openxmlformats.spreadsheetml.sheet',
  ]);

  await press('Import products');
  pickNext(uri);
  await press('Choose a file');
  await screen.findByText('Nothing to import');
  expect(screen.getByTestId('import-unchanged')).toHaveTextContent('1');
});

test("an export and an imported picture get paths that Android's URI parser takes", async () => {
  const bytes = new Uint8Array([1]);
  await deliverFile(sheetFile('Dairy [new] ^2', 'csv', bytes));
  expect(jest.mocked(shareAsync).mock.lastCall?.[0]).toMatch(/\/Dairy%20new%202\.csv$/);

  const picture = asPickedFile('04252614 [front|1].jpg', bytes);
  expect(picture).toEqual({ uri: expect.stringMatching(/\/import-[\w%.]+$/), name: '04252614 [front|1].jpg' });
});
