import type { ReactElement } from 'react';

import { SyncStatusScreen } from '@/components/sync-status/SyncStatusScreen';
import { useGoBack } from '@/hooks/ui/use-go-back';

/** Lies over the editor, which stays as it is. Its address is the tab's, and a reload opens the tab. */
export default function SyncStatusVisit(): ReactElement {
  return <SyncStatusScreen onBack={useGoBack('/stores')} />;
}
