import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Pressable, View } from 'react-native';

import { foldForSearch } from '@/domain/rows';

import { Copy } from './Copy';
import { Icon } from './Icon';
import type { Choice } from './Pills';
import { NoMatches } from './Placeholder';
import { Sheet } from './Sheet';
import { Labelled, SearchBar } from './TextField';

/** A longer list gets a search bar. */
const MOST_WITHOUT_SEARCH = 12;

interface ChoiceFieldProps<Value> {
  label: string;
  choices: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  inRow?: boolean;
}

function ChoiceSheet<Value>(props: ChoiceFieldProps<Value> & { onClose: () => void }): ReactElement {
  const { label, choices, value, onChange, onClose } = props;
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const wanted = foldForSearch(query.trim());
  const isLong = choices.length > MOST_WITHOUT_SEARCH;

  const row = (choice: Choice<Value>): ReactElement => (
    <Pressable
      key={String(choice.value)}
      role="radio"
      aria-checked={choice.value === value}
      onPress={() => {
        onChange(choice.value);
        onClose();
      }}
      className={`min-h-12 flex-row items-center gap-3 rounded-input px-3 py-2 active:bg-fill ${choice.value === value ? 'bg-brand-tint' : ''}`}
    >
      <Copy className="flex-1">{choice.label}</Copy>
      {choice.value === value && <Icon name="check" ink="brand" />}
    </Pressable>
  );

  return (
    <Sheet title={label} tall={isLong} onClose={onClose}>
      {isLong ? (
        <View className="flex-1 gap-3 px-4">
          <SearchBar label={t('common.search')} onChange={setQuery} />
          <FlatList
            data={choices.filter((choice) => foldForSearch(choice.label).includes(wanted))}
            keyExtractor={(choice) => String(choice.value)}
            renderItem={({ item }) => row(item)}
            initialNumToRender={20}
            keyboardShouldPersistTaps="handled"
            ListEmptyComponent={<NoMatches query={query} />}
          />
        </View>
      ) : (
        <View role="radiogroup" aria-label={label}>
          {choices.map(row)}
        </View>
      )}
    </Sheet>
  );
}

/** One of too many for pills: the field shows the choice, and opens the list in a sheet. */
export function ChoiceField<Value>(props: ChoiceFieldProps<Value>): ReactElement {
  const { label, choices, value, inRow } = props;
  const [isOpen, setIsOpen] = useState(false);
  const chosen = choices.find((choice) => choice.value === value)?.label ?? '';
  return (
    <Labelled label={label} inRow={inRow}>
      <Pressable
        role="button"
        aria-label={`${label}: ${chosen}`}
        onPress={() => setIsOpen(true)}
        className="min-h-12 flex-row items-center gap-2 rounded-input border border-line-firm bg-page px-3.5 active:bg-fill"
      >
        <Copy numberOfLines={1} className="flex-1">
          {chosen}
        </Copy>
        <Icon name="chevron-down" size={18} />
      </Pressable>
      {isOpen && <ChoiceSheet {...props} onClose={() => setIsOpen(false)} />}
    </Labelled>
  );
}
