import { BottomSheetTextInput, useBottomSheetInternal } from '@gorhom/bottom-sheet';
import type { ComponentProps, ReactElement } from 'react';
import { TextInput } from 'react-native';

/** Inside a sheet, only the sheet's own input lifts it above the keyboard. */
export function Input(props: ComponentProps<typeof TextInput> & { ref?: (input: unknown) => void }): ReactElement {
  const isInSheet = useBottomSheetInternal(true) !== null;
  return isInSheet ? <BottomSheetTextInput {...props} /> : <TextInput {...props} />;
}
