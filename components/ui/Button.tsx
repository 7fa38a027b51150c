import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable, type PressableProps } from 'react-native';

import { RAISED } from '@/constants/theme';
import { oncePerTap } from '@/hooks/ui/use-tap-shield';

import { Copy, inkColour, type Ink } from './Copy';
import { Icon, type IconName } from './Icon';

const KINDS = {
  primary: { surface: 'bg-brand active:bg-brand-pressed', ink: 'inverse' },
  tinted: { surface: 'bg-brand-tint active:bg-brand-edge', ink: 'brand' },
  outline: { surface: 'border border-line-firm bg-card active:bg-fill', ink: 'plain' },
  quiet: { surface: 'active:bg-line', ink: 'neutral' },
  danger: { surface: 'bg-alert-solid active:bg-alert', ink: 'inverse' },
  dangerTinted: { surface: 'bg-alert-tint active:opacity-70', ink: 'alert' },
} as const satisfies Record<string, { surface: string; ink: Ink }>;

interface ButtonProps extends Omit<PressableProps, 'children'> {
  label: string;
  kind?: keyof typeof KINDS;
  icon?: IconName;
  busy?: boolean;
}

/** A double tap presses it once. */
export function Button({
  label,
  kind = 'primary',
  icon,
  busy = false,
  disabled,
  onPress,
  className = '',
  ...rest
}: ButtonProps): ReactElement {
  const { surface, ink } = KINDS[kind];
  return (
    <Pressable
      role="button"
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={oncePerTap(onPress)}
      className={`min-h-12 flex-row items-center justify-center gap-2 rounded-input px-3 py-2 ${surface} ${disabled ? 'opacity-40' : ''} ${className}`}
      {...rest}
    >
      {busy ? (
        <ActivityIndicator color={inkColour(ink)} aria-hidden />
      ) : (
        icon && <Icon name={icon} size={18} ink={ink} />
      )}
      <Copy variant="strong" ink={ink} className="shrink text-center">
        {label}
      </Copy>
    </Pressable>
  );
}

interface IconButtonProps extends Omit<ButtonProps, 'busy'> {
  icon: IconName;
  /** A double tap presses it once. It does unless its icon is one that steps. */
  once?: boolean;
}

/** Previous and next, undo and redo, and the zoom: quick taps on these are meant. */
const STEPPING_ICON = /^(arrow|chevron|corner|zoom)-/;

/** A 44 pt square whose label is for screen readers. */
export function IconButton({
  label,
  icon,
  kind = 'quiet',
  once = !STEPPING_ICON.test(icon),
  disabled,
  onPress,
  className = '',
  ...rest
}: IconButtonProps): ReactElement {
  const { surface, ink } = KINDS[kind];
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={once ? oncePerTap(onPress) : onPress}
      className={`min-h-11 min-w-11 items-center justify-center rounded-input ${surface} ${disabled ? 'opacity-40' : ''} ${className}`}
      {...rest}
    >
      <Icon name={icon} ink={ink} />
    </Pressable>
  );
}

/** Floats over a list's corner. CardList leaves room for it. */
export function FloatingButton({ label, onPress }: { label: string; onPress: () => void }): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={oncePerTap(onPress)}
      className={`absolute bottom-5 right-5 h-14 w-14 items-center justify-center rounded-card ${KINDS.primary.surface}`}
      style={RAISED}
    >
      <Icon name="plus" size={26} ink="inverse" />
    </Pressable>
  );
}
