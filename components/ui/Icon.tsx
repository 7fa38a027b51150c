import Feather from '@expo/vector-icons/Feather';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { tones, type Tone } from '@/constants/theme';

import { inkColour, type Ink } from './Copy';

export type IconName = keyof typeof Feather.glyphMap;

export const ICON_FONT = Feather.font;

interface IconProps {
  name: IconName;
  size?: number;
  ink?: Ink;
}

export function Icon({ name, size = 20, ink = 'neutral' }: IconProps): ReactElement {
  return <Feather name={name} size={size} color={inkColour(ink)} aria-hidden />;
}

interface IconSquareProps {
  name: IconName;
  tone?: Tone;
  size?: number;
}

export function IconSquare({ name, tone = 'brand', size = 44 }: IconSquareProps): ReactElement {
  return (
    <View
      className="items-center justify-center"
      style={{ width: size, height: size, borderRadius: size / 3, backgroundColor: tones[tone].tint }}
    >
      <Icon name={name} size={Math.round(size * 0.45)} ink={tone} />
    </View>
  );
}
