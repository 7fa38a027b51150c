import { useWindowDimensions } from 'react-native';

import { widths } from '@/constants/theme';

export function useIsTablet(): boolean {
  return useWindowDimensions().width >= widths.tablet;
}
