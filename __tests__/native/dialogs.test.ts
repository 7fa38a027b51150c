import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { act, fireEvent, render, screen, waitFor } from 'expo-router/testing-library';
import { createElement } from 'react';
import { BackHandler, KeyboardAvoidingView, Platform, ScrollView, TextInput, View } from 'react-native';

import { press, setUpPhone } from '@/__tests__/support/native';
import { aStore } from '@/__tests__/support/rows';
import { Button, KeyboardAvoider } from '@/components/ui';
import { lowerShield, noteTouch } from '@/hooks/ui/use-tap-shield';

const phone = setUpPhone();
const store = aStore();
const HIDDEN = { includeHiddenElements: true };
const backListeners = jest.spyOn(BackHandler, 'addEventListener');

beforeAll(() => phone.server.seed({ stores: [store] }));

/** For each open layer from the bottom, what Android's and iOS's screen readers are told. */
function layers() {
  const isLayer = (role: string) => ['main', 'dialog', 'alertdialog'].includes(role);
  return screen.UNSAFE_root.findAll(({ type, props }) => typeof type === 'string' && isLayer(props.role)).map(
    ({ props }) => [props.importantForAccessibility, props.accessibilityViewIsModal],
  );
}

async function openStoreForm() {
  await phone.open('/stores');
  await press(`Actions for ${store.name}`);
  await press('Edit store');
  return screen.findByLabelText('Name');
}

test('a screen reader reaches only the top layer', async () => {
  await openStoreForm();
  await press('Delete store');
  await screen.findByText('Cancel');
  expect(layers()).toEqual([
    ['no-hide-descendants', undefined],
    ['no-hide-descendants', false],
    ['auto', true],
  ]);
  await press('Cancel');
  await press('Close');
  await waitFor(() => expect(layers()).toEqual([['auto', undefined]]));
});

test("Android's Back asks before it closes a typed form, and then closes only the question", async () => {
  fireEvent.changeText(await openStoreForm(), 'Harbour');
  const [, backInSheet] = backListeners.mock.lastCall!;
  await act(async () => expect(backInSheet({} as never)).toBe(true));
  await screen.findByText('Discard your changes?');
  const [, backInQuestion] = backListeners.mock.lastCall!;
  await act(async () => expect(backInQuestion({} as never)).toBe(true));
  expect(screen.queryByText('Discard your changes?', HIDDEN)).toBeNull();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Harbour');
});

test('on iOS, a sheet that the keyboard shortens scrolls to its focused field', async () => {
  await openStoreForm();
  const field = { measureLayout: (_content: unknown, found: (...box: number[]) => void) => found(0, 600, 300, 46) };
  const focus = jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(field as never);
  const { scrollTo } = ScrollView.prototype;
  jest.mocked(scrollTo).mockClear();
  for (const height of [700, 400]) {
    act(() =>
      screen
        .UNSAFE_getAllByType(BottomSheetScrollView)
        .at(-1)!
        .props.onLayout?.({ nativeEvent: { layout: { height } } }),
    );
  }
  expect(jest.mocked(scrollTo).mock.calls).toEqual(Platform.OS === 'ios' ? [[{ y: 294, animated: false }]] : []);
  focus.mockRestore();
});

test('a form is lifted by its distance from the top of the window', () => {
  render(createElement(KeyboardAvoider, null, null));
  const [frame] = screen.UNSAFE_getAllByType(View);
  frame!.instance.measure.mockImplementationOnce((found: (...box: number[]) => void) => found(0, 0, 390, 785, 0, 59));
  fireEvent(frame!, 'layout');
  expect(screen.UNSAFE_getByType(KeyboardAvoidingView).props.keyboardVerticalOffset).toBe(59);
});

test('classes become native styles', async () => {
  await openStoreForm();
  expect(screen.getByRole('button', { name: 'Save' })).toHaveStyle({ minHeight: 48, borderRadius: 14 });
});

test('a second tap that was aimed before the shield was drawn does nothing, and a tap elsewhere counts', () => {
  const onPress = jest.fn();
  render(createElement(Button, { label: 'Keep theirs', onPress }));
  function pressesAfterTapAt(pageX: number) {
    noteTouch({ nativeEvent: { pageX, pageY: 500 } } as never);
    fireEvent.press(screen.getByRole('button'));
    return onPress.mock.calls.length;
  }
  expect([100, 110, 200].map(pressesAfterTapAt)).toEqual([1, 1, 2]);
  lowerShield();
  expect(pressesAfterTapAt(200)).toBe(3);
});
