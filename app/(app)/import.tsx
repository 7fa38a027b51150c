import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { FilesScreen } from '@/components/importing/FilesScreen';
import { ImportScreen } from '@/components/importing/ImportScreen';
import { IMPORT_KINDS } from '@/domain/importing';

export default function ImportRoute(): ReactElement {
  const { kind: asked, storeId } = useLocalSearchParams<{ kind?: string; storeId?: string }>();
  const kind = IMPORT_KINDS.find((one) => one === asked);
  return kind ? <ImportScreen key={kind} kind={kind} storeId={storeId} /> : <FilesScreen storeId={storeId} />;
}
