import { useEffect, type ReactElement } from 'react';

import { Sheet } from '@/components/ui';
import { closeSheet, selectedPlace, useEditor } from '@/hooks/editor/use-editor';

import { PositionControls } from './PositionControls';

export function PositionSheet(): ReactElement | null {
  const name = useEditor((state) => selectedPlace(state)?.position?.product.name);
  const isGone = name === undefined;
  useEffect(() => {
    if (isGone) closeSheet();
  }, [isGone]);
  if (isGone) return null;
  return (
    <Sheet title={name} onClose={closeSheet}>
      <PositionControls />
    </Sheet>
  );
}
