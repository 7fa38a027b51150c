import { fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { layOut, press, setUpPhone } from '@/__tests__/support/native';
import { aRule, aStockedShelf } from '@/__tests__/support/rows';

const phone = setUpPhone();
const { tables, planogram, segment, fixture, position, product } = aStockedShelf();

beforeAll(() => phone.server.seed({ ...tables, highlightRules: [aRule()] }));

async function openEditor(itemId = '') {
  await phone.open(`/planograms/${planogram.id}?item=${itemId}`);
  await screen.findByRole('button', { name: 'PDF' });
  layOut();
}

async function type(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

test.each([
  ['planograms', planogram.id, ['More', 'Planogram details'], 'Category', 'Oats', { category: 'Oats' }],
  ['segments', segment.id, ['Actions', 'Details'], 'Height (cm)', '190', { heightCm: 190 }],
  ['fixtures', fixture.id, ['Details'], 'Depth (cm)', '40,5', { depthCm: 40.5 }],
  ['positions', position.id, ['Height, depth and more', 'Details'], 'Facings high', '2', { facingsHigh: 2 }],
] as const)('the details sheet saves a field of %s', async (table, id, taps, label, text, saved) => {
  await openEditor(id);
  for (const name of taps) await press(name);
  await type(label, text);
  await press('Save');
  await waitFor(async () => expect(await phone.server.row(table, id)).toMatchObject(saved));
});

test('a refusal stays in the form until a value changes', async () => {
  await openEditor(position.id);
  await press('Height, depth and more');
  await press('Details');
  await type('Facings deep', '9');
  await press('Save');
  await screen.findByText(/Too deep/);
  await type('Facings deep', '2');
  await waitFor(() => expect(screen.queryByText(/Too deep/)).not.toBeOnTheScreen());
});

test('a highlight rule is made in its sheet, and another is switched on', async () => {
  await openEditor();
  await press('Highlight');
  await press('New rule');
  await type('Name', 'Rivals');
  await type('Value', 'Birch');
  await press('Save');
  await waitFor(async () => expect(await phone.server.liveRows('highlightRules')).toHaveLength(2));
  await press(/Acme/, 'radio');
  expect(await screen.findByRole('button', { name: 'Turn highlight off' })).toBeOnTheScreen();
});

test('the analysis and the history open', async () => {
  await openEditor();
  await press('More');
  await press('Analysis');
  expect(await screen.findByTestId('share')).toHaveTextContent(/Acme.*100%/);
  await press('Close');
  await press('More');
  await press('History');
  expect(await screen.findByText(product.name)).toBeOnTheScreen();
});

test('Back from Sync status returns to the editor and its selection', async () => {
  await openEditor(position.id);
  await screen.findByTestId('facings-count');
  fireEvent.press(screen.getByTestId('sync-badge'));
  await screen.findByText('Sync now');
  expect(screen.queryByRole('tab')).not.toBeOnTheScreen();
  await press('Back');
  expect(await screen.findByTestId('facings-count')).toBeOnTheScreen();
  expect(screen.queryByText('Sync now')).not.toBeOnTheScreen();
});
