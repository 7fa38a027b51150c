import type { ReactElement } from 'react';

import { colours, radii, typeScale } from '@/constants/theme';

import type { DayInputProps } from './day-input.types';

const STYLE = {
  boxSizing: 'border-box',
  minHeight: 48,
  width: '100%',
  padding: '0 14px',
  border: `1px solid ${colours.line.firm}`,
  borderRadius: radii.input,
  background: colours.page,
  color: colours.ink.DEFAULT,
  font: `${typeScale.base[0]}px system-ui, sans-serif`,
} as const;

/** The browser's own date field. */
export function DayInput({ label, value, earliest, onChange }: DayInputProps): ReactElement {
  return (
    <input
      type="date"
      aria-label={label}
      value={value}
      min={earliest}
      onChange={({ target }) => onChange(target.value)}
      style={STYLE}
    />
  );
}
