import { File, Paths } from 'expo-file-system';
import * as Haptics from 'expo-haptics';
import { printToFileAsync } from 'expo-print';
import { screen, waitFor } from 'expo-router/testing-library';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { everyFixture } from '@/__tests__/support/every-fixture';
import { layOut, press, setUpPhone } from '@/__tests__/support/native';
import { aStockedShelf } from '@/__tests__/support/rows';
import { asTables } from '@/bench/data/planogram';

const phone = setUpPhone();
const shelf = aStockedShelf();
const aisle = everyFixture({ storeId: shelf.store.id, name: 'Dairy' });

beforeAll(async () => {
  await phone.server.seed(shelf.tables);
  await phone.server.seed(asTables(aisle));
});

async function openEditor(id = shelf.planogram.id) {
  await phone.open(`/planograms/${id}`);
  await screen.findByRole('button', { name: 'PDF' });
  layOut();
}

test('draws every type of fixture', async () => {
  await openEditor(aisle.planogram.id);
  for (const { id } of aisle.fixtures) expect(await screen.findByTestId(`fixture-${id}`)).toBeOnTheScreen();
});

test('two taps on + reach the server as 3 facings', async () => {
  await openEditor();
  await press('Walk the shelves');
  await press('Add facing');
  await press('Add facing');
  expect(screen.getByTestId('facings-count')).toHaveTextContent('3');
  expect(screen.getByTestId('fixture-fit')).toHaveTextContent('90 cm free');
  await waitFor(async () => expect((await phone.server.row('positions', shelf.position.id)).facingsWide).toBe(3));
});

test("a tap on + is felt, on Android in the way that follows the user's setting", async () => {
  await openEditor();
  await press('Walk the shelves');
  jest.mocked(Haptics.selectionAsync).mockClear();
  jest.mocked(Haptics.performAndroidHapticsAsync).mockClear();
  await press('Add facing');
  const calls = [Haptics.selectionAsync, Haptics.performAndroidHapticsAsync].map(
    (play) => jest.mocked(play).mock.calls,
  );
  expect(calls).toEqual(Platform.OS === 'android' ? [[], [[Haptics.AndroidHaptics.Virtual_Key]]] : [[[]], []]);
});

test('PDF export prints A4 landscape and shares a named file, also a second time', async () => {
  await openEditor();
  for (const content of ['first', 'second']) {
    const printed = new File(Paths.cache, 'printed.pdf');
    printed.write(content);
    jest.mocked(printToFileAsync).mockResolvedValue({ uri: printed.uri, numberOfPages: 2 });
    await press('PDF');
    await press('Export');
    await waitFor(() => expect(screen.queryByText('Export PDF')).not.toBeOnTheScreen());

    expect(printToFileAsync).toHaveBeenLastCalledWith({
      html: expect.stringContaining(shelf.product.upc),
      width: 842,
      height: 595,
      textZoom: 100,
    });
    const [uri, options] = jest.mocked(shareAsync).mock.lastCall!;
    expect(decodeURI(uri)).toMatch(new RegExp(`/Breakfast - ${shelf.store.code}\\.pdf$`));
    expect(options).toMatchObject({ mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
    expect(await new File(uri).text()).toBe(content);
  }
});

test('a failed PDF export says why and keeps its options', async () => {
  jest.mocked(printToFileAsync).mockRejectedValue(new Error('Disk full'));
  await openEditor();
  await press('PDF');
  await press('Include labels', 'checkbox');
  await press('Export');
  expect(await screen.findByText('The PDF could not be made: Disk full')).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: 'Include labels' })).not.toBeChecked();
});
