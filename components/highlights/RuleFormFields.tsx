import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { ProductSearchList } from '@/components/catalogue/ProductSearchList';
import { Button, Labelled, Sheet } from '@/components/ui';
import { ruleColours } from '@/constants/elevation';
import { foldCase } from '@/domain/rows';
import { useProductName } from '@/hooks/highlights/use-rule-text';
import type { RuleFields } from '@/hooks/highlights/use-rules';

import { Swatch } from './Swatch';

const COLOUR_NAMES = Object.keys(ruleColours) as (keyof typeof ruleColours)[];

export function ColourField({ control }: { control: Control<RuleFields> }): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'colour' });
  return (
    <Labelled label={t('highlights.colour')}>
      <View role="radiogroup" aria-label={t('highlights.colour')} className="flex-row flex-wrap gap-2">
        {COLOUR_NAMES.map((name) => {
          const chosen = foldCase(field.value) === foldCase(ruleColours[name]);
          return (
            <Pressable
              key={name}
              role="radio"
              aria-checked={chosen}
              aria-label={t(`highlights.colours.${name}`)}
              onPress={() => field.onChange(ruleColours[name])}
              className={`h-11 w-11 items-center justify-center rounded-input border-2 active:bg-fill ${chosen ? 'border-brand' : 'border-transparent'}`}
            >
              <Swatch colour={ruleColours[name]} />
            </Pressable>
          );
        })}
      </View>
    </Labelled>
  );
}

export function ProductField({ control }: { control: Control<RuleFields> }): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'value' });
  const name = useProductName(field.value);
  const [isChoosing, setIsChoosing] = useState(false);
  const prompt = t('highlights.chooseProduct');
  return (
    <Labelled label={t('highlights.value')} error={fieldState.error && prompt}>
      <Button
        kind="outline"
        icon="search"
        label={(field.value && name) || prompt}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <Sheet tall title={prompt} onClose={() => setIsChoosing(false)}>
          <ProductSearchList
            onPick={({ id }) => {
              field.onChange(id);
              setIsChoosing(false);
            }}
          />
        </Sheet>
      )}
    </Labelled>
  );
}
