import { useEffect, type ReactElement } from 'react';

import { Sheet } from '@/components/ui';
import { closeSheet, useSelectedPlace } from '@/hooks/editor/use-editor';

import { PositionControls } from './PositionControls';

export function PositionSheet(): ReactElement | null {
  const { fixture, position } = useSelectedPlace() ?? {};
  const isGone = !position;
  useEffect(() => {
    if (isGone) closeSheet();
  }, [isGone]);
  if (!fixture || !position) return null;
  return (
    <Sheet title={position.product.name} onClose={closeSheet}>
      <PositionControls fixture={fixture} item={position} />
    </Sheet>
  );
}
