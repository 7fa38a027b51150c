import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { colours, tones, type Tone } from '@/constants/theme';

const VARIANTS = {
  display: 'text-2xl font-bold tracking-tight',
  title: 'text-xl font-bold tracking-tight',
  heading: 'text-lg font-bold',
  strong: 'text-base font-semibold',
  body: 'text-base',
  label: 'text-sm font-semibold',
  note: 'text-sm',
  tag: 'text-xs font-semibold',
  caption: 'text-xs',
  tiny: 'text-2xs',
} as const;

export type Ink = Tone | 'plain' | 'inverse';

export function inkColour(ink: Ink): string {
  if (ink === 'plain') return colours.ink.DEFAULT;
  return ink === 'inverse' ? colours.card : tones[ink].colour;
}

interface CopyProps extends TextProps {
  variant?: keyof typeof VARIANTS;
  ink?: Ink;
}

/** All running text. `neutral` is the ink for secondary lines. */
export function Copy({ variant = 'body', ink = 'plain', className = '', style, ...rest }: CopyProps): ReactElement {
  return <Text className={`${VARIANTS[variant]} ${className}`} style={[{ color: inkColour(ink) }, style]} {...rest} />;
}
