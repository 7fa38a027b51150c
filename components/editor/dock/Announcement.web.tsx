import type { ReactElement } from 'react';
import { Text } from 'react-native';

export function Announcement({ text }: { text: string }): ReactElement {
  return (
    <Text aria-live="polite" testID="announcement" className="sr-only">
      {text}
    </Text>
  );
}
