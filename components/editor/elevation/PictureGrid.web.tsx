/** @jsxImportSource react */
import type { ReactElement } from 'react';

import type { PictureGridProps } from './PictureGrid';

/** A browser repeats one background, so further facings cost nothing. */
export function PictureGrid({ uri, columns, rows, opacity }: PictureGridProps): ReactElement {
  const background = { backgroundImage: `url("${uri}")`, backgroundSize: `${100 / columns}% ${100 / rows}%` };
  return (
    <div
      data-testid="facing-images"
      style={{ position: 'absolute', inset: 0, pointerEvents: 'none', opacity, ...background }}
    />
  );
}
