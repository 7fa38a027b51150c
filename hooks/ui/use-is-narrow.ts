import { useWindowDimensions } from 'react-native';

import { widths } from '@/constants/theme';

/** Whether few words fit on a line, on a small phone or with large system text. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < widths.narrow;
}
