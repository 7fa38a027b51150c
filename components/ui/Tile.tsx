import type { ReactElement, ReactNode } from 'react';
import { Pressable } from 'react-native';

import { oncePerTap } from '@/hooks/ui/use-tap-shield';

import { Copy, type Ink } from './Copy';
import { Icon, type IconName } from './Icon';

export interface TileProps {
  icon: IconName;
  label: string;
  ink?: Ink;
  iconInk?: Ink;
  /** Its size and surface. */
  className: string;
  disabled?: boolean;
  onPress: () => void;
  /** Lies over it, such as a count in its corner. */
  children?: ReactNode;
}

/** One of a row of actions: an icon over a short label. A double tap presses it once. */
export function Tile({
  icon,
  label,
  ink = 'plain',
  iconInk = ink,
  className,
  disabled,
  onPress,
  children,
}: TileProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={oncePerTap(onPress)}
      className={`items-center justify-center gap-0.5 rounded-input px-1 ${className} ${disabled ? 'opacity-40' : ''}`}
    >
      <Icon name={icon} ink={iconInk} />
      <Copy variant="tag" ink={ink} maxFontSizeMultiplier={1.15} className="text-center">
        {label}
      </Copy>
      {children}
    </Pressable>
  );
}
