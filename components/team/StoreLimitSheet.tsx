import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { Button, CheckRow, Copy, NoMatches, SearchBar, Sheet } from '@/components/ui';
import { foldForSearch, type Store } from '@/domain/rows';

interface StoreLimitSheetProps {
  stores: Store[];
  first: string[];
  onDone: (storeIds: string[]) => void;
  onClose: () => void;
}

function matching(stores: Store[], query: string): Store[] {
  const words = foldForSearch(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return stores;
  return stores.filter(({ name, code, city }) => {
    const text = foldForSearch(`${name} ${code} ${city}`);
    return words.every((word) => text.includes(word));
  });
}

/** Chooses several of a chain's stores, one by one or all that a search finds. */
export function StoreLimitSheet({ stores, first, onDone, onClose }: StoreLimitSheetProps): ReactElement {
  const { t } = useTranslation();
  const had = new Set(first);
  // By what was chosen at the start, so that no row moves under the finger.
  const ordered = [...stores.filter(({ id }) => had.has(id)), ...stores.filter(({ id }) => !had.has(id))];
  const [chosen, setChosen] = useState(had);
  const [query, setQuery] = useState('');
  const found = matching(ordered, query);
  const chosenIds = stores.filter(({ id }) => chosen.has(id)).map(({ id }) => id);

  function choose(some: Store[], isChosen: boolean): void {
    const ids = new Set(some.map(({ id }) => id));
    setChosen((before) => new Set(isChosen ? [...before, ...ids] : [...before].filter((id) => !ids.has(id))));
  }

  return (
    <Sheet
      tall
      title={t('team.limit.chosen')}
      subtitle={t('team.limit.progress', { count: chosenIds.length, total: stores.length })}
      unsaved={chosen.size !== had.size || first.some((id) => !chosen.has(id))}
      onClose={onClose}
    >
      <View className="flex-1 gap-3 px-4">
        <SearchBar label={t('team.limit.search')} onChange={setQuery} />
        <FlatList
          data={found}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <CheckRow
              label={[t('team.storeChoice', { name: item.name, code: item.code }), item.city]
                .filter(Boolean)
                .join(', ')}
              checked={chosen.has(item.id)}
              onChange={(isChosen) => choose([item], isChosen)}
            />
          )}
          initialNumToRender={20}
          windowSize={5}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ paddingHorizontal: 8 }}
          ListHeaderComponent={
            found.length > 1 ? (
              <View className="mb-1 border-b border-line-firm pb-1">
                <CheckRow
                  label={t('team.limit.allFound', { count: found.length })}
                  checked={found.every(({ id }) => chosen.has(id))}
                  onChange={(isChosen) => choose(found, isChosen)}
                />
              </View>
            ) : null
          }
          ListEmptyComponent={
            stores.length > 0 ? <NoMatches query={query} /> : <Copy ink="neutral">{t('team.limit.noStores')}</Copy>
          }
        />
        <Button label={t('team.limit.done')} onPress={() => onDone(chosenIds.sort())} />
      </View>
    </Sheet>
  );
}
