import type { Config } from 'tailwindcss';

import { colours, radii, typeScale, widths } from './constants/theme';

function inPixels(sizes: Record<string, number>): Record<string, string> {
  return Object.fromEntries(Object.entries(sizes).map(([name, size]) => [name, `${size}px`]));
}

export default {
  content: ['./app/**/*.tsx', './components/**/*.{ts,tsx}'],
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset ships no module types
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // Otherwise a browser works out some fifty variables for every element of a drawing.
  experimental: { optimizeUniversalDefaults: true },
  theme: {
    colors: colours,
    fontSize: Object.fromEntries(
      Object.entries(typeScale).map(([name, [size, lineHeight]]) => [name, [`${size}px`, `${lineHeight}px`]]),
    ),
    extend: { borderRadius: inPixels(radii), maxWidth: inPixels(widths), width: inPixels(widths) },
  },
} satisfies Config;
