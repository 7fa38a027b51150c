import type { ReactElement } from 'react';
import { View } from 'react-native';

export function Swatch({ colour }: { colour: string }): ReactElement {
  return <View className="h-6 w-6 rounded-lg" style={{ backgroundColor: colour }} />;
}
