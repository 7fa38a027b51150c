import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Copy } from './Copy';

export interface Choice<Value> {
  value: Value;
  label: string;
}

interface PillsProps<Value> {
  label: string;
  choices: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** One of a few: a list's filter, a sheet's tabs or a form's choice. */
export function Pills<Value>({ label, choices, value, onChange }: PillsProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-1.5">
      {choices.map((choice) => {
        const chosen = choice.value === value;
        return (
          <Pressable
            key={String(choice.value)}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(choice.value)}
            className={`min-h-11 min-w-12 max-w-full items-center justify-center rounded-sheet border px-3 py-1 active:opacity-70 ${chosen ? 'border-brand bg-brand' : 'border-line bg-card'}`}
          >
            <Copy variant="label" ink={chosen ? 'inverse' : 'neutral'} className="text-center">
              {choice.label}
            </Copy>
          </Pressable>
        );
      })}
    </View>
  );
}
