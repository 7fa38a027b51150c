import { useWindowDimensions } from 'react-native';

/** Any lower, and a few products, the selection's controls and the toolbar do not fit one above the other. */
const TALL_FROM = 680;

export function useIsShort(): boolean {
  return useWindowDimensions().height < TALL_FROM;
}
