import { screen, waitFor } from 'expo-router/testing-library';

import { layOut, press, setUpPhone } from '@/__tests__/support/native';
import { aStockedShelf } from '@/__tests__/support/rows';
import { reportError, setReportedUser } from '@/services/crash/crash-reports.adapter';

jest.mock('@/services/crash/crash-reports.adapter');
jest.mock('@/components/pdf/PdfSheet', () => ({
  PdfSheet() {
    throw new Error('A fault');
  },
}));

const phone = setUpPhone({ expectedOnConsole: /A fault/ });

test('a screen that throws right after an edit is reported, and loses nothing', async () => {
  const { tables, planogram, position } = aStockedShelf();
  await phone.server.seed(tables);
  const user = await phone.open(`/planograms/${planogram.id}`);
  await screen.findByRole('button', { name: 'PDF' });
  layOut();
  await press('Walk the shelves');
  await press('Add facing');
  await press('PDF');

  expect(await screen.findByText('This screen stopped working')).toBeOnTheScreen();
  expect(reportError).toHaveBeenCalledWith(new Error('A fault'));
  expect(setReportedUser).toHaveBeenLastCalledWith(user.id);
  await waitFor(async () => expect((await phone.server.row('positions', position.id)).facingsWide).toBe(2));

  await press('Try again');
  expect(await screen.findAllByTestId('sync-badge')).not.toHaveLength(0);
});
