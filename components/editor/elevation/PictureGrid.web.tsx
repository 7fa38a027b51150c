/** @jsxImportSource react */
import type { ReactElement } from 'react';

import type { PictureGridProps } from './PictureGrid';

/** A browser repeats one background, so further facings cost nothing. Unpositioned, it is painted with its box. */
export function PictureGrid({ uri, columns, rows, width, height, rotated, opacity }: PictureGridProps): ReactElement {
  const [across, up] = rotated ? [rows, columns] : [columns, rows];
  const background = { backgroundImage: `url("${uri}")`, backgroundSize: `${100 / across}% ${100 / up}%` };
  // Its parent centres it, so it turns into place.
  const box = rotated
    ? { width: height * rows, height: width * columns, flex: 'none', transform: 'rotate(-90deg)' }
    : { width: '100%', height: '100%' };
  return <div data-testid="facing-images" style={{ ...box, pointerEvents: 'none', opacity, ...background }} />;
}
