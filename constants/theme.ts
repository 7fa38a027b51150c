/** Design tokens. tailwind.config.ts turns them into classes such as `bg-brand-tint` and `rounded-card`. */
export const colours = {
  brand: { DEFAULT: '#005BFF', pressed: '#0049CC', navy: '#001B5E', tint: '#E5EEFF', edge: '#CCDEFF' },
  page: '#F8FAFC',
  card: '#FFFFFF',
  fill: '#F1F5F9',
  line: { DEFAULT: '#E2E8F0', firm: '#CBD5E1' },
  // `faint` has enough contrast only on `card` and `page`.
  ink: { DEFAULT: '#0F172A', soft: '#475569', faint: '#64748B' },
  good: { DEFAULT: '#047857', tint: '#ECFDF5' },
  caution: { DEFAULT: '#B45309', tint: '#FFFBEB' },
  alert: { DEFAULT: '#B91C1C', tint: '#FEF2F2', solid: '#DC2626' },
  scrim: 'rgba(15, 23, 42, 0.4)',
  transparent: 'transparent',
} as const;

/** A foreground colour with the tint that it can be read on. */
export const tones = {
  neutral: { colour: colours.ink.soft, tint: colours.fill },
  brand: { colour: colours.brand.pressed, tint: colours.brand.tint },
  good: { colour: colours.good.DEFAULT, tint: colours.good.tint },
  caution: { colour: colours.caution.DEFAULT, tint: colours.caution.tint },
  alert: { colour: colours.alert.DEFAULT, tint: colours.alert.tint },
} as const;

export type Tone = keyof typeof tones;

export const radii = { input: 14, card: 20, sheet: 24 } as const;

/** Font size and line height. */
export const typeScale = {
  '2xs': [11, 14],
  xs: [12, 16],
  sm: [14, 20],
  base: [16, 22],
  lg: [18, 24],
  xl: [22, 28],
  '2xl': [28, 34],
} as const;

export const RAISED = { boxShadow: '0 6px 16px rgba(15, 23, 42, 0.08)' } as const;

export const durations = { quick: 140, slide: 220, toast: 3000, toastWithAction: 6000 } as const;

/** The margin above every header, where the strip about the connection appears. */
export const STRIP_HEIGHT = 20;

export const widths = { narrow: 360, toast: 512, tablet: 700, sheet: 720, content: 840, rail: 80 } as const;
