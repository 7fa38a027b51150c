import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from './Icon';

interface CheckBoxProps {
  label: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
}

export function Tick({ checked }: { checked: boolean }): ReactElement {
  return (
    <View
      className={`h-6 w-6 items-center justify-center rounded-lg border-2 ${checked ? 'border-brand bg-brand' : 'border-ink-faint bg-card'}`}
    >
      {checked && <Icon name="check" size={16} ink="inverse" />}
    </View>
  );
}

/** A 44 pt square whose label is for screen readers. */
export function CheckBox({ label, checked, onChange }: CheckBoxProps): ReactElement {
  return (
    <Pressable
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      className="h-11 w-11 items-center justify-center rounded-input active:bg-line"
    >
      <Tick checked={checked} />
    </Pressable>
  );
}
