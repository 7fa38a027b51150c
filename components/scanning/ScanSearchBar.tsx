import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import { SearchBar } from '@/components/ui';

import { ScanButton } from './ScanButton';

type ScanSearchBarProps = ComponentProps<typeof SearchBar> & { onCode: (code: string) => void };

export function ScanSearchBar({ onCode, ...searchBar }: ScanSearchBarProps): ReactElement {
  return (
    <View className="flex-row items-center gap-2">
      <View className="flex-1">
        <SearchBar {...searchBar} />
      </View>
      <ScanButton onCode={onCode} />
    </View>
  );
}
