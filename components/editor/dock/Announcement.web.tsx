/** @jsxImportSource react */
import type { ReactElement } from 'react';

export function Announcement({ text }: { text: string }): ReactElement {
  return (
    <div aria-live="polite" data-testid="announcement" className="sr-only">
      {text}
    </div>
  );
}
