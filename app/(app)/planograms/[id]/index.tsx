import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { EditorScreen } from '@/components/editor/EditorScreen';

export default function EditorRoute(): ReactElement {
  const { id, item } = useLocalSearchParams<{ id: string; item?: string }>();
  return <EditorScreen planogramId={id} itemId={item} />;
}
