import { createContext, use } from 'react';
import { Platform, type TextInputProps } from 'react-native';

/** Submits the form that a field stands in. */
export const SubmitContext = createContext<(() => void) | null>(null);

/** Enter submits in a browser. A phone's return key only puts the keyboard away, unless the field calls it Done. */
export function useEnterKey({ enterKeyHint }: TextInputProps): TextInputProps {
  const submit = use(SubmitContext);
  const submits = submit && (Platform.OS === 'web' || enterKeyHint === 'done');
  // The field keeps the focus, so that a refused value can be corrected at once.
  return submits ? { onSubmitEditing: submit, blurOnSubmit: false } : {};
}
