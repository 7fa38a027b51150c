import { Camera } from 'expo-camera';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Linking, Platform } from 'react-native';

import { press, setAppState, setUpPhone } from '@/__tests__/support/native';
import { aProduct, aStockedShelf } from '@/__tests__/support/rows';

const phone = setUpPhone();
const shelf = aStockedShelf();
shelf.product.upc = '036000291452';
const cola = aProduct({ name: 'Cola' });

function answerPermission(granted: boolean) {
  for (const call of Object.values(Camera)) jest.mocked(call).mockResolvedValue({ granted });
}

beforeAll(async () => {
  await phone.server.seed(shelf.tables);
  await phone.server.seed({ products: [cola] });
});
beforeEach(() => answerPermission(true));

/** The native view reports a code in frame after frame, and each system names a UPC-A differently. */
async function holdUp(data: string, type = Platform.OS === 'ios' ? 'ean13' : 'upc_a') {
  const { onBarcodeScanned } = (await screen.findByTestId('viewfinder')).props;
  const read = { type, data };
  act(() => [read, read].forEach(onBarcodeScanned));
}

async function openScanner() {
  await phone.open(`/stores/${shelf.store.id}`);
  await press('Find product');
  await press('Scan barcode');
}

test('a scanned pack leads to its place, and the camera closes', async () => {
  await openScanner();
  await holdUp('LOT-2291', 'code128');
  await holdUp('96385074', 'itf14');
  await holdUp(shelf.product.upc);
  await screen.findByText('Segment 1, shelf 1, 1st from left');
  expect(screen.queryByTestId('viewfinder')).not.toBeOnTheScreen();
  await press(/Segment 1, shelf 1/);
  expect(await screen.findByTestId('facings-count')).toHaveTextContent('1');
});

test('a refused camera links to Settings, and starts once it is allowed there', async () => {
  answerPermission(false);
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await openScanner();
  await screen.findByText('Camera access needed');
  await press('Open Settings');
  expect(openSettings).toHaveBeenCalled();

  jest.mocked(Camera.requestCameraPermissionsAsync).mockClear();
  setAppState('background');
  answerPermission(true);
  setAppState('active');
  await screen.findByTestId('viewfinder');
  expect(Camera.requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

test('a camera that does not start says so, and typing still works', async () => {
  await openScanner();
  fireEvent(await screen.findByTestId('viewfinder'), 'mountError', { message: 'Camera could not be started' });
  await screen.findByText('The camera could not be started');
  fireEvent(screen.getByLabelText('Or type the code'), 'submitEditing', { nativeEvent: { text: cola.upc } });
  expect(await screen.findByText('Not placed in this store')).toBeOnTheScreen();
});

test('in the picker, a pack that is read in two frames is added once', async () => {
  await phone.open(`/planograms/${shelf.planogram.id}`);
  await press('Add product');
  await screen.findByTestId('picker-target');
  fireEvent.press(screen.getAllByRole('button', { name: 'Scan barcode' }).at(-1)!);
  await holdUp(cola.upc);
  await screen.findByTestId('facings-count');
  expect(screen.getByTestId('fixture-fit')).toHaveTextContent('100 cm free');
});
