// The sheet's own input throws in a browser, which keeps a focused field in view by itself.
export { TextInput as Input } from 'react-native';
