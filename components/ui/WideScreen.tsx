import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import { useIsDesktop } from '@/hooks/ui/use-is-desktop';

import { ScreenHeader, type Screen } from './Screen';

/** A Screen that takes all of a desktop's width, for a table or for pictures side by side. */
export function WideScreen({ children, ...header }: ComponentProps<typeof Screen>): ReactElement {
  const isDesktop = useIsDesktop();
  return (
    <View className="flex-1 items-center bg-page">
      <View className={`w-full flex-1 gap-1 ${isDesktop ? 'px-2' : 'max-w-content'}`}>
        <ScreenHeader {...header} />
        {children}
      </View>
    </View>
  );
}
