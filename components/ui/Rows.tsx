import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { oncePerTap } from '@/hooks/ui/use-tap-shield';

import { Tick } from './CheckBox';
import { Copy } from './Copy';
import { IconSquare, type IconName } from './Icon';

/** A named value that cannot be edited. A long one goes under its name. */
export function FactRow({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View className="flex-row flex-wrap justify-between gap-x-4">
      <Copy variant="note" ink="neutral">
        {label}
      </Copy>
      <Copy variant="label" className="max-w-full">
        {value}
      </Copy>
    </View>
  );
}

interface MenuRowProps {
  icon: IconName;
  label: string;
  hint?: string;
  destructive?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

/** One action in a sheet's menu. */
export function MenuRow({ icon, label, hint, destructive, disabled, onPress }: MenuRowProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      accessibilityHint={hint}
      disabled={disabled}
      onPress={oncePerTap(onPress)}
      className={`-mx-2 min-h-14 flex-row items-center gap-3 rounded-input p-2 active:bg-fill ${disabled ? 'opacity-40' : ''}`}
    >
      <IconSquare name={icon} size={40} tone={destructive ? 'alert' : 'brand'} />
      <View className="flex-1">
        <Copy variant="strong" ink={destructive ? 'alert' : 'plain'}>
          {label}
        </Copy>
        {hint ? (
          <Copy variant="note" ink="neutral">
            {hint}
          </Copy>
        ) : null}
      </View>
    </Pressable>
  );
}

interface CheckRowProps {
  label: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
}

export function CheckRow({ label, checked, onChange }: CheckRowProps): ReactElement {
  return (
    <Pressable
      role="checkbox"
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      className="-mx-2 min-h-12 flex-row items-center gap-3 rounded-input p-2 active:bg-fill"
    >
      <Tick checked={checked} />
      <Copy className="flex-1">{label}</Copy>
    </Pressable>
  );
}
