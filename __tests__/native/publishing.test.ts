import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { addDays } from 'date-fns';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { layOut, press, setUpPhone } from '@/__tests__/support/native';
import { aStockedShelf } from '@/__tests__/support/rows';

const phone = setUpPhone();

async function pickDueDate(date: Date) {
  if (Platform.OS === 'ios') return fireEvent(screen.getByLabelText('Due date'), 'valueChange', {}, date);
  await press(/^Due date:/);
  const [[dialog]] = jest.mocked(DateTimePickerAndroid.open).mock.calls;
  await act(async () => dialog.onValueChange!({ nativeEvent: { timestamp: date.getTime(), utcOffset: 0 } }, date));
}

test('a plan is published for the day that the phone’s picker gives, and opens from the to-do list', async () => {
  const { tables, store } = aStockedShelf();
  await phone.server.seed(tables);
  await phone.open(`/stores/${store.id}`);
  await press('Actions for Breakfast');
  await press('Publish to stores');
  await press('All stores (1)', 'radio');
  await pickDueDate(addDays(new Date(), 1));
  await press('Publish');
  await press(/Due tomorrow/);
  await screen.findByTestId('plan-picture');
  layOut();
  expect(await screen.findByText('“Breakfast” matches this plan.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Start reset' })).toBeOnTheScreen();
});
