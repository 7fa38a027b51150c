/** @jsxImportSource react */
import type { ReactElement } from 'react';

import type { PictureGridProps } from './PictureGrid';

/** A browser repeats one background, so further facings cost nothing. Unpositioned, it is painted with its box. */
export function PictureGrid({ uri, columns, rows, opacity }: PictureGridProps): ReactElement {
  const background = { backgroundImage: `url("${uri}")`, backgroundSize: `${100 / columns}% ${100 / rows}%` };
  return (
    <div
      data-testid="facing-images"
      style={{ width: '100%', height: '100%', pointerEvents: 'none', opacity, ...background }}
    />
  );
}
