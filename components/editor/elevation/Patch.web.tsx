/** @jsxImportSource react */
import type { CSSProperties, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { PatchProps } from './Patch';

const PLACED = 'absolute z-0 flex flex-col';

/** A bare element, since a browser's `View` takes several times as long to render, and a drawing has a thousand. */
export function Patch({ style, testID, label, onActivate, skipsTab, children }: PatchProps): ReactElement {
  const css = StyleSheet.flatten(style) as CSSProperties;
  if (!onActivate)
    return (
      <div data-testid={testID} className={PLACED} style={css}>
        {children}
      </div>
    );
  return (
    <button
      type="button"
      data-testid={testID}
      aria-label={label}
      tabIndex={skipsTab ? -1 : undefined}
      className={PLACED}
      style={css}
      // A click that no pointer made comes from the keyboard or a screen reader.
      onClick={({ detail }) => detail === 0 && onActivate()}
    >
      {children}
    </button>
  );
}
