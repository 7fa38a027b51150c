import type { ReactElement } from 'react';

import { useEditorScan } from '@/hooks/scanning/use-editor-scan';

import { ScanButton } from './ScanButton';
import { UnknownCodeSheet } from './UnknownCodeSheet';
import { UnplacedSheet } from './UnplacedSheet';

/** The editor's scan button, with what follows a scan. */
export function EditorScan(): ReactElement {
  const { scan, unplaced, dismiss } = useEditorScan();
  return (
    <>
      <ScanButton quiet onCode={scan} />
      {unplaced?.product && <UnplacedSheet key={unplaced.code} product={unplaced.product} onClose={dismiss} />}
      {unplaced?.product === null && <UnknownCodeSheet code={unplaced.code} onClose={dismiss} />}
    </>
  );
}
